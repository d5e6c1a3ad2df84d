import type { GrayImage } from '../../services/recognition/gray-image';
import type { Span } from '../image/box';
import { rotateHalfTurn } from '../image/edit-image';
import type { Segment } from '../layout/draw-segment';
import { sortBy } from '../statistics';
import { getFullSpan } from './spans';
import { countLegibleCharacters } from './word';
import type { ReadWords } from './word-reader';

const MAX_SAMPLE_COUNT = 10;
/** A few words. Much longer segments are slow to read, and are often barcodes or machine-readable zones. */
const IDEAL_GLYPH_COUNT = 20;
/** The lead in legible characters that decides the orientation. */
const DECISIVE_LEAD = 12;
const MIN_LEAD = 5;

async function measureLegibility(readWords: ReadWords, image: GrayImage, span: Span): Promise<number> {
  const englishCount = countLegibleCharacters(await readWords(image, span, 'en'));
  if (englishCount >= MIN_LEAD) return englishCount;
  return Math.max(englishCount, countLegibleCharacters(await readWords(image, span, 'ar')));
}

/** Reads a few of `segments` both ways up, until one way is clearly more legible. */
export async function isUpsideDown(readWords: ReadWords, segments: Segment[]): Promise<boolean> {
  const samples = sortBy(segments, ({ glyphs }) => Math.abs(glyphs.length - IDEAL_GLYPH_COUNT));
  let uprightLead = 0;
  for (const segment of samples.slice(0, MAX_SAMPLE_COUNT)) {
    const span = getFullSpan(segment);
    const uprightCount = await measureLegibility(readWords, segment.image, span);
    uprightLead += uprightCount;
    if (uprightCount < MIN_LEAD)
      uprightLead -= await measureLegibility(readWords, rotateHalfTurn(segment.image), span);
    if (Math.abs(uprightLead) >= DECISIVE_LEAD) break;
  }
  return uprightLead <= -MIN_LEAD;
}
