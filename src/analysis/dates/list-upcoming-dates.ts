import type { DateSpan, ParsedDocument } from '../parse-pages';
import { readDate } from './read-date';

/** Returns the complete dates of a document that are after today, whatever their labels. */
export function listUpcomingDates({ dates, dateConventions, today }: ParsedDocument): DateSpan[] {
  return dates.filter((span) => {
    const reading = span.needsLabel ? null : readDate(span, 'expiry_date', dateConventions, today);
    // A lunar birth date, read as a solar one, is in the future.
    return reading !== null && reading.date > today && !reading.reviewReasons.includes('ambiguous_calendar');
  });
}
