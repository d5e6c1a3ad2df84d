import { findCardNumbers, isValidCardNumber, MIN_CARD_DIGIT_COUNT } from '../../domain/card-number';
import { extractDigits } from '../../domain/digits';
import type { LabelRole } from '../labels/label-roles';
import { isDirectPair, pairLabels } from '../labels/pair-labels';
import type { TextLine } from '../layout/lay-out-pages';
import { getFoldedText, type Span } from '../layout/span';
import type { ParsedDocument } from '../parse-pages';
import { createPhraseTest } from '../text/phrase-index';
import { findMatches, getMatchRange, rangesOverlap, type TextRange } from '../text/text-range';

interface CardCandidate extends Span {
  /** True when the prefix, the length and the check digit are those of a card. */
  isValid: boolean;
}

const mentionsCard = createPhraseTest(`
  card, visa, mastercard, master, amex, american express, unionpay, mada, debit, cvv, cvc, {valid|good} thru, bank
  pan, knet, paid {by|with}, {approval|auth} code
  بطاقة, بالبطاقة, بطاقتك, فيزا, ماستركارد, مدى, بنك, مصرف
  کارت, بانک`);
const mentionsCheque = createPhraseTest('صیاد, صیادی, در وجه, این چک');

/** A digit, or a letter that recognition returns for one. */
const DIGIT = String.raw`[\doilsbz]`;
/**
 * The shape of a card number, whatever its check digit: `4000056655665557`, `4ooo 0566 5566 5556`,
 * `400 0566 5566 5556`, `4000/0566/5566/5556`
 */
const CARD_SHAPE = new RegExp(
  String.raw`(?<!\d[ /-]?|[a-z+])(?:${DIGIT}{16}|${DIGIT}{3,5}([ /-])${DIGIT}{3,5}\1${DIGIT}{3,5}\1${DIGIT}{3,5})(?![ -]?\d{4}|[a-z\d]|[.,]\d)`,
  'g',
);
/** Of the 16 digits of a card number, recognition may lose or double one. */
const CHARACTER_COUNTS = [15, 16, 17];
const MIN_RECOGNIZED_DIGIT_COUNT = 10;
/** `4 000 05 66 5566 5556`: embossed digits are so far apart that recognition puts spaces anywhere */
const SPACED_DIGITS = /(?<!\d ?)(?:\d ?){15}\d(?! ?\d)/g;

/** Labels under which a card number may be printed. Any other label speaks against a card. */
const NEUTRAL_ROLES: readonly LabelRole[] = [
  'card_number',
  'account_number',
  'reference',
  'number',
  'security_code',
];

function overlapsAny(range: TextRange, others: readonly TextRange[]): boolean {
  return others.some((other) => rangesOverlap(range, other));
}

function findCandidates(line: TextLine): CardCandidate[] {
  const spacedRanges = findMatches(line.folded, SPACED_DIGITS)
    .filter(([text]) => /^\d{1,3} /.test(text) && isValidCardNumber(extractDigits(text)))
    .map(getMatchRange);
  const groupedRanges = findCardNumbers(line.folded).filter((range) => !overlapsAny(range, spacedRanges));
  const validRanges = [...spacedRanges, ...groupedRanges];
  const invalidRanges = findMatches(line.folded, CARD_SHAPE)
    .filter(([text]) => CHARACTER_COUNTS.includes(text.replace(/\W/g, '').length))
    .map(getMatchRange)
    .filter((range) => !overlapsAny(range, validRanges));
  return [
    ...validRanges.map((range) => ({ ...range, line, isValid: true })),
    ...invalidRanges.map((range) => ({ ...range, line, isValid: false })),
  ];
}

/**
 * Returns the payment card numbers in `document`. One in ten arbitrary numbers passes the Luhn check, and a
 * misread card number fails it, so labels, digit groups and a mention of cards decide between them.
 */
export function findCardSpans({ lines, labels }: ParsedDocument): Span[] {
  const candidates = lines
    .filter(
      ({ folded }) =>
        folded.length >= MIN_CARD_DIGIT_COUNT &&
        extractDigits(folded).length >= MIN_RECOGNIZED_DIGIT_COUNT &&
        !folded.includes('<<'),
    )
    .flatMap(findCandidates);
  if (candidates.length === 0) return [];
  const hasCardContext = lines.some(mentionsCard);
  const isCheque = lines.some(mentionsCheque);
  const pairs = pairLabels(labels, 'identifier', candidates).filter(
    (pair) =>
      !/\d/.test(pair.gap.map(getFoldedText).join('')) &&
      (pair.value.line === pair.label.line || !/\d/.test(pair.label.line.folded)),
  );

  return candidates.filter((candidate) => {
    const { line, isValid } = candidate;
    const ownPairs = pairs.filter((pair) => pair.value === candidate);
    const roles = ownPairs.filter(isDirectPair).map((pair) => pair.label.role);
    if (roles.includes('card_number')) return true;
    if (isCheque) return isValid && mentionsCard(line) && !mentionsCheque(line);
    if (isValid && ownPairs.length === 0) return true;

    const isGrouped = /\W/.test(getFoldedText(candidate));
    if (!isValid) return isGrouped && hasCardContext && roles.length === 0;
    const hasNeutralLabels = roles.every((role) => NEUTRAL_ROLES.includes(role));
    return hasNeutralLabels ? isGrouped || hasCardContext : isGrouped && hasCardContext;
  });
}
