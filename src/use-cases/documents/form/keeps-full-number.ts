import type { FieldKey } from '../../../domain/extracted-field';

/** Returns whether the row keeps all digits of a valid card number. A cheque's 16-digit identifier can be one by chance. */
export function keepsFullNumber(key: FieldKey, subtype: string | null): boolean {
  return key === 'card_number' || (key === 'document_number' && subtype === 'cheque');
}
