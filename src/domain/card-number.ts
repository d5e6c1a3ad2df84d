import { number as validateCardNumber } from 'card-validator';

import { extractDigits } from './digits';

interface CardNumberMatch {
  start: number;
  end: number;
}

const STANDARD_DIGIT_COUNT = 16;
export const MIN_CARD_DIGIT_COUNT = 14;
const MAX_CARD_DIGIT_COUNT = 19;
const MIN_LEADING_GROUP_LENGTH = 4;

const DIGIT_GROUP = /[0-9٠-٩۰-۹]+/g;
/** `4242 4242-4242.4242 12` */
const DIGIT_GROUP_RUN = /[0-9٠-٩۰-۹]+(?:[\p{Zs}\p{Pd}\p{Cf}\t.]{1,4}[0-9٠-٩۰-۹]+)*/gu;
/** `AE` or `QA58 DOHB `, before the digits of an IBAN. */
const IBAN_PREFIX = /\b(?:AE|SA|QA|KW|BH|OM|IR)(?:\d\d ?[A-Z]{4} ?)?$/;
const MAX_IBAN_PREFIX_LENGTH = 11;

/** Returns whether the ASCII `digits` have the prefix, length and check digit of a payment card. */
export function isValidCardNumber(digits: string): boolean {
  if (digits.length < MIN_CARD_DIGIT_COUNT || !/^[2-6]/.test(digits)) return false;
  const { isValid, card } = validateCardNumber(digits, { luhnValidateUnionPay: true });
  // Maestro's ranges, which include Iranian cards, allow every length and would match many other numbers.
  return isValid && (card?.type !== 'maestro' || digits.length === STANDARD_DIGIT_COUNT);
}

/** Returns the end offset of the card number that starts with the first of `groups`, or null. */
function findCardNumberEnd(groups: readonly RegExpExecArray[]): number | null {
  let digits = '';
  for (const group of groups) {
    digits += extractDigits(group[0]);
    if (digits.length < MIN_LEADING_GROUP_LENGTH || digits.length > MAX_CARD_DIGIT_COUNT) return null;
    if (isValidCardNumber(digits)) return group.index + group[0].length;
  }
  return null;
}

/**
 * Returns the ranges of `text` that hold a valid card number in any digit script. Overlapping ranges merge.
 */
export function findCardNumbers(text: string): CardNumberMatch[] {
  const matches: CardNumberMatch[] = [];
  for (const run of text.matchAll(DIGIT_GROUP_RUN)) {
    if (run[0].length < MIN_CARD_DIGIT_COUNT) continue;
    if (IBAN_PREFIX.test(text.slice(Math.max(0, run.index - MAX_IBAN_PREFIX_LENGTH), run.index))) continue;
    const groups = [...run[0].matchAll(DIGIT_GROUP)];
    groups.forEach((group, groupIndex) => {
      const end = findCardNumberEnd(groups.slice(groupIndex, groupIndex + MAX_CARD_DIGIT_COUNT));
      if (end === null) return;
      const match = { start: run.index + group.index, end: run.index + end };
      const previous = matches.at(-1);
      if (previous && match.start < previous.end) previous.end = Math.max(previous.end, match.end);
      else matches.push(match);
    });
  }
  return matches;
}

/** `•••• 4242` */
export function formatMaskedCardNumber(cardNumber: string): string {
  return `•••• ${extractDigits(cardNumber).slice(-4)}`;
}

/** Replaces each valid payment card number in `text` with its masked form. */
export function maskCardNumbers(text: string): string {
  return findCardNumbers(text).reduceRight(
    (maskedText, { start, end }) =>
      maskedText.slice(0, start) + formatMaskedCardNumber(text.slice(start, end)) + maskedText.slice(end),
    text,
  );
}
