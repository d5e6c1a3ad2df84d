import type { FieldReviewReason } from '../../domain/extracted-field';
import type { Calendar } from '../../domain/time';
import type { DateConventions } from './date-conventions';
import type { DateToken } from './find-dates';

/** One way to assign the parts of a printed date. It may be no valid date. */
export interface Interpretation {
  /** Two or four digits, or null when no year is printed. */
  year: string | null;
  month: number;
  /** Null for the last day of the month. */
  day: number | null;
  calendar: Calendar;
  /** Set when the document's conventions speak against this interpretation. */
  doubt?: FieldReviewReason;
  /** True when the interpretation counts only if no earlier one is valid. */
  isFallback?: boolean;
}

const MIN_GREGORIAN_YEAR = 1900;
const HIJRI_CALENDARS = ['solar_hijri', 'umm_al_qura'] as const;

function createInterpretation(
  calendar: Calendar,
  year: string,
  month: string,
  day: string | null,
): Interpretation {
  return { calendar, year, month: Number(month), day: day === null ? null : Number(day) };
}

function withDoubt(interpretation: Interpretation, doubt: FieldReviewReason): Interpretation {
  return { ...interpretation, doubt, isFallback: true };
}

function listCalendars(year: string, month: string, day: string | null, hijriCalendar: Calendar | null) {
  if (Number(year) >= MIN_GREGORIAN_YEAR) return [createInterpretation('gregorian', year, month, day)];
  const interpretations = HIJRI_CALENDARS.map((calendar) => createInterpretation(calendar, year, month, day));
  if (hijriCalendar === null) return interpretations;
  return [
    createInterpretation(hijriCalendar, year, month, day),
    ...interpretations
      .filter(({ calendar }) => calendar !== hijriCalendar)
      .map((interpretation) => withDoubt(interpretation, 'ambiguous_calendar')),
  ];
}

/** `03/04/2027` */
function listGregorianOrders(first: string, second: string, year: string, conventions: DateConventions) {
  const [day, month] = conventions.order === 'day_first' ? [first, second] : [second, first];
  return [
    createInterpretation('gregorian', year, month, day),
    { ...createInterpretation('gregorian', year, day, month), isFallback: conventions.isOrderCertain },
  ];
}

/** `05/11/14`: year first in Iran, year last elsewhere. */
function listShortDates(first: string, second: string, third: string, conventions: DateConventions) {
  const gregorianOrders = listGregorianOrders(first, second, third, conventions);
  if (conventions.hijriCalendar === 'solar_hijri') {
    return [
      createInterpretation('solar_hijri', first, second, third),
      withDoubt(createInterpretation('solar_hijri', third, second, first), 'ambiguous_date_order'),
      ...gregorianOrders.map((interpretation) => withDoubt(interpretation, 'ambiguous_calendar')),
    ];
  }
  const lunarOrders =
    conventions.hijriCalendar === 'umm_al_qura'
      ? [
          createInterpretation('umm_al_qura', first, second, third),
          createInterpretation('umm_al_qura', third, second, first),
        ]
      : [];
  return [
    ...gregorianOrders,
    withDoubt(createInterpretation('gregorian', first, second, third), 'ambiguous_date_order'),
    ...lunarOrders.map((interpretation) => withDoubt(interpretation, 'ambiguous_calendar')),
  ];
}

/** `10/28`, `1407/09` */
function listMonthEnds(first: string, second: string, { hijriCalendar }: DateConventions) {
  if (first.length === 4) return listCalendars(first, second, null, hijriCalendar);
  if (second.length === 4) return listCalendars(second, first, null, hijriCalendar);
  const gregorian = createInterpretation('gregorian', second, first, null);
  if (hijriCalendar !== 'solar_hijri') return [gregorian];
  return [
    createInterpretation('solar_hijri', first, second, null),
    createInterpretation('solar_hijri', second, first, null),
    withDoubt(gregorian, 'ambiguous_calendar'),
  ];
}

function listNumericDates([first = '', second = '', third]: readonly string[], conventions: DateConventions) {
  if (third === undefined) return listMonthEnds(first, second, conventions);
  if (first.length === 4) return listCalendars(first, second, third, conventions.hijriCalendar);
  if (third.length !== 4) return listShortDates(first, second, third, conventions);
  return Number(third) >= MIN_GREGORIAN_YEAR
    ? listGregorianOrders(first, second, third, conventions)
    : listCalendars(third, second, first, conventions.hijriCalendar);
}

/** `404/02/21`: a Hijri year without its leading 1, which is a thin stroke that recognition often loses. */
function listClippedYears(groups: readonly string[], conventions: DateConventions): Interpretation[] {
  const [year = '', month = '', day] = groups;
  if (!/^[34]\d\d$/.test(year) || day === undefined) return [];
  const interpretations = listCalendars(`1${year}`, month, day, conventions.hijriCalendar);
  return interpretations.map((interpretation) => withDoubt(interpretation, 'unverified_digits'));
}

/** Returns the ways to read `token`, likeliest first. */
export function listInterpretations(
  { shape, era }: DateToken,
  documentConventions: DateConventions,
): Interpretation[] {
  if (shape.type === 'named') {
    if (shape.isMisspelt) return [withDoubt(shape, 'low_confidence')];
    return [shape.year === null ? withDoubt(shape, 'derived_expiry') : shape];
  }
  const conventions = { ...documentConventions, hijriCalendar: era ?? documentConventions.hijriCalendar };
  if (shape.groups.some((group) => group.length === 3)) return listClippedYears(shape.groups, conventions);
  const interpretations = listNumericDates(shape.groups, conventions);
  if (!shape.groups.some((group) => group.length === 4)) return interpretations;

  // Some engines return a right-to-left number with its digits reversed: 52/10/7202.
  const reversedGroups = shape.groups.map((group) => [...group].reverse().join('')).reverse();
  return [
    ...interpretations,
    ...listNumericDates(reversedGroups, conventions).map((reversed) =>
      withDoubt(reversed, 'unverified_digits'),
    ),
  ];
}
