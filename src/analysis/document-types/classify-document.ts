import type { Category } from '../../domain/document';
import type { TextLine } from '../layout/lay-out-pages';
import type { ParsedDocument } from '../parse-pages';
import { PhraseIndex } from '../text/phrase-index';
import { rangesOverlap, type TextRange } from '../text/text-range';
import type { DocumentType } from './document-type';
import { DOCUMENT_TYPES, getDocumentType } from './document-types';
import { LETTER } from './letter-type';
import { scoreStructure } from './score-structure';

function createIndex(property: 'titles' | 'cues' | 'topics'): PhraseIndex<DocumentType> {
  return new PhraseIndex(
    DOCUMENT_TYPES.map((type) => [type, type[property] ?? '']),
    { allowsEdits: property === 'titles' },
  );
}

const titleIndex = createIndex('titles');
const cueIndex = createIndex('cues');
const topicIndex = createIndex('topics');

const SCORES = {
  heading: 4,
  /** Added to a heading of several words, which is more specific than one word. */
  longHeading: 1,
  /** Added to a heading among the first lines. */
  topHeading: 1,
  titleInText: 1,
  cue: 1.5,
  country: 1,
};
const MIN_CATEGORY_SCORE = 3;
/** Other documents print a passport number too, with a label in up to two languages. */
const CITED_PASSPORT_SCORE = 2 * SCORES.cue;
const MAX_COUNTED_CUES = 7;
const TOP_LINE_COUNT = 8;
const MAX_EXTRA_HEADING_WORDS = 3;
/** Shops print "tax invoice" on receipts too, and "passport renewal" may be the subject of a letter. */
const WEAK_HEADING_FACTOR = 0.5;
const RENEWABLE_CATEGORIES: readonly Category[] = [
  'passport',
  'id_card',
  'driving_licence',
  'insurance',
  'contract',
];

type Scores = Map<DocumentType, number>;

function scoreTitle(title: TextRange, line: TextLine, lineIndex: number, document: ParsedDocument): number {
  const labels = document.labels.get(line) ?? [];
  const isPartOfLabel = labels.some(
    (label) => rangesOverlap(label, title) && (label.start < title.start || label.end > title.end),
  );
  // "Passport valid until" and "expiry of passport" are labels too.
  const qualifiesExpiry = labels.some(
    ({ role, start, end }) =>
      role === 'expiry' && (start === title.end + 1 || line.folded.slice(end, title.start) === ' of '),
  );
  if (isPartOfLabel || qualifiesExpiry) return 0;
  const titleWords = line.words.filter((word) => rangesOverlap(word, title));
  // The issuer's name may precede a heading: Example Supply - Monthly Bill
  const headingStart = line.folded.lastIndexOf(' - ', title.start);
  const wordCount = line.words.filter(
    (word) => word.script === titleWords[0]?.script && word.start > headingStart,
  ).length;
  if (wordCount - titleWords.length > Math.min(titleWords.length + 1, MAX_EXTRA_HEADING_WORDS)) {
    return SCORES.titleInText;
  }
  return (
    SCORES.heading +
    (titleWords.length > 1 ? SCORES.longHeading : 0) +
    (lineIndex < TOP_LINE_COUNT ? SCORES.topHeading : 0)
  );
}

/** Returns the score of the best title of each type. */
function scoreTitles(document: ParsedDocument): Scores {
  const scores: Scores = new Map();
  document.lines.forEach((line, lineIndex) => {
    const followsSalutation = (scores.get(LETTER) ?? 0) > SCORES.heading;
    const isSubject = followsSalutation || document.labels.get(line)?.[0]?.role === 'subject';
    for (const match of titleIndex.findPhrases(line)) {
      const score = scoreTitle(match, line, lineIndex, document);
      for (const type of match.values) {
        const isWeak =
          type.subtype === 'invoice' || (isSubject && RENEWABLE_CATEGORIES.includes(type.category));
        const factor = isWeak ? WEAK_HEADING_FACTOR : 1;
        scores.set(type, Math.max(scores.get(type) ?? 0, score * factor));
      }
    }
  });
  return scores;
}

/** Scores each type by how many different phrases of `index` occur. */
function scorePhrases(index: PhraseIndex<DocumentType>, lines: readonly TextLine[]): Scores {
  const typesByKey = new Map(
    lines.flatMap((line) => index.findPhrases(line)).map(({ key, values }) => [key, values]),
  );
  const scores: Scores = new Map();
  for (const type of [...typesByKey.values()].flat()) {
    scores.set(type, Math.min((scores.get(type) ?? 0) + SCORES.cue, MAX_COUNTED_CUES * SCORES.cue));
  }
  return scores;
}

function findBestType(
  types: readonly DocumentType[],
  getScore: (type: DocumentType) => number,
  minScore: number,
) {
  return types
    .map((type) => ({ type, score: getScore(type) }))
    .filter(({ score }) => score >= minScore)
    .sort((first, second) => second.score - first.score)[0]?.type;
}

/** A subtype's evidence adds to that of its general type, except that only the better title counts. */
function chooseCategory(document: ParsedDocument, titles: Scores, cues: Scores): Category {
  const structure = scoreStructure(document);
  const getScore = (type: DocumentType) => {
    const generalType = getDocumentType(type.category);
    const titleScore = Math.max(titles.get(type) ?? 0, titles.get(generalType) ?? 0);
    const cueScore = (cues.get(generalType) ?? 0) + (type === generalType ? 0 : (cues.get(type) ?? 0));
    const isOnlyCited = titleScore === 0 && cueScore <= CITED_PASSPORT_SCORE && !document.mrz;
    if (type.category === 'passport' && isOnlyCited) return 0;
    return titleScore + cueScore + (structure[type.category] ?? 0);
  };
  return findBestType(DOCUMENT_TYPES, getScore, MIN_CATEGORY_SCORE)?.category ?? 'other';
}

function chooseSubtype(
  category: Category,
  { lines, origin }: ParsedDocument,
  titles: Scores,
  cues: Scores,
): DocumentType {
  const subtypes = DOCUMENT_TYPES.filter(
    (type) =>
      type.category === category &&
      type.subtype !== null &&
      (!type.country || type.country === origin.country),
  );
  const topicLines = subtypes.some((type) => type.topics) ? lines : [];
  const topics = scorePhrases(topicIndex, topicLines);
  const topTopics = scorePhrases(topicIndex, topicLines.slice(0, TOP_LINE_COUNT));
  const getScore = (type: DocumentType) =>
    [titles, cues, topics, topTopics].reduce(
      (sum, scores) => sum + (scores.get(type) ?? 0),
      type.country ? SCORES.country : 0,
    );
  // The subtypes of `other` have nothing in common, so each needs as much evidence as a category.
  const minScore = category === 'other' ? MIN_CATEGORY_SCORE : SCORES.country;
  return findBestType(subtypes, getScore, minScore) ?? getDocumentType(category);
}

/**
 * Returns the type of `document`. A valid MRZ decides the category; otherwise `chosenCategory` does, if
 * given.
 */
export function classifyDocument(document: ParsedDocument, chosenCategory?: Category): DocumentType {
  const mrzKind = document.mrz?.documentNumber?.isValid ? document.mrz.documentKind : undefined;
  if (mrzKind === 'visa') return getDocumentType('id_card', 'residence_visa');
  const titles = scoreTitles(document);
  const cues = scorePhrases(cueIndex, document.lines);
  return chooseSubtype(
    mrzKind ?? chosenCategory ?? chooseCategory(document, titles, cues),
    document,
    titles,
    cues,
  );
}
