import { cleanTypedText, trimTypedText } from '../../../domain/clean-typed-text';
import type { ExtractedField } from '../../../domain/extracted-field';
import { copyToUneditedReadings, editReadings } from '../edit-readings';
import { setAmount, setDate, setFreeText, setVerbatimText } from '../set-field-value';
import { EMPTY_READINGS } from './create-form-values';
import type { ParsedRow, RowValues } from './document-form-schema';
import { keepsFullNumber } from './keeps-full-number';
import { getReadingEdits, hasText } from './readings';

/** Returns `field` with the value of `row`, or null when the row is empty. `subtype` is that of the document. */
export function applyRow(
  field: ExtractedField,
  initialRow: RowValues | undefined,
  row: ParsedRow,
  subtype: string | null,
): ExtractedField | null {
  switch (row.kind) {
    case 'date':
      return row.date && setDate(field, row.date.reading);
    case 'amount': {
      if (!row.amount) return null;
      const { amountMinor, currency } = row.amount;
      return setAmount(field, row.isCredit && amountMinor > 0 ? -amountMinor : amountMinor, currency);
    }
    case 'card':
    case 'verbatim': {
      const text = keepsFullNumber(row.key, subtype) ? trimTypedText(row.text) : cleanTypedText(row.text);
      return text === '' ? null : setVerbatimText(field, text);
    }
    case 'free_text':
    case 'custom': {
      if (!hasText(row.value)) return null;
      const initial = { label: EMPTY_READINGS, value: EMPTY_READINGS, ...initialRow };
      const edited = setFreeText(field, getReadingEdits(initial.value, row.value));
      if (row.kind === 'free_text') return edited;
      const label = editReadings(field.label, getReadingEdits(initial.label, row.label));
      return { ...edited, label: copyToUneditedReadings(label) };
    }
  }
}
