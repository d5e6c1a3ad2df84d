import { formatDate, formatShortDate, formatTime } from './format-date';

const ENGLISH = { language: 'en', calendar: 'gregorian' };

describe('formatDate', () => {
  it.each([
    ['en', 'gregorian', '9 January 2027'],
    ['ar', 'gregorian', '9 يناير 2027'],
    ['ar', 'umm_al_qura', '1 شعبان 1448'],
    ['fa', 'solar_hijri', '۱۹ دی ۱۴۰۵'],
  ])('formats a date in %s and the %s calendar', (language, calendar, expected) => {
    expect(formatDate('2027-01-09', { language, calendar })).toBe(expected);
  });

  it('uses the Gregorian calendar past the end of the Umm al-Qura table', () => {
    expect(formatDate('2090-05-01', { language: 'en', calendar: 'umm_al_qura' })).toBe('1 May 2090');
  });
});

describe('formatShortDate', () => {
  it('omits the current year', () => {
    expect(formatShortDate('2027-03-14', ENGLISH, '2027-01-09')).toBe('14 Mar');
  });

  it('includes any other year', () => {
    expect(formatShortDate('2029-03-14', ENGLISH, '2027-01-09')).toBe('14 Mar 2029');
  });
});

describe('formatTime', () => {
  it('pads the hour and the minute in the digits of the language', () => {
    expect(formatTime({ hour: 9, minute: 5 }, 'fa')).toBe('۰۹:۰۵');
  });
});
