import type { DocumentType } from '../../document-types/document-type';
import { findDatePrepositions, type Label } from '../../labels/find-labels';
import type { LabelRole } from '../../labels/label-roles';
import type { ParsedDocument } from '../../parse-pages';

const DEADLINE_ROLES: readonly LabelRole[] = ['due', 'before', 'expiry', 'end', 'contract_end'];

/** What is left of a misread date: `: 2s/01/2027`, ` 25 ianvarv 2027` */
const DATE_REMNANT = /^\W{0,3}(?:\S*\d\S*[/-]\S+[/-]\S|(?:\S{1,3} )?\D{2,14} \d{4})/;

function precedesDateRemnant({ line, end }: Label): boolean {
  return line.row.some((other) => DATE_REMNANT.test(other === line ? line.folded.slice(end) : other.folded));
}

/**
 * Returns whether `document` prints a deadline of `type`. Without an extracted deadline, it is one that was
 * misread.
 */
export function printsDeadline(document: ParsedDocument, type: DocumentType): boolean {
  const roles = type.fields
    .filter(({ key }) => key === 'due_date' || key === 'expiry_date')
    .flatMap((rule) => rule.roles);
  if (roles.length === 0) return false;
  return [...document.labels.values(), ...findDatePrepositions(document.lines).values()]
    .flat()
    .some(
      (label) =>
        roles.includes(label.role) && DEADLINE_ROLES.includes(label.role) && precedesDateRemnant(label),
    );
}
