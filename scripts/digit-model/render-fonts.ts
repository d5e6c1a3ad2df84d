import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { generateArabicWord, generateLatinWord, PUNCTUATION } from './generate-text';
import type { Random } from './random';

export const FONT_SIZE = 40;
export const SPRITE_HEIGHT = 2 * FONT_SIZE;
export const SPRITE_BASELINE = 1.25 * FONT_SIZE;
export const SPRITE_MARGIN = FONT_SIZE / 4;

const DIGIT_SETS = ['٠١٢٣٤٥٦٧٨٩', '۰۱۲۳۴۵۶۷۸۹'];
const SEPARATORS = ' /-:.,،٫٬';
const WORD_COUNT = 120;
/** Light, regular, medium and bold faces, as Fontsource and the Persian font packages name them. */
const FACE_FILE_PATTERN = /(-arabic-[3457]00-normal|^dist.[A-Za-z]+(-Light|-Bold)?)\.woff2$/;

/** Rendered text. Its origin is at (`SPRITE_MARGIN`, `SPRITE_BASELINE`). */
export interface Sprite {
  text: string;
  advance: number;
  width: number;
  /** From 0 (no ink) to 255, row by row. */
  coverage: Buffer;
}

export interface RenderedFace {
  family: string;
  /** The members of `DIGIT_SETS` that the face has. */
  digitSets: string[];
  characters: Sprite[];
  punctuation: Sprite[];
  arabicWords: Sprite[];
  latinWords: Sprite[];
}

/** Renders `texts` with the fonts in `filePaths`, and with a system font where they lack a glyph. */
async function renderSprites(page: Page, filePaths: string[], texts: string[]): Promise<Sprite[]> {
  const fontFiles = filePaths.map((filePath) => readFileSync(filePath, 'base64'));
  const layout = {
    fontSize: FONT_SIZE,
    height: SPRITE_HEIGHT,
    baseline: SPRITE_BASELINE,
    margin: SPRITE_MARGIN,
  };
  const sprites = await page.evaluate(
    async (input) => {
      document.fonts.clear();
      for (const [index, fontFile] of input.fontFiles.entries()) {
        document.fonts.add(
          await new FontFace(`face${index}`, `url(data:font/woff2;base64,${fontFile})`).load(),
        );
      }
      const { fontSize, height, baseline, margin } = input.layout;
      const context = new OffscreenCanvas(10 * fontSize, height).getContext('2d', {
        willReadFrequently: true,
      });
      if (!context) throw new Error('The canvas has no 2d context');
      context.font = `${fontSize}px face0, face1`;
      return input.texts.map((text) => {
        context.clearRect(0, 0, context.canvas.width, height);
        context.fillText(text, margin, baseline);
        const advance = context.measureText(text).width;
        const width = Math.ceil(advance) + 2 * margin;
        const alphas = context.getImageData(0, 0, width, height).data.filter((_, index) => index % 4 === 3);
        return { text, advance, width, coverage: btoa(String.fromCharCode(...alphas)) };
      });
    },
    { fontFiles, texts, layout },
  );
  return sprites.map((sprite) => ({ ...sprite, coverage: Buffer.from(sprite.coverage, 'base64') }));
}

async function listDigitSets(page: Page, filePath: string): Promise<string[]> {
  const ownSprites = await renderSprites(page, [filePath], DIGIT_SETS);
  const systemSprites = await renderSprites(page, [], DIGIT_SETS);
  return DIGIT_SETS.filter((_, index) => ownSprites[index]?.advance !== systemSprites[index]?.advance);
}

/** Renders the digits and some random words of each face in the npm package at `packageDirectory`. */
export async function renderFamily(
  page: Page,
  packageDirectory: string,
  random: Random,
): Promise<RenderedFace[]> {
  const fileNames = readdirSync(packageDirectory, { recursive: true, encoding: 'utf8' }).sort();
  const faces: RenderedFace[] = [];
  for (const fileName of fileNames.filter((name) => FACE_FILE_PATTERN.test(name))) {
    const arabicPath = path.join(packageDirectory, fileName);
    const latinPath = arabicPath.replace(/-arabic-(?=\d)/, '-latin-');
    const renderTexts = (texts: string[]) => renderSprites(page, [arabicPath, latinPath], texts);
    faces.push({
      family: path.basename(packageDirectory),
      digitSets: await listDigitSets(page, arabicPath),
      characters: await renderTexts([...DIGIT_SETS.join(''), ...SEPARATORS]),
      punctuation: await renderTexts(PUNCTUATION),
      arabicWords: await renderTexts(Array.from({ length: WORD_COUNT }, () => generateArabicWord(random))),
      latinWords: await renderTexts(Array.from({ length: WORD_COUNT / 2 }, () => generateLatinWord(random))),
    });
  }
  return faces.filter((face) => face.digitSets.length > 0);
}
