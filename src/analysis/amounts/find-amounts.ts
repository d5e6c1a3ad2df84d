import { countLetters } from '../text/script';
import { findMatches, getMatchRange, type TextRange } from '../text/text-range';
import { LETTERS } from '../text/words';
import { CURRENCY_UNIT_PATTERN, type CurrencyUnit, getCurrencyUnit } from './currencies';

/** A number that may be an amount. The range includes its unit and sign. */
export interface AmountToken extends TextRange {
  /** ASCII digits and the separators between them. */
  numberText: string;
  unit: CurrencyUnit | undefined;
  /** The power of ten of a word such as "million". */
  scaleExponent: number;
  isNegative: boolean;
}

const SCALE_EXPONENTS: Record<string, number> = {
  هزار: 3,
  الف: 3,
  ميليون: 6,
  مليون: 6,
  million: 6,
  ميليارد: 9,
};
/** Units and signs are looked for within this many characters of the number. */
const CONTEXT_LENGTH = 28;

const NUMBER = new RegExp(
  [
    // 12 345.50, but not the quantity and the price in "total 2 450.00"
    String.raw`(?<![${LETTERS}]{4} |\d )\d{1,3}(?: \d{3}){1,4}(?:[.,]\d{2})?(?![\d.,])`,
    // 1,234.50, 1.234,50, 1٬234٫50, 1/250/000, "1, 234.50" and "12 .50"
    String.raw`\d+(?:[,٬]?[.,٫٬،/']\d+|[,٬،] \d{3}(?!\d)|(?: \.|\. )\d{2}(?![\d.,]))*`,
  ].join('|'),
  'g',
);

/** A separator with a space or a second separator that recognition added: `, `, `,.` */
const NOISY_SEPARATOR = /[ ,٬]?([.,٫٬،]) ?/g;

/** `aed `, `-rm `, `dhs. -`, `(`, `cr `; the hyphen of `:-` is punctuation, and `sdn bhd` a legal form */
const PREFIX = new RegExp(
  String.raw`(?:(?<![\d:${LETTERS}-])([-−–(]|cr ))?(?:(?<![${LETTERS}]|sdn\.? )(${CURRENCY_UNIT_PATTERN})[.:]? {0,2}([-−–(])?)?$`,
);
/** ` aed`, ` ميليون تومان`, `/- dhs`, `-`, ` cr` */
const SUFFIX = new RegExp(
  String.raw`^(?:/[-=]|([-−)])(?![\d-]))?(?: ?(${Object.keys(SCALE_EXPONENTS).join('|')}))?` +
    String.raw`(?: {0,2}(${CURRENCY_UNIT_PATTERN})(?![${LETTERS}]))?( ?\(?(?:cr|in credit|credit$|داين|بستانكار)(?![${LETTERS}]))?`,
);
/** What follows a percentage, a time or a measurement: `%`, `:30`, ` kwh` */
const NON_MONETARY_SUFFIX = /^(?: ?[%٪]|:\d| ?(?:kwh|days?|months?|years?)\b| (?:يوم|روز))/;

/** What precedes minutes, a percentage or the end of a masked card number: `8:`, `%`, `**` */
const NON_MONETARY_PREFIX = /(?:\d:|[%٪]|• |\*\*|xx)$/;

/** `(هزار ريال)` */
const SCALED_UNIT = new RegExp(`(${Object.keys(SCALE_EXPONENTS).join('|')}) ?(?:${CURRENCY_UNIT_PATTERN})`);

/**
 * Brackets mean a credit in English accounts. Arabic and Persian text puts any figure in them, and so does
 * English after the amount in words: `fifty dirhams (aed 50)`.
 */
function canBracketsMeanCredit(textBefore: string): boolean {
  return (
    countLetters(textBefore, 'arabic') === 0 && !/(?:dirhams|riyals|rials|dinars|only) $/.test(textBefore)
  );
}

function readToken(foldedText: string, match: RegExpExecArray): AmountToken[] {
  const { start, end } = getMatchRange(match);
  const textBefore = foldedText.slice(Math.max(0, start - CONTEXT_LENGTH), start);
  const textAfter = foldedText.slice(end, end + CONTEXT_LENGTH);
  if (NON_MONETARY_SUFFIX.test(textAfter) || NON_MONETARY_PREFIX.test(textBefore.slice(-2))) return [];

  const [prefix = '', outerSign, prefixUnit, innerSign] = PREFIX.exec(textBefore) ?? [];
  const [suffix = '', trailingSign, scaleWord = '', suffixUnit, creditMark] = SUFFIX.exec(textAfter) ?? [];
  const signs = [outerSign, innerSign, trailingSign].join('');
  const isBracketedCredit =
    signs.includes('()') && canBracketsMeanCredit(textBefore.slice(0, -prefix.length));
  return [
    {
      start: start - prefix.length,
      end: end + suffix.length,
      numberText: match[0].replace(NOISY_SEPARATOR, '$1'),
      unit: getCurrencyUnit(prefixUnit ?? suffixUnit ?? ''),
      scaleExponent: SCALE_EXPONENTS[scaleWord] ?? 0,
      isNegative: creditMark !== undefined || /[-−–]|cr/.test(signs) || isBracketedCredit,
    },
  ];
}

/** Returns `2 ميليون و 300 هزار تومان` as one token, when `high` and `low` are such parts of one amount. */
function joinScaledParts(high: AmountToken, low: AmountToken, foldedText: string): AmountToken | undefined {
  const lowLength = high.scaleExponent - low.scaleExponent;
  const isCompound =
    foldedText.slice(high.end, low.start).trim() === 'و' &&
    !high.unit &&
    low.numberText.length <= lowLength &&
    !/\D/.test(high.numberText + low.numberText);
  if (!isCompound) return undefined;
  return { ...low, start: high.start, numberText: high.numberText + low.numberText.padStart(lowLength, '0') };
}

/**
 * Returns the numbers in `foldedText` with their units and signs, except percentages, times and measurements.
 */
export function findAmounts(foldedText: string): AmountToken[] {
  const tokens: AmountToken[] = [];
  for (const token of findMatches(foldedText, NUMBER).flatMap((match) => readToken(foldedText, match))) {
    const previous = tokens.at(-1);
    const compound = previous && joinScaledParts(previous, token, foldedText);
    if (compound) tokens.pop();
    tokens.push(compound ?? token);
  }
  return tokens;
}

/** Returns the power of ten that a heading such as `(هزار ريال)` gives to its numbers. */
export function findScaleExponent(foldedText: string): number {
  return SCALE_EXPONENTS[SCALED_UNIT.exec(foldedText)?.[1] ?? ''] ?? 0;
}

/** Returns whether `token` has a unit or separators, unlike a count or a code. */
export function looksLikeMoney(token: AmountToken): boolean {
  return (token.unit !== undefined && !token.unit.isRegional) || /\D/.test(token.numberText);
}
