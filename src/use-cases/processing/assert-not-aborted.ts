/** React Native's AbortSignal lacks `throwIfAborted`. */
export function assertNotAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new Error('The operation was aborted by its signal');
}
