import { v5 as createNameBasedUuid } from 'uuid';

/** Part of the stored format: a different namespace would duplicate every derived record. */
const ID_NAMESPACE = '6f1d3c52-8a47-4b0e-9c35-d2e7a41b90f8';

/** Returns the same UUID for the same `parts` on every device. */
export function deriveId(...parts: (string | number | null)[]): string {
  return createNameBasedUuid(JSON.stringify(parts), ID_NAMESPACE);
}
