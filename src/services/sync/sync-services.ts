import type { CloudStore } from './cloud-store';
import type { EncryptedArchives } from './encrypted-archives';

/** The system's backup of the whole device. */
export interface SystemBackup {
  /** Excludes or includes the library. Does nothing on Android, where the manifest always excludes it. */
  setExcluded(isExcluded: boolean): Promise<void>;
}

export interface SyncServices {
  /** Null on Android, which has no CloudKit. */
  cloudStore: CloudStore | null;
  systemBackup: SystemBackup;
  encryptedArchives: EncryptedArchives;
}
