import type { Category } from '../../domain/document';
import { countDaysBetween } from '../../domain/time';
import { looksLikeMoney } from '../amounts/find-amounts';
import { findCashTotal } from '../amounts/find-cash-total';
import { listUpcomingDates } from '../dates/list-upcoming-dates';
import { MIN_HOLDER_AGE_DAYS, readDate } from '../dates/read-date';
import { hasLabel } from '../labels/find-labels';
import { isProse } from '../layout/lay-out-pages';
import type { DateSpan, ParsedDocument } from '../parse-pages';
import { findMaskedCardNumbers } from '../redaction/masked-card-numbers';
import { createPhraseTest } from '../text/phrase-index';

type CategoryScores = Partial<Record<Category, number>>;

const SCORES = {
  cardNumber: 5,
  tillSale: 3.5,
  cashAndChange: 7,
  priceAndDeadline: 2,
  pricesAndUpcomingDate: 3,
  amountDueAndDeadline: 4,
  holderDetails: 3,
  drivingWord: 5,
  datedSentence: 3,
  unreadableMrz: 9,
};
const MAX_CARD_LINE_COUNT = 40;
const MIN_BILL_PRICE_COUNT = 3;
/** A letter's numbers are its reference, its date, its deadline and a phone number. */
const MAX_LETTER_NUMBER_LINE_COUNT = 4;
/** `18:42` */
const TIME_OF_DAY = /(?<!\d)[0-2]?\d:[0-5]\d/;

/** "Driver" is left out, because it is an occupation on ID cards. */
const mentionsDriving = createPhraseTest(`
  driving, to drive, vehicle {licence|license}, قيادة مركبة, {رخصة|إجازة} {سائق|سواقة}, سياقة, رانندگی, گواهینامه`);

function hasBirthDate({ labels, dates, dateConventions, today }: ParsedDocument): boolean {
  const getAgeInDays = (span: DateSpan) =>
    countDaysBetween(readDate(span, 'birth_date', dateConventions, today)?.date ?? today, today);
  return (
    hasLabel(labels, 'birth') ||
    dates.some((span) => !span.needsLabel && getAgeInDays(span) > MIN_HOLDER_AGE_DAYS)
  );
}

function scoreBill(document: ParsedDocument, priceCount: number): number {
  const { labels } = document;
  if (hasLabel(labels, 'due') && hasLabel(labels, 'amount_due')) return SCORES.amountDueAndDeadline;
  if (priceCount >= MIN_BILL_PRICE_COUNT && listUpcomingDates(document).length > 0)
    return SCORES.pricesAndUpcomingDate;
  return hasLabel(labels, 'due') ? SCORES.priceAndDeadline : 0;
}

function scoreReceipt(document: ParsedDocument): number {
  const { lines, labels, dates, amounts } = document;
  if (findCashTotal(amounts, document)) return SCORES.cashAndChange;
  const hasTimeOfSale = dates.length > 0 && lines.some((line) => TIME_OF_DAY.test(line.folded));
  const hasChange = hasLabel(labels, 'change') && hasLabel(labels, 'subtotal', 'tendered');
  return hasTimeOfSale || hasChange ? SCORES.tillSale : 0;
}

function scoreDocumentWithoutPrices(document: ParsedDocument): CategoryScores {
  const { lines, labels } = document;
  const upcomingDates = listUpcomingDates(document);
  if (
    hasBirthDate(document) &&
    (upcomingDates.length > 0 || hasLabel(labels, 'expiry', 'issue', 'period', 'id_number'))
  ) {
    return {
      passport: SCORES.holderDetails,
      id_card: SCORES.holderDetails,
      driving_licence: SCORES.holderDetails + (lines.some(mentionsDriving) ? SCORES.drivingWord : 0),
      // A health insurance card describes its holder too.
      insurance: SCORES.holderDetails,
    };
  }
  const isCard = lines.length <= MAX_CARD_LINE_COUNT && findMaskedCardNumbers(lines).length > 0;
  const isLetter =
    upcomingDates.some(({ line }) => isProse(line) || line.folded.endsWith('.')) &&
    lines.filter((line) => /\d/.test(line.folded)).length <= MAX_LETTER_NUMBER_LINE_COUNT;
  return { bank_card: isCard ? SCORES.cardNumber : 0, letter: isLetter ? SCORES.datedSentence : 0 };
}

/** Scores the evidence that does not depend on a title: which kinds of value `document` combines. */
export function scoreStructure(document: ParsedDocument): CategoryScores {
  const { amounts, mrz } = document;
  const priceCount = amounts.filter(
    (amount) => looksLikeMoney(amount) && /[.,٫٬،]/.test(amount.numberText),
  ).length;
  return {
    ...(priceCount === 0
      ? scoreDocumentWithoutPrices(document)
      : {
          bill: scoreBill(document, priceCount),
          receipt: scoreReceipt(document),
          bank_card: -SCORES.cardNumber,
        }),
    ...(mrz && { [mrz.documentKind === 'passport' ? 'passport' : 'id_card']: SCORES.unreadableMrz }),
  };
}
