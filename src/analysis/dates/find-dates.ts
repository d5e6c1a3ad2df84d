import type { Calendar } from '../../domain/time';
import { findMatches, getMatchRange, rangesOverlap, type TextRange } from '../text/text-range';
import { LETTERS } from '../text/words';
import { DAY_WORD_PATTERN, parseDay } from './day-words';
import { findMisspeltMonth, getNamedMonth, MONTH_NAME_PATTERN } from './month-names';

type DateShape =
  /** Three digit groups, or two for a month and a year, in printed order. */
  | { type: 'numeric'; groups: string[] }
  /** A null `day` means the last day of the month. */
  | {
      type: 'named';
      year: string | null;
      month: number;
      day: number | null;
      calendar: Calendar;
      isMisspelt?: true;
    };

/** Text with the shape of a date. It may still be no valid date. */
export interface DateToken extends TextRange {
  shape: DateShape;
  /** The calendar that an era mark after the date names. */
  era: Calendar | null;
  /** True for a shape that other numbers have too, so that it counts only next to a date label. */
  needsLabel: boolean;
}

interface DatePattern {
  pattern: RegExp;
  getShape: (groups: string[]) => DateShape | undefined;
  needsLabel?: boolean;
}

const MONTH = `(?<![${LETTERS}])(${MONTH_NAME_PATTERN})(?: ?ماه)?(?![${LETTERS}])`;
/** Passports repeat the month in a second language: `mar/mars`. */
const BILINGUAL_MONTH = `${MONTH}(?: ?/ ?[${LETTERS}]{3,9})?`;
const DAY = String.raw`(?<!\d)(\d{1,2})(?:st|nd|rd|th| ?ام)?`;
const YEAR = String.raw`(?:(?:of|سال|سنه|عام|لعام) )?(\d{4}|\d{2}(?![:.]\d))(?!\d)`;
const OF = '(?:of |من (?:شهر )?)?';
const GAP = "[ ,،./'-]{0,3}";

function createNamedShape(
  day: string | null,
  monthName = '',
  year: string | null = null,
): DateShape | undefined {
  const month = getNamedMonth(monthName);
  return month && { type: 'named', year, day: day === null ? null : parseDay(day), ...month };
}

function createNumericShape(groups: string[]): DateShape {
  return { type: 'numeric', groups: groups.filter((group) => /\d/.test(group)) };
}

function compilePattern(source: string): RegExp {
  return new RegExp(source, 'g');
}

/** In both lists, an earlier pattern wins where two overlap. */
const NAMED_PATTERNS: DatePattern[] = [
  {
    // 2027-jan-25
    pattern: compilePattern(String.raw`(?<![\d/.-])(\d{4})[ ./-]${MONTH}[ ./-](\d{1,2})(?!\d|,? \d{4})`),
    getShape: ([year, month, day = '']) => createNamedShape(day, month, year),
  },
  {
    // 25th of january, 2027; 25-jan-27; 5 بهمن ماه 1405
    pattern: compilePattern(`${DAY}${GAP}${OF}${BILINGUAL_MONTH}${GAP}${YEAR}`),
    getShape: ([day = '', month, year]) => createNamedShape(day, month, year),
  },
  {
    // jan. 25, 2027
    pattern: compilePattern(`${MONTH}${GAP}${DAY}(?!\\d)${GAP}${YEAR}`),
    getShape: ([month, day = '', year]) => createNamedShape(day, month, year),
  },
  {
    // بيست و سوم دي 1405
    pattern: compilePattern(`(?<![${LETTERS}])(${DAY_WORD_PATTERN}) ${OF}${MONTH}${GAP}${YEAR}`),
    getShape: ([day = '', month, year]) => createNamedShape(day, month, year),
  },
  {
    // january 2027
    pattern: compilePattern(String.raw`${MONTH}${GAP}(\d{4})(?!\d)`),
    getShape: ([month, year]) => createNamedShape(null, month, year),
    needsLabel: true,
  },
  {
    // 25 january
    pattern: compilePattern(`${DAY}[ -]?${OF}${MONTH}`),
    getShape: ([day = '', month]) => createNamedShape(day, month),
    needsLabel: true,
  },
  {
    // january 25
    pattern: compilePattern(`${MONTH} ${DAY}(?!\\d)`),
    getShape: ([month, day = '']) => createNamedShape(day, month),
    needsLabel: true,
  },
];

const NUMERIC_PATTERNS: DatePattern[] = [
  // 25/01/2027, 1405 / 11 / 05, 25-01-27, 25.01.2027; not a part of 201/2024/1234567 or 1.2.3.4
  { pattern: /(?<!\d|\d[/.])(\d{1,4}) ?([/.\\٫–-]) ?(\d{1,2}) ?\2 ?(\d{1,4})(?!\d|[/.]\d)/g },
  // 25/01-2027, with a misread separator
  { pattern: /(?<![\d/.-])(\d{1,4})[/.-](\d{1,2})[/.,-](\d{2,4})(?!\d|[/.-]\d)/g, needsLabel: true },
  // 25 01 2027
  { pattern: /(?<!\d)(\d{1,2})[ /](\d{1,2})[ /]((?:1[349]|20)\d\d)(?!\d)/g, needsLabel: true },
  // 2027 01 25, 20270125
  { pattern: /(?<!\d)((?:1[349]|20)\d\d)[ /]?(0\d|1[0-2])[ /]?([0-3]\d)(?!\d)/g, needsLabel: true },
  // 25012027, 2501/2027
  { pattern: /(?<!\d)([0-3]\d)\/?([0-3]\d)\/?((?:19|20)\d\d)(?!\d)/g, needsLabel: true },
  // 10/28, 1407/09, 10/2028
  { pattern: /(?<![\w/.-])(\d{2}|\d{4}) ?[/-] ?(\d{2}|\d{4})(?![\w/-]|\.\d)/g, needsLabel: true },
].map((entry) => ({ ...entry, getShape: createNumericShape }));

const MISSPELT_MONTH_PATTERN: DatePattern = {
  // 25 januarv 2027
  pattern: compilePattern(String.raw`${DAY}[ -]([${LETTERS}][${LETTERS} ]{2,10})[ -]((?:14|20)\d\d)(?!\d)`),
  getShape: ([day = '', word = '', year = '']) => {
    const month = findMisspeltMonth(word);
    return month && { type: 'named', year, day: Number(day), ...month, isMisspelt: true };
  },
};

const HAS_MONTH_NAME = new RegExp(MONTH);
const PATTERNS_WITHOUT_MONTH_NAME = [MISSPELT_MONTH_PATTERN, ...NUMERIC_PATTERNS];
const ALL_PATTERNS = [...NAMED_PATTERNS, ...PATTERNS_WITHOUT_MONTH_NAME].sort(
  (first, second) => Number(first.needsLabel ?? false) - Number(second.needsLabel ?? false),
);

/** `3`, `11.50`: most cells of a table, which need not be tried against every pattern */
const PLAIN_NUMBER = /^\d{1,4}(?:\.\d+)?$/;

/** A lone `ه` is left out: it abbreviates "Hijri" in either calendar. */
const ERA_MARKS: [Calendar, RegExp][] = [
  ['solar_hijri', new RegExp(`^ ?(?:ه[. ]{0,2}ش|(?:هجري )?(?:شمسي|خورشيدي)|sh)(?![\\d${LETTERS}])`)],
  ['umm_al_qura', new RegExp(`^ ?(?:ه[. ]{0,2}ق|(?:هجري )?قمري|a\\.?h)(?![\\d${LETTERS}])`)],
];

/** Returns the parts of `foldedText` that have the shape of a date, from first to last. */
export function findDates(foldedText: string): DateToken[] {
  if (PLAIN_NUMBER.test(foldedText)) return [];
  const tokens: DateToken[] = [];
  const patterns = HAS_MONTH_NAME.test(foldedText) ? ALL_PATTERNS : PATTERNS_WITHOUT_MONTH_NAME;
  for (const { pattern, getShape, needsLabel = false } of patterns) {
    for (const match of findMatches(foldedText, pattern)) {
      const range = getMatchRange(match);
      const shape = getShape(match.slice(1));
      if (!shape || tokens.some((token) => rangesOverlap(token, range))) continue;
      const era = ERA_MARKS.find(([, mark]) => mark.test(foldedText.slice(range.end)))?.[0] ?? null;
      tokens.push({ ...range, shape, era, needsLabel });
    }
  }
  return tokens.sort((first, second) => first.start - second.start);
}
