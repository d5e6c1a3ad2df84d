import type { GrayImage } from '../../services/recognition/gray-image';
import { detectScript } from '../digits/detect-script';
import { getWidth, type Span } from '../image/box';
import { cropColumns } from '../image/edit-image';
import type { Segment } from '../layout/draw-segment';
import { sortBy } from '../statistics';
import type { EnglishReading } from './read-english';
import { getMeanConfidence, isLegible, type Word } from './word';
import type { ReadWords } from './word-reader';

const MAX_CANDIDATE_COUNT = 12;
const MAX_CANDIDATE_CONFIDENCE = 0.8;
const MAX_SAMPLE_COUNT = 4;
/** In letter heights. */
const MIN_CANDIDATE_WIDTH = 2;

/** Spellings that only one of the languages has: the article and teh marbuta, and four Persian letters. */
const DISTINCTIVE_SPELLINGS = { ar: /^ال|ة/, fa: /[پچژگ]/ };
/** About half of all Arabic words are distinctive and few Persian ones are, so a page with neither is Persian. */
const PERSIAN_PRIOR = 0.1;

export interface PageLanguage {
  language: 'ar' | 'fa';
  /** Words of the page that the Persian model reads well, best first. */
  legibleWordImages: GrayImage[];
}

interface Sample {
  segment: Segment;
  span: Span;
}

function selectSamples(readings: EnglishReading[]): Sample[] {
  const candidates = readings
    .filter(({ words }) => getMeanConfidence(words) < MAX_CANDIDATE_CONFIDENCE)
    .flatMap(({ segment, doubtfulSpans }) => doubtfulSpans.map((span) => ({ segment, span })))
    .filter(({ segment, span }) => getWidth(span) >= MIN_CANDIDATE_WIDTH * segment.letterHeight);
  const widestFirst = sortBy(candidates, ({ segment, span }) => -getWidth(span) / segment.image.height);
  const samples: Sample[] = [];
  for (const candidate of widestFirst.slice(0, MAX_CANDIDATE_COUNT)) {
    if (samples.length === MAX_SAMPLE_COUNT) break;
    if (detectScript(candidate.segment.image, candidate.span) === 'arabic') samples.push(candidate);
  }
  return samples;
}

function getDistinctiveFraction(words: Word[], language: 'ar' | 'fa'): number {
  const legibleWords = words.filter(isLegible);
  const distinctiveWords = legibleWords.filter(({ text }) => DISTINCTIVE_SPELLINGS[language].test(text));
  return distinctiveWords.length / Math.max(legibleWords.length, 1);
}

/** Tries both models on a few spans that English did not explain. Returns null for a Latin-only page. */
export async function detectLanguage(
  readWords: ReadWords,
  readings: EnglishReading[],
): Promise<PageLanguage | null> {
  const samples = selectSamples(readings);
  const readSamples = async (language: 'ar' | 'fa') => {
    const wordLists = await Promise.all(
      samples.map(async ({ segment, span }) =>
        (await readWords(segment, span, language)).map((word) => ({ ...word, image: segment.image })),
      ),
    );
    return wordLists.flat();
  };
  const [arabicWords, persianWords] = await Promise.all([readSamples('ar'), readSamples('fa')]);
  if (![...arabicWords, ...persianWords].some(isLegible)) return null;
  return {
    language:
      getDistinctiveFraction(persianWords, 'fa') + PERSIAN_PRIOR > getDistinctiveFraction(arabicWords, 'ar')
        ? 'fa'
        : 'ar',
    legibleWordImages: sortBy(persianWords.filter(isLegible), (word) => -word.confidence).map((word) =>
      cropColumns(word.image, word),
    ),
  };
}
