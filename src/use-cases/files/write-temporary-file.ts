import type { TemporaryFiles } from '../../services/files';

export type WriteBytes = (bytes: Uint8Array) => void;

/** Creates a temporary file, fills it through `writeContent` and returns its URI. A failure leaves no file. */
export async function writeTemporaryFile(
  temporaryFiles: TemporaryFiles,
  fileName: string,
  writeContent: (writeBytes: WriteBytes) => void | Promise<void>,
): Promise<string> {
  const file = temporaryFiles.createFile(fileName);
  try {
    try {
      await writeContent((bytes) => file.writeBytes(bytes));
    } finally {
      file.close();
    }
  } catch (error) {
    temporaryFiles.deleteFile(file.uri);
    throw error;
  }
  return file.uri;
}
