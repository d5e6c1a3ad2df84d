import fc from 'fast-check';

import { toDateParts } from '../../domain/calendars';
import { foldText } from '../../domain/fold-text';
import { LANGUAGES } from '../../domain/language';
import { addDays, CALENDARS } from '../../domain/time';
import { MONTH_NAMES } from '../../i18n/date-names';
import { findDates } from './find-dates';
import { readDate } from './read-date';

const GULF = { order: 'day_first', isOrderCertain: true, hijriCalendar: 'umm_al_qura' };
const IRAN = { ...GULF, hijriCalendar: 'solar_hijri' };
const UNKNOWN = { order: 'day_first', isOrderCertain: false, hijriCalendar: null };

function parseDate(text, conventions, key = 'expiry_date') {
  const [token] = findDates(foldText(text));
  return token ? readDate(token, key, conventions, '2027-01-09') : null;
}

it.each([
  ['17-Mar-28', GULF, '2028-03-17'],
  ['Friday, March 17th, 2028', GULF, '2028-03-17'],
  ['17 MAR/MARS 28', GULF, '2028-03-17'],
  ['١٧ آذار ٢٠٢٨', GULF, '2028-03-17'],
  ['الحادي والعشرين من مايو 2027', GULF, '2027-05-21'],
  ['1 ذي الحجة 1448 هـ', GULF, '2027-05-07'],
  ['1405/12/10 ه.ش', GULF, '2027-03-01'],
  ['02/28', GULF, '2028-02-29'],
  ['۱۴۰۸/۱۲/۳۰', IRAN, '2030-03-20'],
  ['۰۶/۰۲/۲۰', IRAN, '2027-05-10'],
  ['۱۲ تير ۱۴۰۶', IRAN, '2027-07-03'],
  ['بیست و دوم بهمن‌ماه ۱۴۰۵', IRAN, '2027-02-11'],
  ['1406/06', IRAN, '2027-09-22'],
  ['1449/01/01', UNKNOWN, '2027-06-06'],
])('reads %s without a doubt', (text, conventions, date) => {
  expect(parseDate(text, conventions)).toMatchObject({ date, reviewReasons: [] });
});

it.each([
  ['reversed digits', '٨١/٣٠/٨٢٠٢', '2028-03-18', 'unverified_digits'],
  ['a year without its first digit', '449/01/01', '2027-06-06', 'unverified_digits'],
  ['a misspelt month', '18 Januarv 2028', '2028-01-18', 'low_confidence'],
  ['no year', '18 February', '2027-02-18', 'derived_expiry'],
  ['a year far ahead', '18/03/2078', '2078-03-18', 'implausible_date'],
  ['a Solar Hijri year on a Gulf document', '1406/01/01', '2027-03-21', 'ambiguous_calendar'],
  ['day 30 of a 29-day lunar month', '1448/01/30', '2026-07-15', 'implausible_date'],
])('flags a date with %s', (_fault, text, date, reason) => {
  expect(parseDate(text, GULF)).toMatchObject({ date, reviewReasons: [reason] });
});

it('offers the other order when the origin is unknown', () => {
  expect(parseDate('05/06/2027', UNKNOWN).alternatives).toEqual([
    { date: '2027-05-06', calendar: 'gregorian' },
  ]);
});

it('offers the other calendar for a birth date that is plausible in both', () => {
  const { alternatives } = parseDate('1400/01/01', UNKNOWN, 'birth_date');

  expect(alternatives).toMatchObject([{ calendar: 'umm_al_qura' }]);
});

it.each(['31/02/2027', '144/09/11', '201/2024/1234567', '10.0.12.24', '1,234.50'])(
  'finds no date in %s',
  (text) => {
    expect(parseDate(text, GULF)).toBeNull();
  },
);

describe('any date in any supported form', () => {
  const pad = (number) => String(number).padStart(2, '0');
  const FORMS = [
    ({ year, month, day }, separator) => [year, pad(month), pad(day)].join(separator),
    ({ year, month, day }, separator) => [pad(day), pad(month), year].join(separator),
    ({ year, month, day }, separator) => [day, month, year].join(separator),
    ({ year, monthName, day }) => `${day} ${monthName} ${year}`,
    ({ year, monthName, day }) => `${monthName} ${day}, ${year}`,
  ];

  it('parses back', () => {
    const printing = fc.record({
      date: fc.nat(10_000).map((dayCount) => addDays('2012-01-01', dayCount)),
      calendar: fc.constantFrom(...CALENDARS),
      language: fc.constantFrom(...LANGUAGES),
      format: fc.constantFrom(...FORMS),
      separator: fc.constantFrom('/', '-', '.', ' / '),
      digits: fc.constantFrom('0123456789', '٠١٢٣٤٥٦٧٨٩', '۰۱۲۳۴۵۶۷۸۹'),
    });
    fc.assert(
      fc.property(printing, ({ date, calendar, language, format, separator, digits }) => {
        const parts = toDateParts(date, calendar);
        const monthName = MONTH_NAMES[calendar][language][parts.month - 1];
        const text = format({ ...parts, monthName }, separator).replace(/\d/g, (digit) => digits[digit]);

        expect(parseDate(text, calendar === 'solar_hijri' ? IRAN : GULF)).toMatchObject({
          date,
          calendar,
          reviewReasons: [],
        });
      }),
      { numRuns: 1000 },
    );
  });
});
