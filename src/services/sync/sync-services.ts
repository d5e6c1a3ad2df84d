import type { CloudStore } from './cloud-store';

export interface SyncServices {
  /** Null on Android, which has no CloudKit. */
  cloudStore: CloudStore | null;
}
