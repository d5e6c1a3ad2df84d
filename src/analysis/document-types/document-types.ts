import type { Category } from '../../domain/document';
import { BILL, BILL_SUBTYPES } from './bill-types';
import { CONTRACT, TENANCY_CONTRACT } from './contract-types';
import type { DocumentType } from './document-type';
import { DRIVING_LICENCE, ID_CARD, IDENTITY_SUBTYPES, PASSPORT } from './identity-types';
import { INSURANCE, INSURANCE_SUBTYPES } from './insurance-types';
import { LETTER } from './letter-type';
import { OTHER, OTHER_SUBTYPES } from './other-types';
import { BANK_CARD, RECEIPT } from './payment-types';

const GENERAL_TYPES: Record<Category, DocumentType> = {
  bill: BILL,
  receipt: RECEIPT,
  passport: PASSPORT,
  id_card: ID_CARD,
  driving_licence: DRIVING_LICENCE,
  bank_card: BANK_CARD,
  insurance: INSURANCE,
  contract: CONTRACT,
  letter: LETTER,
  other: OTHER,
};

/** Where two types have equal evidence, the earlier one wins. */
export const DOCUMENT_TYPES: readonly DocumentType[] = [
  ...Object.values(GENERAL_TYPES),
  ...BILL_SUBTYPES,
  ...IDENTITY_SUBTYPES,
  ...INSURANCE_SUBTYPES,
  TENANCY_CONTRACT,
  ...OTHER_SUBTYPES,
];

/** Returns the type `subtype`, or the general type of `category` when the category has no such subtype. */
export function getDocumentType(category: Category, subtype: string | null = null): DocumentType {
  const type = DOCUMENT_TYPES.find((entry) => entry.category === category && entry.subtype === subtype);
  return type ?? GENERAL_TYPES[category];
}
