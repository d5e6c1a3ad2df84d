import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import type { FileDialogs } from '../../services/files';

export const platformFileDialogs: FileDialogs = {
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),

  async pickFile(mimeType) {
    const { assets } = await getDocumentAsync({ type: mimeType, copyToCacheDirectory: true });
    return assets?.[0]?.uri ?? null;
  },
};
