import type { FieldReviewReason } from '../../../domain/extracted-field';
import { getCurrencyExponent } from '../../../domain/money';
import { findUnitInText } from '../../amounts/currencies';
import { looksLikeMoney } from '../../amounts/find-amounts';
import { readAmount } from '../../amounts/read-amount';
import type { DocumentType, FieldRule } from '../../document-types/document-type';
import { pairLabels } from '../../labels/pair-labels';
import { getFoldedText, getLineSpan } from '../../layout/span';
import type { ParsedDocument } from '../../parse-pages';
import { type FoundValue, getRecognitionDoubts, listReasons } from '../found-value';
import { type Amount, type AmountPair, rankAmounts } from './rank-amounts';

interface AmountContext {
  document: ParsedDocument;
  amounts: Amount[];
  pairs: AmountPair[];
  isReceipt: boolean;
}

/** Two different amounts whose scores are closer than this conflict. */
const MIN_SCORE_MARGIN = 0.75;
/** An amount with a lower score has too vague a label to be certain. */
const MIN_CERTAIN_SCORE = -5;
/** Makes a label take the price in its row, and not the quantity before it. */
const BARE_NUMBER_COST = 2;

/** Applies a unit that is printed with the label and not with the number, as in "Total (toman)". */
function applyLabelUnit(pair: AmountPair, documentCurrency: string | null): AmountPair {
  const { label, value, gap, position } = pair;
  const spans = position === 'below' ? [getLineSpan(label.line, label.end)] : gap;
  const unit = value.unit ? undefined : findUnitInText(spans.map(getFoldedText).join(' '));
  return unit
    ? { ...pair, value: { ...value, unit, ...readAmount({ ...value, unit }, documentCurrency) } }
    : pair;
}

/** Recognition can lose a decimal point or a decimal, which shows when the other amounts all have theirs. */
function lacksUsualDecimals(amount: Amount, pairs: readonly AmountPair[]): boolean {
  const decimals = new RegExp(`\\D\\d{${getCurrencyExponent(amount.currency)}}$`);
  const others = pairs
    .map((pair) => pair.value)
    .filter((other) => other.line !== amount.line && looksLikeMoney(other));
  return (
    !decimals.test(amount.numberText) &&
    others.length > 0 &&
    others.every((other) => decimals.test(other.numberText))
  );
}

function createFoundAmount(rule: FieldRule, amount: Amount, reasons: FieldReviewReason[]): FoundValue {
  return {
    rule,
    content: { type: 'amount', amountMinor: amount.amountMinor, currency: amount.currency },
    span: amount,
    reviewReasons: [
      ...reasons,
      ...listReasons({ ambiguous_amount: amount.isAmbiguous }),
      ...getRecognitionDoubts(amount),
    ],
  };
}

/** A total follows what it adds up, so the last amount without a known label is the best guess. */
function guessAmount(rule: FieldRule, { amounts, pairs }: AmountContext): FoundValue | undefined {
  const labelledLines = new Set(pairs.map((pair) => pair.value.line));
  const unlabelled = amounts.filter((amount) => looksLikeMoney(amount) && !labelledLines.has(amount.line));
  const amount =
    unlabelled.filter(({ unit }) => unit).at(-1) ??
    unlabelled.filter(({ numberText, isAmbiguous }) => !isAmbiguous && /[.,٫٬]\d{2}/.test(numberText)).at(-1);
  return amount && createFoundAmount(rule, amount, ['missing_label']);
}

function chooseAmount(rule: FieldRule, context: AmountContext): FoundValue | undefined {
  const { document, pairs, isReceipt } = context;
  const [best, ...others] = rankAmounts(pairs, rule, isReceipt);
  if (!best) return rule.isRequired ? guessAmount(rule, context) : undefined;

  const rival = others.find(({ value }) => value.amountMinor !== best.value.amountMinor);
  const hasUnreadBestLabel =
    !pairs.some(({ label }) => label.role === rule.roles[0]) &&
    [...document.labels.values()].flat().some((label) => label.role === rule.roles[0] && label.start === 0);
  const isPartial = best.label.role === 'current_charges';
  const amount =
    best.label.role === 'credit'
      ? { ...best.value, amountMinor: -Math.abs(best.value.amountMinor) }
      : best.value;
  return createFoundAmount(
    rule,
    amount,
    listReasons({
      conflicting_values: rival !== undefined && best.score - rival.score < MIN_SCORE_MARGIN,
      missing_label:
        isPartial ||
        hasUnreadBestLabel ||
        (best.score < MIN_CERTAIN_SCORE && context.amounts.filter(looksLikeMoney).length !== 1),
      ambiguous_amount: lacksUsualDecimals(amount, pairs),
    }),
  );
}

/** Returns the amounts of `document` for the rules of `type`. */
export function extractAmounts(document: ParsedDocument, type: DocumentType): FoundValue[] {
  const rules = type.fields.filter((rule) => rule.key === 'amount');
  if (rules.length === 0) return [];
  const { currency } = document.origin;
  const amounts = document.amounts.flatMap((span) => {
    const reading = readAmount(span, currency);
    return reading ? { ...span, ...reading } : [];
  });
  const pairs = pairLabels(document.labels, 'amount', amounts, (amount) =>
    looksLikeMoney(amount) ? 0 : BARE_NUMBER_COST,
  )
    .filter((pair) => pair.gapWordCount === 0 || looksLikeMoney(pair.value))
    .map((pair) => applyLabelUnit(pair, currency));
  const context = { document, amounts, pairs, isReceipt: type.category === 'receipt' };
  return rules.flatMap((rule) => chooseAmount(rule, context) ?? []);
}
