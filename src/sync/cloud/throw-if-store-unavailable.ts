import { CloudError, type CloudErrorCode } from '../../services/sync/cloud-store';

const UNAVAILABLE_CODES: CloudErrorCode[] = ['signed_out', 'restricted', 'offline', 'busy', 'zone_missing'];

/** Throws the first of `errors` that the next request would also meet. The others concern a single record. */
export function throwIfStoreUnavailable(errors: unknown[]): void {
  for (const error of errors) {
    if (error instanceof CloudError && UNAVAILABLE_CODES.includes(error.code)) throw error;
  }
}
