import type { RecognizedPage } from '../domain/recognized-line';
import type { IsoDate } from '../domain/time';
import { type AmountToken, findAmounts } from './amounts/find-amounts';
import { type DateConventions, detectDateConventions } from './dates/date-conventions';
import type { DateToken } from './dates/find-dates';
import { findLineDates } from './dates/find-line-dates';
import { findLabels, type LabelsByLine } from './labels/find-labels';
import { type CleanPages, cleanPages } from './layout/clean-pages';
import type { Span } from './layout/span';
import { type Mrz, readMrz } from './mrz/read-mrz';
import { detectOrigin, type Origin } from './origin/detect-origin';
import { rangesOverlap } from './text/text-range';

export type DateSpan = DateToken & Span;
export type AmountSpan = AmountToken & Span;

/** Everything that can be found in a document before its type is known. */
export interface ParsedDocument extends CleanPages {
  labels: LabelsByLine;
  dates: DateSpan[];
  amounts: AmountSpan[];
  mrz: Mrz | null;
  origin: Origin;
  dateConventions: DateConventions;
  today: IsoDate;
}

export function parsePages(recognizedPages: readonly RecognizedPage[], today: IsoDate): ParsedDocument {
  const { pages, lines } = cleanPages(recognizedPages);
  const dates: DateSpan[] = [];
  const amounts: AmountSpan[] = [];
  for (const line of lines) {
    if (!/\d/.test(line.folded)) continue;
    const lineDates = findLineDates(line);
    for (const date of lineDates) dates.push({ ...date, line });
    for (const amount of findAmounts(line.folded)) {
      const isPartOfDate = lineDates.some((date) => !date.needsLabel && rangesOverlap(date, amount));
      if (!isPartOfDate) amounts.push({ ...amount, line });
    }
  }
  const mrz = readMrz(lines, today);
  const origin = detectOrigin(lines, amounts, mrz?.issuingState);
  return {
    pages,
    lines,
    labels: findLabels(lines),
    dates,
    amounts,
    mrz,
    origin,
    dateConventions: detectDateConventions(origin, dates, lines.map((line) => line.folded).join('\n')),
    today,
  };
}
