import { formatMaskedCardNumber } from '../../domain/card-number';
import type { RecognizedPage } from '../../domain/recognized-line';
import type { IsoDate } from '../../domain/time';
import { classifyDocument } from '../document-types/classify-document';
import type { Span } from '../layout/span';
import { type ParsedDocument, parsePages } from '../parse-pages';
import { findCardSpans } from './find-card-spans';
import { findSecurityCodes } from './find-security-codes';
import { replaceSpans } from './replace-spans';

const MASKED_SECURITY_CODE = '•••';

interface ParsedPages {
  pages: readonly RecognizedPage[];
  document: ParsedDocument;
}

export interface Redaction extends ParsedPages {
  /** The card numbers in the unredacted lines. Nothing else in a `Redaction` holds them. */
  cardNumbers: Span[];
}

function maskSpans(
  input: ParsedPages,
  spans: readonly Span[],
  getMask: (text: string) => string,
): ParsedPages {
  if (spans.length === 0) return input;
  const pages = replaceSpans(input.pages, spans, getMask);
  return { pages, document: parsePages(pages, input.document.today) };
}

/** Masks the card numbers and security codes in `pages`, and parses the result. */
export function redactPages(pages: readonly RecognizedPage[], today: IsoDate): Redaction {
  const document = parsePages(pages, today);
  const cardNumbers = findCardSpans(document);
  const masked = maskSpans({ pages, document }, cardNumbers, formatMaskedCardNumber);
  const isBankCard = cardNumbers.length > 0 && classifyDocument(masked.document).category === 'bank_card';
  const securityCodes = findSecurityCodes(masked.document, isBankCard);
  return { ...maskSpans(masked, securityCodes, () => MASKED_SECURITY_CODE), cardNumbers };
}
