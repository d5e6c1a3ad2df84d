import type { Timestamp } from './time';

export const FREE_DOCUMENT_LIMIT = 3;
export const FREE_TASKS_PER_DOCUMENT_LIMIT = 2;

export interface Entitlement {
  pro: boolean;
  transactionId: string | null;
  verifiedAt: Timestamp | null;
}

export const FREE_ENTITLEMENT: Entitlement = { pro: false, transactionId: null, verifiedAt: null };

export const UPGRADE_REASONS = [
  'document_limit',
  'task_limit',
  'custom_rows',
  'copy',
  'share',
  'export',
  'selection',
  'ai_analysis',
] as const;
export type UpgradeReason = (typeof UPGRADE_REASONS)[number];

/** Thrown by a use case, before any change is committed, when the free plan does not allow the operation. */
export class UpgradeRequiredError extends Error {
  readonly reason: UpgradeReason;

  constructor(reason: UpgradeReason) {
    super(`The operation requires the paid plan: reason is ${reason}`);
    this.name = 'UpgradeRequiredError';
    this.reason = reason;
  }
}
