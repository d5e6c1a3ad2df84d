import { ARABIC_WORD, BLANK, LATIN_WORD } from '../../src/recognition/digits/frame-classes';
import { generateNumber } from './generate-text';
import type { Random } from './random';
import {
  FONT_SIZE,
  type RenderedFace,
  type Sprite,
  SPRITE_BASELINE,
  SPRITE_HEIGHT,
  SPRITE_MARGIN,
} from './render-fonts';

/** Distortions pivot around the middle of a digit. */
const PIVOT_Y = SPRITE_BASELINE - 0.3 * FONT_SIZE;

/** Ink coverage from 0 to 1, row by row. */
export interface InkImage {
  width: number;
  height: number;
  values: Float32Array;
}

/** A character of a number, or a whole word labelled with its frame class. */
export interface LabelledSpan {
  label: string;
  left: number;
  right: number;
}

interface Style {
  scaleX: number;
  scaleY: number;
  slant: number;
  offsetY: number;
  /** The amplitude of the wave that bends the strokes, in pixels. */
  waveAmplitude: number;
}

interface PlacedSprite extends LabelledSpan {
  sprite: Sprite;
  style: Style;
}

function sampleCoverage({ width, coverage }: Sprite, x: number, y: number): number {
  if (x < 0 || y < 0 || x >= width - 1 || y >= SPRITE_HEIGHT - 1) return 0;
  const [column, row] = [Math.floor(x), Math.floor(y)];
  const index = row * width + column;
  const upper = (coverage[index] ?? 0) * (column + 1 - x) + (coverage[index + 1] ?? 0) * (x - column);
  const lower =
    (coverage[index + width] ?? 0) * (column + 1 - x) + (coverage[index + width + 1] ?? 0) * (x - column);
  return (upper * (row + 1 - y) + lower * (y - row)) / 255;
}

function createWave(random: Random, length: number, maxAmplitude: number): Float32Array {
  const amplitude = random.drawNumber(0, maxAmplitude);
  const frequency = random.drawNumber(0.08, 0.25);
  const phase = random.drawNumber(0, 2 * Math.PI);
  return new Float32Array(length).map((_, index) => amplitude * Math.sin(index * frequency + phase));
}

function drawSprite(image: InkImage, { sprite, style, left, right }: PlacedSprite, random: Random): void {
  const startX = Math.max(Math.floor(left - SPRITE_MARGIN / 2), 0);
  const endX = Math.min(Math.ceil(right + SPRITE_MARGIN / 2), image.width);
  const rowShiftsX = createWave(random, image.height, style.waveAmplitude);
  const rowShiftsY = createWave(random, image.height, style.waveAmplitude);
  const columnShiftsY = createWave(random, endX - startX, style.waveAmplitude);
  for (let y = 0; y < image.height; y++) {
    const centerX = (left + right) / 2 + style.slant * (PIVOT_Y - y) + (rowShiftsX[y] ?? 0);
    const sourceY = PIVOT_Y + (y - PIVOT_Y - style.offsetY) / style.scaleY + (rowShiftsY[y] ?? 0);
    for (let x = startX; x < endX; x++) {
      const sourceX = SPRITE_MARGIN + sprite.advance / 2 + (x - centerX) / style.scaleX;
      const coverage = sampleCoverage(sprite, sourceX, sourceY + (columnShiftsY[x - startX] ?? 0));
      const index = y * image.width + x;
      if (coverage > (image.values[index] ?? 0)) image.values[index] = coverage;
    }
  }
}

function varyStyle(style: Style, strength: number, random: Random): Style {
  const drawVariation = (range: number) => random.drawNumber(-range, range) * strength;
  const scale = 1 + drawVariation(0.1);
  return {
    scaleX: style.scaleX * scale * (1 + drawVariation(0.14)),
    scaleY: style.scaleY * scale,
    slant: style.slant + drawVariation(0.1),
    offsetY: style.offsetY + drawVariation(2),
    waveAmplitude: style.waveAmplitude,
  };
}

/** Places one to three random words and numbers from left to right. */
function layOutSprites(face: RenderedFace, otherFaces: RenderedFace[], random: Random): PlacedSprite[] {
  const baseStyle = { scaleX: 1, scaleY: 1, slant: 0, offsetY: 0, waveAmplitude: random.drawNumber(0, 1.8) };
  const lineStyle = varyStyle(baseStyle, 1, random);
  const digits = random.drawItem(face.digitSets);
  const placedSprites: PlacedSprite[] = [];
  let x = random.drawNumber(0.05, 0.4) * FONT_SIZE;

  function placeSprite(sprite: Sprite, label: string, style: Style, extraWidth = 0): void {
    const width = Math.max(sprite.advance * style.scaleX + extraWidth, 0.18 * FONT_SIZE);
    placedSprites.push({ sprite, label, style, left: x, right: x + width });
    x += width;
  }

  function placeNumber(): void {
    const numberStyle = varyStyle(lineStyle, 1, random);
    const tracking = random.drawNumber(-0.05, 0.08) * FONT_SIZE;
    const minDigitWidth = random.drawBoolean(0.25) ? random.drawNumber(0.4, 0.6) * FONT_SIZE : 0;
    // Separators and zero differ most between fonts, so they are mixed across faces and varied more.
    const separatorFace = random.drawBoolean(0.4) ? random.drawItem(otherFaces) : face;
    const zeroStyle = varyStyle(numberStyle, 1.5, random);
    const separatorStyle = varyStyle(numberStyle, 1.5, random);
    // Traditional faces raise the thousands separator, and some draw it as a turned comma.
    const raisedStyle = {
      ...separatorStyle,
      scaleY: separatorStyle.scaleY * random.drawNumber(1, 1.4),
      offsetY: -random.drawNumber(0.25, 0.5) * FONT_SIZE,
    };
    const commaStyle = random.drawBoolean(0.5) ? raisedStyle : separatorStyle;
    for (const character of generateNumber(random, digits)) {
      const isDigit = digits.includes(character);
      const sprite = (isDigit ? face : separatorFace).characters.find(({ text }) => text === character);
      if (!sprite) throw new RangeError(`No sprite was rendered for the character ${character}`);
      const digitStyle = digits.startsWith(character) ? zeroStyle : numberStyle;
      const markStyle = character === '،' ? commaStyle : separatorStyle;
      const style = varyStyle(isDigit ? digitStyle : markStyle, 0.5, random);
      const padding = isDigit ? Math.max(minDigitWidth - sprite.advance * style.scaleX, 0) : 0;
      placeSprite(sprite, character, style, tracking + (character === ' ' ? 0.2 * FONT_SIZE : padding));
    }
  }

  const tokenCount = random.drawInteger(1, 3);
  const numberIndex = random.drawBoolean(0.85) ? random.drawInteger(0, tokenCount - 1) : null;
  for (let index = 0; index < tokenCount; index++) {
    if (random.drawBoolean(index === numberIndex ? 0.05 : 0.3)) {
      placeSprite(random.drawItem(face.punctuation), BLANK, lineStyle);
    }
    if (index === numberIndex) placeNumber();
    else if (random.drawBoolean(numberIndex === null ? 0.5 : 0.15)) {
      placeSprite(random.drawItem(face.latinWords), LATIN_WORD, lineStyle);
    } else placeSprite(random.drawItem(face.arabicWords), ARABIC_WORD, lineStyle);
    x += random.drawNumber(0.1, 0.4) * FONT_SIZE;
  }
  if (random.drawBoolean(0.1)) placeSprite(random.drawItem(face.punctuation), BLANK, lineStyle);
  return placedSprites;
}

/** Draws a random line in `face`, with each glyph distorted so that the model sees more shapes than fonts. */
export function composeLine(
  face: RenderedFace,
  otherFaces: RenderedFace[],
  random: Random,
): { image: InkImage; spans: LabelledSpan[] } {
  const spans = layOutSprites(face, otherFaces, random);
  const width = Math.ceil(
    Math.max(...spans.map(({ right }) => right)) + random.drawNumber(0.05, 0.4) * FONT_SIZE,
  );
  const image = { width, height: SPRITE_HEIGHT, values: new Float32Array(width * SPRITE_HEIGHT) };
  for (const span of spans) drawSprite(image, span, random);
  return { image, spans };
}
