import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { MS_PER_MINUTE } from '../../domain/time';
import type { FileDialogs } from '../../services/files';
import { platformTemporaryFiles } from './platform-temporary-files';

/** An Android share target may read the file long after the chooser closes. iOS copies it before. */
const SHARED_FILE_RETENTION_MS = Platform.OS === 'android' ? 30 * MS_PER_MINUTE : 0;

export const platformFileDialogs: FileDialogs = {
  async shareFile(uri, mimeType) {
    try {
      await shareAsync(uri, { mimeType });
    } finally {
      setTimeout(() => platformTemporaryFiles.deleteFile(uri), SHARED_FILE_RETENTION_MS);
    }
  },

  async pickFile(mimeType) {
    const { assets } = await getDocumentAsync({ type: mimeType, copyToCacheDirectory: true });
    return assets?.[0]?.uri ?? null;
  },
};
