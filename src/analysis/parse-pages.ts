import type { RecognizedPage } from '../domain/recognized-line';
import type { IsoDate } from '../domain/time';
import { type AmountToken, findAmounts } from './amounts/find-amounts';
import { type DateConventions, detectDateConventions } from './dates/date-conventions';
import type { DateToken } from './dates/find-dates';
import { findLineDates } from './dates/find-line-dates';
import { findLabels, type LabelsByLine } from './labels/find-labels';
import { layOutPages, type TextLine } from './layout/lay-out-pages';
import type { Span } from './layout/span';
import { type Mrz, readMrz } from './mrz/read-mrz';
import { detectOrigin, type Origin } from './origin/detect-origin';
import { rangesOverlap } from './text/words';

export type DateSpan = DateToken & Span;
export type AmountSpan = AmountToken & Span;

/** Everything that can be found in a document before its type is known. */
export interface ParsedDocument {
  lines: TextLine[];
  labels: LabelsByLine;
  dates: DateSpan[];
  amounts: AmountSpan[];
  mrz: Mrz | null;
  origin: Origin;
  dateConventions: DateConventions;
  today: IsoDate;
}

export function parsePages(pages: readonly RecognizedPage[], today: IsoDate): ParsedDocument {
  const lines = layOutPages(pages);
  const dates: DateSpan[] = [];
  const amounts: AmountSpan[] = [];
  for (const line of lines) {
    const lineDates = findLineDates(line);
    for (const date of lineDates) dates.push({ ...date, line });
    for (const amount of findAmounts(line.folded)) {
      const isPartOfDate = lineDates.some((date) => !date.needsLabel && rangesOverlap(date, amount));
      if (!isPartOfDate) amounts.push({ ...amount, line });
    }
  }
  const origin = detectOrigin(lines, amounts);
  return {
    lines,
    labels: findLabels(lines),
    dates,
    amounts,
    mrz: readMrz(lines, today),
    origin,
    dateConventions: detectDateConventions(origin, dates),
    today,
  };
}
