import { createAlternation, expandPhrases } from '../text/expand-phrases';

// prettier-ignore
const PERSIAN_UNITS = ['{یکم|اول}', 'دوم', 'سوم', 'چهارم', 'پنجم', 'ششم', 'هفتم', 'هشتم', 'نهم'];
// prettier-ignore
const PERSIAN_DAYS = [
  ...PERSIAN_UNITS,
  'دهم', 'یازدهم', 'دوازدهم', 'سیزدهم', 'چهاردهم', 'پانزدهم', 'شانزدهم', 'هفدهم', '{هجدهم|هیجدهم}', 'نوزدهم', 'بیستم',
  ...PERSIAN_UNITS.map((unit) => `بیست و ${unit}`),
  'سی ام', 'سی و یکم',
];

// prettier-ignore
const ARABIC_UNITS = ['{الأول|الحادي}', 'الثاني', 'الثالث', 'الرابع', 'الخامس', 'السادس', 'السابع', 'الثامن', 'التاسع'];
const ARABIC_DAYS = [
  ...ARABIC_UNITS,
  'العاشر',
  ...ARABIC_UNITS.map((unit) => `${unit} عشر`),
  '{العشرين|العشرون}',
  ...ARABIC_UNITS.map((unit) => `${unit} و {العشرين|العشرون}`),
  '{الثلاثين|الثلاثون}',
  'الحادي و {الثلاثين|الثلاثون}',
];

const dayEntries = [PERSIAN_DAYS, ARABIC_DAYS].flatMap((phraseLists) =>
  phraseLists.flatMap((phraseList, index) =>
    expandPhrases(phraseList).map((word) => ({ word, day: index + 1 })),
  ),
);
const daysByCompactWord = new Map(dayEntries.map(({ word, day }) => [word.replaceAll(' ', ''), day]));

/** The source of a regular expression that matches a day of the month written as an ordinal word. */
export const DAY_WORD_PATTERN = createAlternation(dayEntries.map((entry) => entry.word));

/** Returns the day that `foldedDay` spells in digits or in words. */
export function parseDay(foldedDay: string): number {
  return daysByCompactWord.get(foldedDay.replaceAll(' ', '')) ?? Number(foldedDay);
}
