import type { Category } from '../../../domain/document';
import type { FieldReviewReason } from '../../../domain/extracted-field';
import { countDaysBetween } from '../../../domain/time';
import type { DateSpan, ParsedDocument } from '../../parse-pages';
import { type FoundDate, listReasons } from '../found-value';
import type { BaseDates } from './derive-date';

/** The longest usual time from a bill or letter to its deadline. */
const MAX_DAYS_TO_DEADLINE = 200;
/** A date further in the past than these, with nothing to support it, probably has a misread year. */
const MAX_DAYS_OVERDUE = 300;
const MAX_DAYS_EXPIRED = 730;

const IDENTITY_CATEGORIES: readonly Category[] = ['passport', 'id_card', 'driving_licence'];

function getGroups(span: DateSpan | undefined): string[] {
  return span?.shape.type === 'numeric' ? span.shape.groups : [];
}

/**
 * Returns whether a date is shorter than its format, or that of all other dates, suggests: `4/03/2028`,
 * `14/03/20`.
 */
function seemsTruncated(found: FoundDate, category: Category, { dates }: ParsedDocument): boolean {
  const groups = getGroups(dates.find((span) => span === found.span));
  if (groups.length < 3) return groups.length > 0 && IDENTITY_CATEGORIES.includes(category);
  const hasFullYear = (dateGroups: readonly string[]) => dateGroups.some((group) => group.length === 4);
  const otherDates = dates.filter(
    (span) => span !== found.span && !span.needsLabel && span.shape.type === 'numeric',
  );
  const hasShortYear =
    !hasFullYear(groups) && otherDates.length > 0 && otherDates.map(getGroups).every(hasFullYear);
  const hasMixedPadding =
    groups.some((group) => group.length === 1) && groups.some((group) => group.startsWith('0'));
  return hasShortYear || hasMixedPadding;
}

/**
 * Returns the reasons to doubt a due or expiry date that show only beside the document's other dates and
 * today.
 */
export function checkDeadline(
  found: FoundDate,
  { issue, start = issue }: BaseDates,
  category: Category,
  document: ParsedDocument,
): FieldReviewReason[] {
  const { key, qualifier } = found.rule;
  if (key !== 'due_date' && key !== 'expiry_date') return [];
  const { date } = found.content;
  const isConfirmed = document.mrz?.expiryDate?.value === date;
  const digitDoubts = listReasons({
    unverified_digits: !isConfirmed && seemsTruncated(found, category, document),
  });
  if (qualifier) return digitDoubts;

  if (key === 'due_date') {
    const dayCount = countDaysBetween(issue?.date ?? document.today, date);
    const isImplausible = dayCount < (issue ? 0 : -MAX_DAYS_OVERDUE) || dayCount > MAX_DAYS_TO_DEADLINE;
    return [...digitDoubts, ...listReasons({ implausible_date: isImplausible })];
  }
  if (start && date <= start.date) return [...digitDoubts, 'expiry_before_issue'];
  const isLongExpired =
    IDENTITY_CATEGORIES.includes(category) && countDaysBetween(date, document.today) > MAX_DAYS_EXPIRED;
  return [...digitDoubts, ...listReasons({ implausible_date: isLongExpired && !isConfirmed })];
}
