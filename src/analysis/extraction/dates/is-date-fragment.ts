import { getFoldedText } from '../../layout/span';
import type { DateSpan } from '../../parse-pages';

/** What precedes a day that lost its first digit: the `l` of `l4 mar 2028`, the `1 ` of `1 5/11/2027` */
const LOST_START = /(?:(?<![a-z])[a-z]|(?<![\d:./-])\d )$/;
/** What follows a day or a year that lost its end: the ` 4` of `2028/11/1 4`, the `z8` of `14/03/20z8` */
const LOST_END = /^(?:[a-z]\d?(?![a-z\d])| \d{1,2}$)/;

function getGroups({ shape }: DateSpan): string[] {
  return shape.type === 'numeric' ? shape.groups : [];
}

function hasFullYear(span: DateSpan): boolean {
  return /\d{4}/.test(getFoldedText(span)) || (span.shape.type === 'named' && span.shape.year?.length === 4);
}

export function hasDay({ shape }: DateSpan): boolean {
  return shape.type === 'numeric' ? shape.groups.length === 3 : shape.day !== null;
}

function touchesLostDigit(span: DateSpan): boolean {
  const { line, start, end } = span;
  const text = getFoldedText(span);
  const canContinue = /\D\d$/.test(text) || !hasFullYear(span);
  return (
    (/^\d\D/.test(text) && LOST_START.test(line.folded.slice(0, start))) ||
    (canContinue && LOST_END.test(line.folded.slice(end)))
  );
}

/** `4/03/2028`, or `14/03/20` among dates with four-digit years */
function isShorterThanFormat(span: DateSpan, allDates: readonly DateSpan[]): boolean {
  const groups = getGroups(span);
  if (groups.length < 3) return false;
  const numericDates = allDates.filter((date) => !date.needsLabel && date.shape.type === 'numeric');
  const otherDates = numericDates.filter((date) => date !== span);
  const hasShortYear = !hasFullYear(span) && otherDates.length > 0 && otherDates.every(hasFullYear);
  const usesPadding = [span, ...otherDates].flatMap(getGroups).some((group) => group.startsWith('0'));
  return hasShortYear || (usesPadding && groups.some((group) => group.length === 1));
}

/** Returns whether recognition seems to have lost a digit of `span`, which is one of `allDates`. */
export function isDateFragment(span: DateSpan, allDates: readonly DateSpan[]): boolean {
  return touchesLostDigit(span) || isShorterThanFormat(span, allDates);
}
