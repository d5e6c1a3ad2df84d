import { File } from 'expo-file-system';

import type { IncomingFile } from '../../services/capture/shared-files';
import { platformTemporaryFiles } from '../files/platform-temporary-files';
import { writeCaptureFile } from './write-capture-file';

/** Returns a temporary copy of each of `sources`, under a name of our own. A failure leaves no copy. */
export async function copyIncomingFiles(sources: readonly IncomingFile[]): Promise<IncomingFile[]> {
  const copies: IncomingFile[] = [];
  try {
    for (const { uri, mimeType } of sources) {
      // The decoders identify a format by its content, so the extension does not matter.
      const copy = await writeCaptureFile('tmp', async (file) => {
        await new File(uri).copy(file);
        return { mimeType };
      });
      copies.push(copy);
    }
    return copies;
  } catch (error) {
    for (const { uri } of copies) platformTemporaryFiles.deleteFile(uri);
    throw error;
  }
}
