import type { LabelRole } from '../../labels/label-roles';
import type { DateSpan } from '../../parse-pages';

export interface RoleEvidence {
  role: LabelRole;
  /** False for a preposition, and for a label with unknown words around it. */
  isDirect: boolean;
  /** True when the label is above the date. */
  isHeading?: boolean;
}

export interface DateCandidate {
  span: DateSpan;
  evidence: RoleEvidence[];
}

export function hasRole(candidate: DateCandidate, ...roles: readonly LabelRole[]): boolean {
  return candidate.evidence.some(({ role }) => roles.includes(role));
}
