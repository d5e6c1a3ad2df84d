import { findLineBelow, type TextLine } from '../layout/lay-out-pages';
import { rangesOverlap } from '../text/text-range';
import { type DateToken, findDates } from './find-dates';

/** `by 10`, `by 10th february`, `by february 10,` */
const UNFINISHED_DATE = /\D \d{1,2}(?:st|nd|rd|th)?(?: [^\d ]+){0,2},?$/;

function findWrappedDate(line: TextLine): DateToken | undefined {
  const nextLine = UNFINISHED_DATE.test(line.folded) ? findLineBelow(line) : undefined;
  if (!nextLine) return undefined;
  const { length } = line.folded;
  const token = findDates(`${line.folded} ${nextLine.folded}`).find(
    ({ start, end }) => start < length && end > length,
  );
  return token?.shape.type === 'named' && token.shape.year?.length === 4
    ? { ...token, end: length }
    : undefined;
}

/** Returns the dates that start in `line`, including one that a line break interrupts. */
export function findLineDates(line: TextLine): DateToken[] {
  const tokens = findDates(line.folded);
  const wrappedDate = findWrappedDate(line);
  return wrappedDate
    ? [...tokens.filter((token) => !rangesOverlap(token, wrappedDate)), wrappedDate]
    : tokens;
}
