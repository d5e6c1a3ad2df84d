import { DOCUMENT_TYPES } from '../../document-types/document-types';
import { getWords, type Span } from '../../layout/span';
import { COUNTRIES } from '../../origin/countries';
import { PhraseIndex } from '../../text/phrase-index';
import { rangesOverlap } from '../../text/text-range';
import type { Word } from '../../text/words';

/** `heading` is a document title or a greeting. */
type NamePhraseKind = 'legal_form' | 'trade' | 'address' | 'place' | 'heading';

const phraseIndex = new PhraseIndex<NamePhraseKind>([
  [
    'legal_form',
    `llc, ltd, limited, inc, plc, llp, corp, corporation, company, co, est, gmbh, pty, pte, sdn bhd, sdn, bhd, s b, b v
    pjsc, psc, wll, spc, fze, fzco, fzc, saog, saoc, bsc, ksc, kscp, qsc, qpsc
    شركة, مؤسسة, ذ م م, ش م ع, شرکت`,
  ],
  [
    'trade',
    `authority, ministry, department, municipality, police, embassy, bank, insurance, takaful, school, university, college
    academy, nursery, hospital, clinic, pharmacy, telecom, trading, {enterprise|enterprises}, services, group, holdings
    restaurant, cafe, hotel, {super|hyper|}market, mart, {store|stores}, shop, bakery, hardware, stationery, electronics
    properties, real estate, centre, center, marketing, industries, motors, supply, supplies
    هيئة, وزارة, دائرة, بلدية, أمانة, إدارة, شرطة, سفارة, بنك, مصرف, مدرسة, مدارس, جامعة, مستشفى, عيادة
    صيدلية, مكتب, مجموعة, مطعم, مقهى, فندق, متجر, أسواق, بقالة, جمعية, مركز, {سوبر|هايبر} ماركت, للتأمين
    سازمان, اداره, وزارت, شهرداری, بانک, دانشگاه, دبیرستان, دبستان, بیمارستان, داروخانه, فروشگاه, رستوران, سوپرمارکت`,
  ],
  ['address', 'street, road, avenue, floor, p o box, jalan, شارع, طريق, خیابان, بلوار, کوچه'],
  [
    'heading',
    `welcome, hello, hi, thank you, original, duplicate, copy, page, summary, your
    بسم الله الرحمن الرحيم, عزيزي, {بسمه|باسمه} تعالی, به نام خدا, گرامی`,
  ],
  ...DOCUMENT_TYPES.map((type) => ['heading', type.titles ?? ''] as const),
  ...Object.values(COUNTRIES).map((country) => ['place', country.names] as const),
]);

export interface NameVocabulary {
  kinds: NamePhraseKind[];
  /** The kind of the phrase that starts the text. */
  leadingKind: NamePhraseKind | undefined;
  /** The words that are in no known phrase. */
  ownWords: Word[];
}

/** Returns what the words of `span` say about the kind of name that it is. */
export function findNameVocabulary(span: Span): NameVocabulary {
  const words = getWords(span);
  const phrases = phraseIndex.findPhrases({ words });
  return {
    kinds: phrases.flatMap((phrase) => phrase.values.slice(0, 1)),
    leadingKind: phrases.find((phrase) => phrase.start === words[0]?.start)?.values[0],
    ownWords: words.filter((word) => !phrases.some((phrase) => rangesOverlap(phrase, word))),
  };
}

export function isOrganizationKind(kind: NamePhraseKind | undefined): boolean {
  return kind === 'legal_form' || kind === 'trade';
}
