import { hasLabel } from '../labels/find-labels';
import { pairLabels } from '../labels/pair-labels';
import type { Span } from '../layout/span';
import type { ParsedDocument } from '../parse-pages';
import { findMatches, getMatchRange } from '../text/text-range';

/** `123` or `4817`, also in `cvv2123`, but not a part of a date, an amount or a masked card number */
const SHORT_NUMBER = /(?:(?<=cv[vc]2)|(?<![\d/]|\d[.,-]|•••• ))\d{3,4}(?![\d/]|[.,-]\d)/g;
/** `123`, or `4219 123` as on a signature panel */
const UNLABELLED_CODE_LINE = /^(?:(?:•••• )?\d{4} )?\d{3,4}$/;

/**
 * Returns the card security codes in `document`. On a bank card, any short number that stands alone may be
 * one.
 */
export function findSecurityCodes({ lines, labels }: ParsedDocument, isBankCard: boolean): Span[] {
  if (!hasLabel(labels, 'security_code') && !isBankCard) return [];
  const numbers = lines.flatMap((line) =>
    findMatches(line.folded, SHORT_NUMBER).map((match) => ({ line, ...getMatchRange(match) })),
  );
  const labelledCodes = pairLabels(labels, 'identifier', numbers)
    .filter((pair) => pair.label.role === 'security_code')
    .map((pair) => pair.value);
  return numbers.filter(
    (number) =>
      labelledCodes.includes(number) || (isBankCard && UNLABELLED_CODE_LINE.test(number.line.folded)),
  );
}
