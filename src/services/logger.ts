export interface Logger {
  /** Records that `operationName` failed. The phone omits the error's message, which can quote document text. */
  logError(operationName: string, error: unknown): void;
}
