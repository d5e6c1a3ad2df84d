/** The file system reports "write failed: ENOSPC", and SQLite "database or disk is full". */
const STORAGE_FULL_MESSAGE = /ENOSPC|disk is full/;

export function isStorageFullError(error: unknown): boolean {
  return (
    error instanceof Error && (STORAGE_FULL_MESSAGE.test(error.message) || isStorageFullError(error.cause))
  );
}
