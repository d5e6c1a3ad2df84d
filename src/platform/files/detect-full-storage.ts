import { Paths } from 'expo-file-system';

const MIN_FREE_BYTE_COUNT = 20_000_000;

/** Returns `error` as an ENOSPC error when the disk is nearly full. iOS describes that cause only in localized text. */
export function detectFullStorage(error: unknown): unknown {
  const { availableDiskSpace } = Paths;
  if (availableDiskSpace >= MIN_FREE_BYTE_COUNT) return error;
  return new Error(`ENOSPC: availableDiskSpace is ${availableDiskSpace} bytes`, { cause: error });
}
