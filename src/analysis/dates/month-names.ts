import { distance as getEditDistance } from 'fastest-levenshtein';

import { LANGUAGES } from '../../domain/language';
import { type Calendar, CALENDARS } from '../../domain/time';
import { MONTH_NAMES } from '../../i18n/date-names';
import { createAlternation, expandPhrases } from '../text/expand-phrases';

/** A phrase list for each month: its printed spellings other than those that the app displays. */
const OTHER_SPELLINGS: Record<Calendar, readonly string[]> = {
  gregorian: [
    'jan, كانون الثاني',
    'feb, شباط',
    'mar, آذار',
    'apr, نيسان, آپریل',
    'أيار, می',
    'jun, يونيه, حزيران',
    'jul, يوليه, تموز, جولای',
    'aug, آب, آگوست',
    'sep, sept, أيلول',
    'oct, 0ct, تشرين الأول',
    'nov, تشرين الثاني',
    'dec, كانون الأول',
  ],
  solar_hijri: ['', '', '', '', 'امرداد', '', '', '', '', '', '', ''],
  umm_al_qura: [
    'المحرم',
    '',
    'ربيع أول, rabi {al|ul|} awwal',
    'ربيع {الآخرة|الثاني|ثاني|آخر}, rabi {al|ul|} {thani|akhir}',
    '{جمادى|جماد} {الأول|أول|أولى}, jumada {al|} {awwal|ula}',
    '{جمادى|جماد} {الآخر|الثانية|الثاني|ثانية|ثاني|آخر}, jumada {al|} {thani|akhirah}',
    '',
    "sha'ban",
    '',
    '',
    'ذي القعدة, {dhu al|dhul} {qadah|qidah}',
    'ذي الحجة, {dhu al|dhul} hijjah',
  ],
};

interface NamedMonth {
  calendar: Calendar;
  month: number;
}

const monthEntries = CALENDARS.flatMap((calendar) =>
  OTHER_SPELLINGS[calendar].flatMap((spellings, index) => {
    const displayedNames = LANGUAGES.map((language) => MONTH_NAMES[calendar][language][index]);
    const names = expandPhrases([spellings, ...displayedNames].join(','));
    return names.map((name) => ({ name, calendar, month: index + 1 }));
  }),
);
const monthsByCompactName = new Map(
  monthEntries.map(({ name, ...month }) => [name.replaceAll(' ', ''), month]),
);

/** The source of a regular expression that matches any month name in folded text. */
export const MONTH_NAME_PATTERN = createAlternation(new Set(monthEntries.map((entry) => entry.name)));

export function getNamedMonth(foldedName: string): NamedMonth | undefined {
  return monthsByCompactName.get(foldedName.replaceAll(' ', ''));
}

/** Returns the month whose name is one edit away from `foldedWord`, unless several are. */
export function findMisspeltMonth(foldedWord: string): NamedMonth | undefined {
  const [first, ...others] = monthEntries.filter(({ name }) => getEditDistance(name, foldedWord) === 1);
  const isUnique = others.every(
    ({ month, calendar }) => month === first?.month && calendar === first.calendar,
  );
  return first && isUnique ? getNamedMonth(first.name) : undefined;
}
