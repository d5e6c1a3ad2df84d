import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Platform } from 'react-native';

import type { SharedFiles } from '../../services/capture/shared-files';
import { copyIncomingFiles } from './copy-incoming-files';

/**
 * On iOS our share extension has copied each file. On Android the sender chooses the URI, and a file URI could name
 * one of this app's private files. Shared text and links match neither prefix.
 */
const SHARED_URI_PREFIX = Platform.OS === 'ios' ? 'file://' : 'content://';

export const platformSharedFiles: SharedFiles = {
  async takeFiles() {
    // `getResolvedSharedPayloadsAsync` is avoided, because it fetches a shared link from the network.
    const sources = getSharedPayloads()
      .filter(({ value }) => value.startsWith(SHARED_URI_PREFIX))
      .map(({ value, mimeType = 'application/octet-stream' }) => ({ uri: value, mimeType }));
    try {
      return await copyIncomingFiles(sources);
    } finally {
      clearSharedPayloads();
    }
  },
};
