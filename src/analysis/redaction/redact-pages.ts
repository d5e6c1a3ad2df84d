import { formatMaskedCardNumber, isValidCardNumber } from '../../domain/card-number';
import type { RecognizedPage } from '../../domain/recognized-line';
import type { IsoDate } from '../../domain/time';
import { classifyDocument } from '../document-types/classify-document';
import { restoreGroupOrder } from '../identifiers/restore-group-order';
import type { Span } from '../layout/span';
import { type ParsedDocument, parsePages } from '../parse-pages';
import { createPhraseTest } from '../text/phrase-index';
import { findCardSpans } from './find-card-spans';
import { findSecurityCodes } from './find-security-codes';
import { replaceSpans } from './replace-spans';

const MASKED_SECURITY_CODE = '•••';
/** The back of a card has its security code, but may not have its number. */
const mentionsSignaturePanel = createPhraseTest('{authorized|authorised} signature');

interface Redaction {
  document: ParsedDocument;
  /** The card numbers in the unredacted lines. */
  cardNumbers: Span[];
}

function maskSpans(
  document: ParsedDocument,
  spans: readonly Span[],
  getMask: (text: string) => string,
): ParsedDocument {
  return spans.length === 0
    ? document
    : parsePages(replaceSpans(document.pages, spans, getMask), document.today);
}

/** Parses `pages` with their card numbers and security codes masked. */
export function redactPages(pages: readonly RecognizedPage[], today: IsoDate): Redaction {
  const original = parsePages(pages, today);
  const cardNumbers = findCardSpans(original);
  const masked = maskSpans(original, cardNumbers, (text) =>
    formatMaskedCardNumber(restoreGroupOrder(text, isValidCardNumber)),
  );
  const mayBeBankCard = cardNumbers.length > 0 || masked.lines.some(mentionsSignaturePanel);
  const isBankCard = mayBeBankCard && classifyDocument(masked).category === 'bank_card';
  return {
    document: maskSpans(masked, findSecurityCodes(masked, isBankCard), () => MASKED_SECURITY_CODE),
    cardNumbers,
  };
}
