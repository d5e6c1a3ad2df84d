import { formatMaskedCardNumber, isValidCardNumber } from '../domain/card-number';
import { extractDigits } from '../domain/digits';
import type { Category } from '../domain/document';
import type { AnalyzedField, FieldIdentity } from '../domain/document-analysis';
import { LANGUAGES, mapLanguages } from '../domain/language';
import { formatAmountValue, formatDateValue, getFieldLabel } from './describe-field';
import { type FieldContent, type FoundValue, listReasons } from './extraction/found-value';
import { restoreGroupOrder } from './identifiers/restore-group-order';
import { getBoundingBox, getPrintedText, type Span } from './layout/span';
import type { Origin } from './origin/detect-origin';
import { detectScript } from './text/script';

function createVerbatimField(
  { key, qualifier }: FieldIdentity,
  span: Span,
  category: Category,
): AnalyzedField {
  const printedText = getPrintedText(span);
  return {
    key,
    qualifier,
    label: getFieldLabel(key, category, qualifier),
    value: mapLanguages(() => printedText),
    verbatim: true,
    untranslatedLanguages: [],
    dateValue: null,
    sourceCalendar: null,
    alternativeDates: [],
    amountMinor: null,
    currency: null,
    masked: false,
    printedText,
    pageIndex: span.line.pageIndex,
    boundingBox: getBoundingBox(span),
    reviewReasons: [],
  };
}

function translateContent(content: FieldContent, origin: Origin): Partial<AnalyzedField> {
  switch (content.type) {
    case 'verbatim':
      return { value: mapLanguages(() => content.text) };
    case 'date': {
      const alternatives = new Map(
        content.alternatives.map(({ date, calendar }) => [date, { date, calendar }]),
      );
      return {
        value: formatDateValue(content.date),
        dateValue: content.date,
        sourceCalendar: content.calendar,
        alternativeDates: [...alternatives.values()],
      };
    }
    case 'amount': {
      const { amountMinor, currency } = content;
      return { value: formatAmountValue(amountMinor, currency), amountMinor, currency };
    }
    case 'free_text': {
      if (content.translation) return { value: content.translation };
      const textLanguage = detectScript(content.text) === 'latin' ? 'en' : origin.arabicScriptLanguage;
      return {
        value: mapLanguages(() => content.text),
        untranslatedLanguages: LANGUAGES.filter((language) => language !== textLanguage),
      };
    }
  }
}

/** Labels `found` and renders it in all languages. */
export function createField(found: FoundValue, category: Category, origin: Origin): AnalyzedField {
  const qualifier = found.scriptQualifier ?? found.rule.qualifier ?? null;
  const field = createVerbatimField({ key: found.rule.key, qualifier }, found.span, category);
  return {
    ...field,
    ...translateContent(found.content, origin),
    verbatim: found.content.type === 'verbatim',
    printedText: found.printedText ?? field.printedText,
    reviewReasons: [...new Set(found.reviewReasons)],
  };
}

/** Returns one masked row for each different card number in `spans`. */
export function createCardFields(spans: readonly Span[], category: Category): AnalyzedField[] {
  const spansByNumber = new Map(spans.map((span) => [extractDigits(getPrintedText(span)), span]));
  return [...spansByNumber.values()].map((span, index) => {
    const cardNumber = restoreGroupOrder(getPrintedText(span), isValidCardNumber);
    const qualifier = index === 0 ? null : `card_${index + 1}`;
    return {
      ...createVerbatimField({ key: 'card_number', qualifier }, span, category),
      value: mapLanguages(() => cardNumber),
      masked: true,
      printedText: formatMaskedCardNumber(cardNumber),
      reviewReasons: listReasons({ checksum_failed: !isValidCardNumber(extractDigits(cardNumber)) }),
    };
  });
}
