import { type GrayImage, WHITE } from '../../services/recognition/gray-image';
import { type Box, getCenterX, getHeight, getOverlapX, uniteBoxes } from '../image/box';
import { resizeImage } from '../image/resize-image';
import type { Segment } from '../layout/draw-segment';
import { encloseGlyphs, getFullSpan } from '../layout/spans';
import { findMaxBy, getQuantile, splitWhere } from '../statistics';
import { resolveLookalikes } from './resolve-lookalikes';
import type { Word } from './word';
import { PLAIN, type ReadWords, REALIGNED, STRETCHED } from './word-reader';

/** The lines of the TD1, TD2 and TD3 formats have 30, 36 and 44 characters. */
const MIN_CHARACTER_COUNT = 28;
const MAX_CHARACTER_COUNT = 46;
/** The characters are evenly spaced, within this fraction of their pitch. */
const MAX_PITCH_DEVIATION = 0.4;
const MIN_CAPITAL_HEIGHT = 0.8;
/** Check digits guard the values, and the engine's confidence in text without words means little. */
const COMPLETE_LINE_CONFIDENCE = 0.9;
const INCOMPLETE_LINE_CONFIDENCE = 0.4;

/** Recognizes `<` on a grid of 3 by 5 cells: ink at the tip and at both ends, and none opposite them. */
function isFiller(image: GrayImage, character: Box): boolean {
  const { pixels } = resizeImage(image, character, { width: 3, height: 5 });
  const getInk = (column: number, row: number) => WHITE - (pixels[row * 3 + column] ?? WHITE);
  const strokeInk = Math.min(getInk(2, 0), getInk(0, 2), getInk(2, 4));
  return strokeInk > 2 * Math.max(getInk(0, 0), getInk(2, 2), getInk(0, 4));
}

/** Joins the pieces of broken characters, and drops specks. */
function findCharacters({ glyphs, letterHeight }: Segment): Box[] {
  return splitWhere(glyphs, (previous, next) => getOverlapX(previous, next) <= 0)
    .map(uniteBoxes)
    .filter((character) => getHeight(character) > letterHeight / 2);
}

function isEvenlySpaced(characters: Box[]): boolean {
  const centers = characters.map(getCenterX);
  const distances = centers.slice(1).map((center, index) => center - (centers[index] ?? 0));
  const pitch = getQuantile(distances, 0.5);
  return distances.every((distance) => Math.abs(distance - pitch) <= MAX_PITCH_DEVIATION * pitch);
}

/** Reads the characters between two fillers up to three ways, and takes the majority at each position. */
async function readField(readWords: ReadWords, segment: Segment, characters: Box[]): Promise<string> {
  const texts: string[] = [];
  for (const presentation of [PLAIN, REALIGNED, STRETCHED]) {
    if (texts.length === 2 && texts[0] === texts[1]) break;
    const words = await readWords(segment, encloseGlyphs(characters), 'en', presentation);
    texts.push(words.map((word) => word.text.toUpperCase().replace(/[^A-Z\d]/g, '')).join(''));
  }
  const closestText = findMaxBy(texts, (text) => -Math.abs(text.length - characters.length)) ?? '';
  const alignedTexts = texts.filter((text) => text.length === closestText.length);
  return Array.from(closestText, (_, index) => {
    const votes = alignedTexts.map((text) => text.charAt(index));
    return findMaxBy(votes, (vote) => votes.filter((other) => other === vote).length);
  }).join('');
}

/**
 * Reads `segment` as a line of a machine-readable zone, or returns null when it is none. The engine turns
 * fillers into letters and miscounts them, so they are found by their shape.
 */
export async function readMrzLine(readWords: ReadWords, segment: Segment): Promise<Word | null> {
  const characters = findCharacters(segment);
  const hasMrzLength = characters.length >= MIN_CHARACTER_COUNT && characters.length <= MAX_CHARACTER_COUNT;
  if (!hasMrzLength || !isEvenlySpaced(characters)) return null;
  const fillers = new Set(characters.filter((character) => isFiller(segment.image, character)));
  const isCapital = (character: Box) => getHeight(character) >= MIN_CAPITAL_HEIGHT * segment.letterHeight;
  if (!characters.every((character) => isCapital(character) || fillers.has(character))) return null;

  let text = '';
  for (const field of splitWhere(
    characters,
    (previous, next) => fillers.has(previous) !== fillers.has(next),
  )) {
    const isPadding = field.some((character) => fillers.has(character));
    text += isPadding ? '<'.repeat(field.length) : await readField(readWords, segment, field);
  }
  const span = getFullSpan(segment);
  if (text.length !== characters.length) return { ...span, text, confidence: INCOMPLETE_LINE_CONFIDENCE };
  return {
    ...span,
    text: resolveLookalikes(text, characters.map(getHeight)),
    confidence: COMPLETE_LINE_CONFIDENCE,
  };
}
