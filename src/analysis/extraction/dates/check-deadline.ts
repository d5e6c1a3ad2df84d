import type { Category } from '../../../domain/document';
import type { FieldReviewReason } from '../../../domain/extracted-field';
import { countDaysBetween, type IsoDate } from '../../../domain/time';
import { contradictsOrigin } from '../../dates/date-conventions';
import { listUpcomingDates } from '../../dates/list-upcoming-dates';
import type { DocumentType } from '../../document-types/document-type';
import type { DateSpan, ParsedDocument } from '../../parse-pages';
import { type FoundDate, listReasons } from '../found-value';
import type { BaseDates } from './derive-date';
import { hasDay, isDateFragment } from './is-date-fragment';

/** The longest usual time from a bill or letter to its deadline. */
const MAX_DAYS_TO_DEADLINE = 200;
/** A date further in the past than these, with nothing to support it, probably has a misread year. */
const MAX_DAYS_OVERDUE = 300;
const MAX_DAYS_EXPIRED = 730;
const DAYS_PER_LEAP_YEAR = 366;
const IDENTITY_CATEGORIES: readonly Category[] = ['passport', 'id_card', 'driving_licence'];

function checkPrintedForm(span: DateSpan, category: Category, { dates, origin }: ParsedDocument) {
  return listReasons({
    unverified_digits: isDateFragment(span, dates) || (!hasDay(span) && category !== 'bank_card'),
    ambiguous_date_order: contradictsOrigin(span, dates, origin),
  });
}

function checkDueDate(date: IsoDate, { issue }: BaseDates, today: IsoDate): FieldReviewReason[] {
  const dayCount = countDaysBetween(issue?.date ?? today, date);
  return listReasons({
    implausible_date: dayCount < (issue ? 0 : -MAX_DAYS_OVERDUE) || dayCount > MAX_DAYS_TO_DEADLINE,
  });
}

function checkExpiryDate(
  date: IsoDate,
  termStart: IsoDate,
  { category, maxTermYears = Infinity }: DocumentType,
  document: ParsedDocument,
): FieldReviewReason[] {
  const { today } = document;
  // A label may have taken the start date of a document that is still valid.
  const hasLaterDate = date < today && listUpcomingDates(document).length > 0;
  const isLongExpired =
    IDENTITY_CATEGORIES.includes(category) && countDaysBetween(date, today) > MAX_DAYS_EXPIRED;
  const isTermTooLong = countDaysBetween(termStart, date) > maxTermYears * DAYS_PER_LEAP_YEAR;
  return listReasons({ implausible_date: hasLaterDate || isLongExpired || isTermTooLong });
}

/**
 * Returns the reasons to doubt a due or expiry date that show only beside the document's other dates and
 * today.
 */
export function checkDeadline(
  { rule: { key, qualifier }, content: { date }, span }: FoundDate,
  bases: BaseDates,
  type: DocumentType,
  document: ParsedDocument,
): FieldReviewReason[] {
  if (key !== 'due_date' && key !== 'expiry_date') return [];
  const { today } = document;
  const startDate = (bases.start ?? bases.issue)?.date;
  if (key === 'expiry_date' && !qualifier && startDate && date <= startDate) return ['expiry_before_issue'];
  if (document.mrz?.expiryDate?.value === date) return [];

  const dateSpan = document.dates.find((other) => other === span);
  const formReasons = dateSpan ? checkPrintedForm(dateSpan, type.category, document) : [];
  if (qualifier) return formReasons;
  return [
    ...formReasons,
    ...(key === 'due_date'
      ? checkDueDate(date, bases, today)
      : checkExpiryDate(date, startDate ?? today, type, document)),
  ];
}
