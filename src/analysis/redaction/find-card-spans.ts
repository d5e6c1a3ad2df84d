import { findCardNumbers, MIN_CARD_DIGIT_COUNT } from '../../domain/card-number';
import { extractDigits } from '../../domain/digits';
import type { LabelRole } from '../labels/label-roles';
import { isDirectPair, pairLabels } from '../labels/pair-labels';
import type { TextLine } from '../layout/lay-out-pages';
import { getFoldedText, type Span } from '../layout/span';
import type { ParsedDocument } from '../parse-pages';
import { createPhraseTest } from '../text/phrase-index';
import { findMatches, getMatchRange, rangesOverlap } from '../text/text-range';

interface CardCandidate extends Span {
  /** True when the prefix, the length and the check digit are those of a card. */
  isValid: boolean;
}

const mentionsCard = createPhraseTest(`
  card, visa, mastercard, master, amex, american express, unionpay, mada, debit, cvv, cvc, {valid|good} thru, bank
  بطاقة {ائتمان|ائتمانية|خصم|الصراف|بنكية}, رقم البطاقة, فيزا, ماستركارد, مدى, بنك, مصرف
  کارت, بانک`);
const mentionsCheque = createPhraseTest('صیاد, صیادی, در وجه, این چک');

/** `4000 0566 5566 5557`: the shape of a card number, whatever its check digit */
const CARD_SHAPE = /(?<!\d[ -]?|[a-z])\d{4}([ -]?)\d{4}\1\d{4}\1\d{4}(?![ -]?\d{4}|\d)/g;

/** Labels under which a card number may be printed. Any other label says that the number is no card. */
const NEUTRAL_ROLES: readonly LabelRole[] = [
  'card_number',
  'account_number',
  'reference',
  'number',
  'security_code',
];

function findCandidates(line: TextLine): CardCandidate[] {
  const validRanges = findCardNumbers(line.folded);
  const invalidRanges = findMatches(line.folded, CARD_SHAPE)
    .map(getMatchRange)
    .filter((range) => !validRanges.some((validRange) => rangesOverlap(range, validRange)));
  return [
    ...validRanges.map((range) => ({ ...range, line, isValid: true })),
    ...invalidRanges.map((range) => ({ ...range, line, isValid: false })),
  ];
}

/**
 * Returns the payment card numbers in `document`. One in ten arbitrary numbers passes the Luhn check, and a
 * misread card number fails it, so a number needs a card label or two of: a valid check digit, groups, a
 * mention of cards.
 */
export function findCardSpans({ lines, labels }: ParsedDocument): Span[] {
  const candidates = lines
    .filter(
      ({ folded }) =>
        folded.length >= MIN_CARD_DIGIT_COUNT &&
        extractDigits(folded).length >= MIN_CARD_DIGIT_COUNT &&
        !folded.includes('<<'),
    )
    .flatMap(findCandidates);
  if (candidates.length === 0) return [];
  const hasCardContext = lines.some(mentionsCard);
  const isCheque = lines.some(mentionsCheque);
  const pairs = pairLabels(labels, 'identifier', candidates).filter(
    (pair) =>
      isDirectPair(pair) &&
      !/\d/.test(pair.gap.map(getFoldedText).join('')) &&
      (pair.value.line === pair.label.line || !/\d/.test(pair.label.line.folded)),
  );

  return candidates.filter((candidate) => {
    const roles = pairs.filter((pair) => pair.value === candidate).map((pair) => pair.label.role);
    if (roles.includes('card_number')) return true;
    if (isCheque || roles.some((role) => !NEUTRAL_ROLES.includes(role))) return false;
    const isGrouped = /\D/.test(getFoldedText(candidate));
    return candidate.isValid
      ? isGrouped || hasCardContext
      : isGrouped && hasCardContext && roles.length === 0;
  });
}
