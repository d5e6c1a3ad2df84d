import fc from 'fast-check';

import type { DateFieldKey } from '../../../domain/extracted-field';
import { LANGUAGES } from '../../../domain/language';
import { addDays, type Calendar, CALENDARS } from '../../../domain/time';
import { formatDate } from '../../../i18n/format-date';
import { parseTypedDate } from './parse-typed-date';

const TODAY = '2027-01-09';

function parseDate(text: string, key: DateFieldKey = 'expiry_date', hijriCalendar: Calendar | null = null) {
  return parseTypedDate({ text, key, hijriCalendar }, TODAY);
}

describe('parseTypedDate', () => {
  it.each([
    '25/03/2027',
    '25-3-27',
    '25.03.2027',
    '25 03 2027',
    '25 3 27',
    '25032027',
    '2027-03-25',
    '2027 3 25',
    '3/25/2027',
    '25,3,2027',
    '25_03_2027',
    '25، 3، 2027',
    '٢٥/٠٣/٢٠٢٧',
    '۲۰۲۷/۰۳/۲۵',
    '25th of MARCH, 2027',
    'Thursday, Mar 25 2027',
    '25mar27',
    '٢٥ مارس ٢٠٢٧ م',
    '2027-03-25T00:00:00',
    '25/03/2027 11:59 PM',
    '\u200f 25\u00a0March  2027 ',
    '1406/01/05',
    '۵ فروردين ۱۴۰۶',
    '1448/10/17',
    '17 شوال 1448 هـ',
  ])('reads %s as 25 March 2027', (text) => {
    expect(parseDate(text)).toMatchObject({ reading: { date: '2027-03-25' }, alternatives: [] });
  });

  it('reads an ambiguous date day first and offers the other order', () => {
    expect(parseDate('03/04/2027')).toMatchObject({
      reading: { date: '2027-04-03' },
      alternatives: [{ date: '2027-03-04' }],
    });
  });

  it('reads the month and year of an expiry date as the last day of the month', () => {
    expect(parseDate('02/28')).toMatchObject({ reading: { date: '2028-02-29' } });
  });

  it.each([
    ['solar_hijri', '2021-03-21'],
    ['umm_al_qura', '1979-11-20'],
  ] as const)(
    'reads a Hijri year that fits both calendars in %s when that is preferred',
    (calendar, date) => {
      expect(parseDate('1400/01/01', 'birth_date', calendar)).toMatchObject({ reading: { date, calendar } });
    },
  );

  it('accepts a date that is unusually far away, and says so', () => {
    expect(parseDate('25/03/2072')).toMatchObject({ reading: { date: '2072-03-25' }, isImplausible: true });
  });

  it.each([
    '31/02/2027',
    '31/02/27',
    '29 February 2027',
    '13/13/2027',
    '0/1/2027',
    '1404/12/30',
    '52/30/7202',
  ])('rejects %s as impossible', (text) => {
    expect(parseDate(text)).toEqual({ error: 'dateImpossible' });
  });

  it.each(['soon', '2027', '25 Marhc 2027', '25 March 202', '25/03/20277', '25/03/2027 26/03/2027'])(
    'rejects %s as unreadable',
    (text) => {
      expect(parseDate(text)).toEqual({ error: 'dateUnreadable' });
    },
  );

  it('reads back every date that the form writes', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: -30_000, max: 15_000 }),
        fc.constantFrom(...LANGUAGES),
        fc.constantFrom(...CALENDARS),
        (dayOffset, language, calendar) => {
          const date = addDays(TODAY, dayOffset);
          expect(parseDate(formatDate(date, { language, calendar }))).toMatchObject({
            reading: { date, calendar },
          });
        },
      ),
      { numRuns: 1000 },
    );
  });
});
