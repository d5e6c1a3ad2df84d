import { hasLabel } from '../labels/find-labels';
import { pairLabels } from '../labels/pair-labels';
import type { Span } from '../layout/span';
import type { ParsedDocument } from '../parse-pages';
import { findMatches, getMatchRange, rangesOverlap } from '../text/text-range';

/**
 * `123` or `4817`, also in `cvv2123` and `4817-1407/09`, but not a part of a date, an amount or a masked
 * card number
 */
const SHORT_NUMBER = /(?:(?<=cv[vc]2[.-]?)|(?<![\d/]|\d[.,-]|•••• ))\d{3,4}(?![\d/]|[.,]\d|-\d+(?![\d/]))/g;
/** `0170 0000 0012`: a part of an IBAN or a phone number */
const DIGIT_GROUPS = /(?<!•••• |[\d/])\d{2,4}(?: \d{3,4}){2}(?![\d/])/;

/**
 * Returns the card security codes in `document`. The label of a code is small and often misread, so on a bank
 * card every short number counts, unless it is a part of a date or of a longer number.
 */
export function findSecurityCodes({ lines, labels, dates }: ParsedDocument, isBankCard: boolean): Span[] {
  if (!hasLabel(labels, 'security_code') && !isBankCard) return [];
  const numbers = lines.flatMap((line) =>
    findMatches(line.folded, SHORT_NUMBER).map((match) => ({ line, ...getMatchRange(match) })),
  );
  const labelledCodes = pairLabels(labels, 'identifier', numbers)
    .filter((pair) => pair.label.role === 'security_code')
    .map((pair) => pair.value);
  const standsAlone = (number: Span) =>
    !DIGIT_GROUPS.test(number.line.folded) &&
    !dates.some((date) => date.line === number.line && rangesOverlap(date, number));
  return numbers.filter((number) => labelledCodes.includes(number) || (isBankCard && standsAlone(number)));
}
