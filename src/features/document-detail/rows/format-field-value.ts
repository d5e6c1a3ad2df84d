import { formatMaskedCardNumber } from '../../../domain/card-number';
import type { ExtractedField } from '../../../domain/extracted-field';
import type { Locale } from '../../../domain/settings';
import { getText } from '../../../domain/trilingual';
import { isolateText } from '../../../i18n/bidi';
import { formatDate } from '../../../i18n/format-date';

/** Returns the value of `field` for display. A card number is masked. */
export function formatFieldValue(field: ExtractedField, locale: Locale): string {
  if (field.dateValue !== null) return formatDate(field.dateValue, locale);
  const text = getText(field.value, locale.language);
  if (field.key === 'card_number') return formatMaskedCardNumber(text);
  // Printed text keeps its own direction, so that "Example Co." does not become ".Example Co".
  const isPrintedText = field.verbatim || field.untranslatedLanguages.includes(locale.language);
  return isPrintedText && locale.language !== 'en' ? isolateText(text) : text;
}
