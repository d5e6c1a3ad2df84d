import { DOCUMENT_TYPES } from '../../document-types/document-types';
import { findLineBelow, type TextLine } from '../../layout/lay-out-pages';
import { getFoldedText, getLineSpan, getPrintedText, getWords, type Span } from '../../layout/span';
import { COUNTRIES } from '../../origin/countries';
import type { ParsedDocument } from '../../parse-pages';
import { PhraseIndex } from '../../text/phrase-index';
import { getMatchRange, rangesOverlap } from '../../text/words';
import type { Name } from './find-holder-names';

type PhraseKind = 'legal_form' | 'trade' | 'no_name';

const phraseIndex = new PhraseIndex<PhraseKind>([
  [
    'legal_form',
    `llc, ltd, limited, inc, plc, llp, corp, corporation, company, co, est, gmbh, pty, sdn, bhd, s b, b v
    pjsc, psc, wll, spc, fze, fzco, fzc, saog, saoc, bsc, ksc, kscp, qsc, qpsc, ذ م م, ش م ع`,
  ],
  [
    'trade',
    `authority, ministry, department, municipality, bank, insurance, takaful, school, university, college, academy
    hospital, clinic, pharmacy, telecom, trading, enterprise, enterprises, services, group, restaurant, cafe, hotel
    market, supermarket, hypermarket, mart, store, stores, shop, bakery, hardware, properties, centre, center
    شركة, مؤسسة, هيئة, وزارة, دائرة, بلدية, إدارة, بنك, مصرف, مدرسة, مدارس, جامعة, مستشفى, عيادة, صيدلية, مكتب, مجموعة
    مطعم, مقهى, فندق, متجر, أسواق, بقالة, جمعية, مركز
    شرکت, سازمان, اداره, وزارت, شهرداری, بانک, دانشگاه, دبیرستان, دبستان, بیمارستان, داروخانه, فروشگاه, رستوران`,
  ],
  [
    'no_name',
    'welcome, thank you, original, duplicate, copy, page, بسم الله الرحمن الرحيم, {بسمه|باسمه} تعالی, به نام خدا',
  ],
  ...DOCUMENT_TYPES.map((type) => ['no_name', type.titles ?? ''] as const),
  ...Object.values(COUNTRIES).map((country) => ['no_name', country.names.replace('sdn bhd', '')] as const),
]);

const LETTERHEAD_LINE_COUNT = 8;
const SCORES = { legal_form: 6, trade: 2.5, perLine: -1 };
const MIN_NAME_LETTER_COUNT = 2;

/** The parts of `Example Supply, Muscat - Electricity Bill` or `Example Ltd (123456-X)`. */
const SEGMENT = /(?:(?! [-–|] |[,،] | ?\([^)]*\d{4}| [a-z]{0,2}\d{5}).)+/g;
/** A line that cannot start a name: `& Sons`, `(M) Ltd` */
const CONTINUATION_START = /^[&(]|^[^(]*\)/;

function getPhraseKinds(span: Span) {
  const words = getWords(span);
  const phrases = phraseIndex.findPhrases({ folded: span.line.folded, words });
  const ownWords = words.filter((word) => !phrases.some((phrase) => rangesOverlap(phrase, word)));
  return { kinds: phrases.flatMap((phrase) => phrase.values), ownWords };
}

function findNameSpan(line: TextLine, { labels, dates }: ParsedDocument): Span | undefined {
  const [segment] = line.folded.matchAll(SEGMENT);
  if (!segment || dates.some((date) => date.line === line && !date.needsLabel)) return undefined;
  const span = { line, ...getMatchRange(segment) };
  const { kinds, ownWords } = getPhraseKinds(span);
  const isOrganization = kinds.includes('legal_form') || kinds.includes('trade');
  const freeWords = ownWords.filter((word) => !labels.get(line)?.some((label) => rangesOverlap(label, word)));
  const letterCount = freeWords.reduce((count, word) => count + word.end - word.start, 0);
  if (/[:@•<]|\d{4}|www\./.test(getFoldedText(span))) return undefined;
  if (isOrganization) return span;
  const hasOtherPurpose =
    labels.get(line)?.[0]?.start === 0 || (kinds.includes('no_name') && freeWords.length < 2);
  return letterCount >= MIN_NAME_LETTER_COUNT && !hasOtherPurpose ? span : undefined;
}

/** Returns whether `lower` is the rest of a name that starts in `upper`. */
function continuesName(upper: Span, lower: Span): boolean {
  if (findLineBelow(upper.line) !== lower.line || upper.line.isRightToLeft !== lower.line.isRightToLeft)
    return false;
  const { kinds, ownWords } = getPhraseKinds(lower);
  if (getFoldedText(upper).endsWith('&')) return true;
  if (getPhraseKinds(upper).kinds.includes('legal_form')) return false;
  return (
    kinds.includes('legal_form') && (ownWords.length === 0 || CONTINUATION_START.test(getFoldedText(lower)))
  );
}

/** Returns the names at the top of the first page that can be its issuer, best first. */
export function findLetterheadNames(document: ParsedDocument): (Name & { isOrganization: boolean })[] {
  const spans = document.lines
    .slice(0, LETTERHEAD_LINE_COUNT)
    .flatMap((line) => findNameSpan(line, document) ?? []);
  const groups: [Span, ...Span[]][] = [];
  for (const span of spans) {
    const group = groups.find((parts) => continuesName(parts.at(-1) ?? parts[0], span));
    if (group) group.push(span);
    else groups.push([span]);
  }
  return groups
    .map((parts, index) => {
      const kinds = parts.flatMap((part) => getPhraseKinds(part).kinds);
      const kindScore = Math.max(0, ...kinds.map((kind) => (kind === 'no_name' ? 0 : SCORES[kind])));
      return {
        text: parts.map(getPrintedText).join(' '),
        span: parts[0],
        isOrganization: kindScore > 0,
        score: kindScore + index * SCORES.perLine,
      };
    })
    .sort((first, second) => second.score - first.score);
}
