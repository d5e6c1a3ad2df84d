import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { detectFullStorage } from '../files/detect-full-storage';
import { OWN_DIRECTORY_NAME } from '../files/platform-temporary-files';
import { rethrowNativeError } from './native-errors';

/** Lets `write` create a temporary file, and returns its result with the file's URI. A failure leaves no file. */
export async function writeCaptureFile<Result extends object>(
  extension: string,
  write: (file: File) => Promise<Result>,
): Promise<Result & { uri: string }> {
  const directory = new Directory(Paths.cache, OWN_DIRECTORY_NAME);
  const file = new File(directory, `${randomUUID()}.${extension}`);
  try {
    directory.create({ idempotent: true });
    return { ...(await write(file)), uri: file.uri };
  } catch (error) {
    const cause = detectFullStorage(error);
    if (file.exists) file.delete();
    return rethrowNativeError(cause);
  }
}
