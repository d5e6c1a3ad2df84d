import { createAlternation, expandPhrases } from '../text/expand-phrases';
import { findMatches, getMatchRange, type TextRange } from '../text/text-range';

interface Duration {
  unit: 'day' | 'month';
  count: number;
}

export type DurationToken = Duration & TextRange;

const NUMBER_WORDS: [number, string][] = [
  [1, 'one, یک'],
  [2, 'two, دو'],
  [3, 'three, ثلاث, ثلاثة, سه'],
  [5, 'five, خمس, خمسة, پنج'],
  [6, 'six, ستة, شش'],
  [7, 'seven, سبعة, هفت'],
  [10, 'ten, عشر, عشرة, ده'],
  [12, 'twelve, دوازده'],
  [14, 'fourteen'],
  [15, 'fifteen, خمسة عشر, پانزده'],
  [30, 'thirty, ثلاثين, سی'],
];

const UNITS: [Duration, string][] = [
  [{ unit: 'day', count: 1 }, '{calendar|} {day|days}, يوم, يوما, أيام, روز'],
  [{ unit: 'day', count: 7 }, 'week, weeks, أسابيع, هفته'],
  [{ unit: 'month', count: 1 }, 'month, months, شهر, شهرا, أشهر, شهور, ماه, ماهه'],
  [{ unit: 'month', count: 12 }, 'year, years, yrs, سنة, سنوات, سنين, أعوام, سال, ساله'],
];

/** Arabic says "one" after the unit and "two" with a suffix. */
const WHOLE_DURATIONS: [Duration, string][] = [
  [{ unit: 'day', count: 14 }, 'أسبوعين'],
  [{ unit: 'month', count: 2 }, 'شهرين, شهران'],
  [{ unit: 'month', count: 12 }, 'سنة {واحدة|كاملة|ميلادية}, عام واحد'],
  [{ unit: 'month', count: 24 }, 'سنتين, سنتان, عامين, عامان'],
];

function createLookup<Value>(entries: [Value, string][]) {
  const pairs = entries.flatMap(([value, list]) =>
    expandPhrases(list).map((phrase) => [phrase, value] as const),
  );
  const values = new Map(pairs);
  return { values, pattern: createAlternation(values.keys()) };
}

const numberWords = createLookup(NUMBER_WORDS);
const units = createLookup(UNITS);
const wholeDurations = createLookup(WHOLE_DURATIONS);

/** `10 سال`, `thirty (30) days`, `سنتين` */
const DURATION = new RegExp(
  String.raw`(?<![\d\p{L}])(?:(\d{1,3}|${numberWords.pattern})\)? ?(${units.pattern})|(${wholeDurations.pattern}))(?!\p{L})`,
  'gu',
);

export function findDurations(foldedText: string): DurationToken[] {
  return findMatches(foldedText, DURATION).flatMap((match) => {
    const [, number = '1', unitName = '', wholeName = ''] = match;
    const duration = units.values.get(unitName) ?? wholeDurations.values.get(wholeName);
    const count = (duration?.count ?? 0) * (numberWords.values.get(number) ?? Number(number));
    return duration && count > 0 ? { ...getMatchRange(match), unit: duration.unit, count } : [];
  });
}
