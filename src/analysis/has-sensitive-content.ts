import { hasLabel } from './labels/find-labels';
import type { ParsedDocument } from './parse-pages';
import { findMaskedCardNumbers } from './redaction/masked-card-numbers';

/** `784-1990-1234567-6`, the only national number that can be told without a label */
const EMIRATES_ID_NUMBER = /\b784[ -]?\d{4}[ -]?\d{7}[ -]?\d\b/;

/** Returns whether `document` has an MRZ, an ID number or a card number, whatever its category. */
export function hasSensitiveContent({ lines, labels, mrz }: ParsedDocument): boolean {
  return (
    mrz !== null ||
    findMaskedCardNumbers(lines).length > 0 ||
    hasLabel(labels, 'id_number', 'passport_number') ||
    lines.some((line) => EMIRATES_ID_NUMBER.test(line.folded))
  );
}
