import type { DocumentType } from '../document-types/document-type';
import type { ParsedDocument } from '../parse-pages';
import { extractAmounts } from './amounts/extract-amounts';
import { checkIranianBill } from './check-iranian-bill';
import { extractDates } from './dates/extract-dates';
import { extractIdentifiers } from './extract-identifiers';
import type { FoundValue } from './found-value';
import { extractNames } from './names/extract-names';

/** Returns a value for each field rule of `type` that `document` can fill, in the order of the rules. */
export function extractValues(document: ParsedDocument, type: DocumentType): FoundValue[] {
  const values = [extractNames, extractIdentifiers, extractDates, extractAmounts]
    .flatMap((extract): FoundValue[] => extract(document, type))
    .sort((first, second) => type.fields.indexOf(first.rule) - type.fields.indexOf(second.rule));
  return document.origin.country === 'IR' ? checkIranianBill(values) : values;
}
