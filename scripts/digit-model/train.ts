/** Trains the digit model, writes it to the app's source, and tests it on font families that it has not seen. */
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import type { ConvolutionLayer } from '../../src/recognition/digits/convolution';
import { WEIGHT_STEP } from '../../src/recognition/digits/frame-classes';
import { findChromium } from '../find-chromium';
import { measureAccuracy } from './measure-accuracy';
import { dependencies as fontPackages } from './package.json';
import { createRandom, type Random } from './random';
import { type RenderedFace, renderFamily } from './render-fonts';
import { trainModel } from './train-model';

const SEED = 1;
const STEP_COUNT = 18_000;
const MODEL_PATH = path.join(__dirname, '../../src/recognition/digits/digit-model.json');

/** Never trained on. The test images use Vazirmatn. */
const HELD_OUT_FAMILIES = ['amiri', 'noto-naskh-arabic', 'noto-sans-arabic', 'vazirmatn'];
/** Sampled twice as often, because most official papers are set in a Naskh face. */
const NASKH_FAMILIES = ['katibeh', 'lateef', 'markazi-text', 'mirza', 'parastoo-font', 'scheherazade-new'];

async function renderFamilies(random: Random): Promise<RenderedFace[][]> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  const families: RenderedFace[][] = [];
  for (const packageName of Object.keys(fontPackages)) {
    families.push(await renderFamily(page, path.join(__dirname, 'node_modules', packageName), random));
  }
  await browser.close();
  return families;
}

function writeModel(layers: ConvolutionLayer[]): void {
  const quantize = (values: Float64Array) => Array.from(values, (value) => Math.round(value / WEIGHT_STEP));
  const storedLayers = layers.map(({ frameOffsets, weights, biases }) => ({
    frameOffsets,
    weights: quantize(weights),
    biases: quantize(biases),
  }));
  writeFileSync(MODEL_PATH, JSON.stringify(storedLayers));
}

async function trainAndTestModel(): Promise<void> {
  const random = createRandom(SEED);
  const families = await renderFamilies(random);
  const selectFamilies = (names: string[]) =>
    families.filter((faces) => faces.some(({ family }) => names.includes(family)));
  const heldOutFamilies = selectFamilies(HELD_OUT_FAMILIES);
  const trainingFamilies = families.filter((faces) => !heldOutFamilies.includes(faces));

  const layers = await trainModel(
    [...trainingFamilies, ...selectFamilies(NASKH_FAMILIES)],
    STEP_COUNT,
    random,
  );
  writeModel(layers);

  for (const faces of heldOutFamilies) {
    const percentage = 100 * measureAccuracy(layers, faces, random);
    console.log(`${faces[0]?.family}: ${percentage.toFixed(1)}% of the numbers read exactly`);
  }
}

void trainAndTestModel();
