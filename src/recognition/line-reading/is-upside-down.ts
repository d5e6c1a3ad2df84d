import type { Language } from '../../domain/language';
import { rotateHalfTurn } from '../image/edit-image';
import type { Segment } from '../layout/draw-segment';
import { getFullSpan } from '../layout/spans';
import { sortBy } from '../statistics';
import { getMeanConfidence, isLegible } from './word';
import type { ReadWords } from './word-reader';

const MAX_SAMPLE_COUNT = 10;
/** A few words. Much longer segments are slow to read, and are often barcodes or machine-readable zones. */
const IDEAL_GLYPH_COUNT = 16;
/** Below this confidence both ways up, a segment is probably not English. */
const MIN_ENGLISH_CONFIDENCE = 0.75;
// Sums of the samples' differences in confidence.
const DECISIVE_LEAD = 0.8;
const MIN_LEAD = 0.25;

async function readBothWays(readWords: ReadWords, segment: Segment, language: Language) {
  const span = getFullSpan(segment);
  const [uprightWords, turnedWords] = await Promise.all([
    readWords(segment, span, language),
    readWords({ ...segment, image: rotateHalfTurn(segment.image) }, span, language),
  ]);
  const [upright, turned] = [getMeanConfidence(uprightWords), getMeanConfidence(turnedWords)];
  const hasLegibleWord = [...uprightWords, ...turnedWords].some(isLegible);
  return { confidence: Math.max(upright, turned), uprightLead: hasLegibleWord ? upright - turned : 0 };
}

async function measureUprightLead(readWords: ReadWords, segment: Segment): Promise<number> {
  const english = await readBothWays(readWords, segment, 'en');
  if (english.confidence >= MIN_ENGLISH_CONFIDENCE) return english.uprightLead;
  const arabic = await readBothWays(readWords, segment, 'ar');
  return (arabic.confidence > english.confidence ? arabic : english).uprightLead;
}

/**
 * Reads a few of `segments` both ways up, until one way is clearly more legible. Reading one way is not enough:
 * the engine is fairly confident about upside-down capitals.
 */
export async function isUpsideDown(readWords: ReadWords, segments: Segment[]): Promise<boolean> {
  const samples = sortBy(segments, ({ glyphs }) => Math.abs(glyphs.length - IDEAL_GLYPH_COUNT));
  let uprightLead = 0;
  for (const segment of samples.slice(0, MAX_SAMPLE_COUNT)) {
    uprightLead += await measureUprightLead(readWords, segment);
    if (Math.abs(uprightLead) >= DECISIVE_LEAD) break;
  }
  return uprightLead <= -MIN_LEAD;
}
