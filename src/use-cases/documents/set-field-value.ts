import { formatAmountValue, formatDateValue } from '../../analysis/describe-field';
import type { DateReading, ExtractedField } from '../../domain/extracted-field';
import { type Language, LANGUAGES, mapLanguages } from '../../domain/language';
import { createTrilingual, getText } from '../../domain/trilingual';
import { editReadings } from './edit-readings';

/** A word of letters only, which a number or a code does not have. */
const WORD = /(?:^|\s)[\p{L}\p{M}\u200c]{2,}(?:\s|$)/u;

/** Returns `field` as a value that the user has confirmed or corrected. */
export function markReviewed(field: ExtractedField): ExtractedField {
  return { ...field, valueEdited: true, reviewReasons: [], alternativeDates: [] };
}

export function setDate(field: ExtractedField, { date, calendar }: DateReading): ExtractedField {
  return {
    ...field,
    dateValue: date,
    sourceCalendar: calendar,
    value: createTrilingual(formatDateValue(date)),
  };
}

export function setAmount(
  field: ExtractedField,
  amountMinor: number,
  currency: string | null,
): ExtractedField {
  return {
    ...field,
    amountMinor,
    currency,
    value: createTrilingual(formatAmountValue(amountMinor, currency)),
  };
}

export function setVerbatimText(field: ExtractedField, text: string): ExtractedField {
  return {
    ...field,
    verbatim: true,
    value: { ...mapLanguages(() => text), userEdited: mapLanguages(() => true) },
  };
}

/** Applies `edits` to the readings of free text. A reading with no text of its own shows another one, and is marked. */
export function setFreeText(field: ExtractedField, edits: Record<Language, string | null>): ExtractedField {
  const edited = editReadings(field.value, edits);
  const hasOwnText = (language: Language) =>
    edited.userEdited[language] ||
    (!field.isCustom && edited[language] !== null && !field.untranslatedLanguages.includes(language));
  const original = getText(edited, LANGUAGES.find(hasOwnText) ?? 'en');
  const needsTranslation = !field.isCustom || WORD.test(original);
  return {
    ...field,
    value: { ...edited, ...mapLanguages((language) => (hasOwnText(language) ? edited[language] : original)) },
    untranslatedLanguages: LANGUAGES.filter((language) => needsTranslation && !hasOwnText(language)),
  };
}
