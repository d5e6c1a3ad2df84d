export type BackupErrorCode =
  'wrong_passphrase' | 'not_a_backup' | 'damaged' | 'newer_version' | 'unsafe_path' | 'too_large';

export class BackupError extends Error {
  override readonly name = 'BackupError';
  readonly code: BackupErrorCode;

  constructor(code: BackupErrorCode, options?: ErrorOptions) {
    super(`Backup file rejected with code ${code}`, options);
    this.code = code;
  }
}
