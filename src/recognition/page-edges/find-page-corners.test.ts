import sharp from 'sharp';

import { CORNER_NAMES } from '../../domain/capture/corners';
import { findPageCorners } from './find-page-corners';

const WIDTH = 900;
const HEIGHT = 1200;
const PRINT = Array.from(
  { length: 8 },
  (_, row) => `<rect x="300" y="${450 + row * 36}" width="280" height="5"/>`,
).join('');
const SHADOW = `
  <linearGradient id="shadow"><stop stop-opacity="0.35"/><stop offset="0.6" stop-opacity="0"/></linearGradient>
  <rect width="100%" height="100%" fill="url(#shadow)"/>`;

// prettier-ignore
const OUTLINES = {
  straight: [[150, 200], [750, 200], [750, 1000], [150, 1000]],
  rotated: [[290, 130], [840, 280], [610, 1080], [60, 930]],
  foreshortened: [[260, 250], [660, 240], [840, 1020], [70, 1040]],
  card: [[100, 380], [800, 370], [810, 820], [95, 830]],
};

const drawPage = (outline, fill = '#f2f0ea') =>
  `<polygon points="${outline.join(' ')}" fill="${fill}"/>${PRINT}`;

/** Renders `content` on a surface of `surfaceColor`, scaled down as the detector receives it. */
async function renderPhoto(surfaceColor, content) {
  const svg = `<svg width="${WIDTH}" height="${HEIGHT}"><rect width="100%" height="100%" fill="${surfaceColor}"/>${content}</svg>`;
  const pixels = await sharp(Buffer.from(svg)).resize(96, 128).removeAlpha().grayscale().raw().toBuffer();
  return { width: 96, height: 128, pixels: new Uint8Array(pixels) };
}

/** Returns the largest distance from a found corner to the true one, as a fraction of the image. */
function measureError(corners, outline) {
  return Math.max(
    ...CORNER_NAMES.map((name, index) =>
      Math.hypot(corners[name].x - outline[index][0] / WIDTH, corners[name].y - outline[index][1] / HEIGHT),
    ),
  );
}

it.each([
  { scene: 'a straight page', outline: OUTLINES.straight },
  { scene: 'a rotated page', outline: OUTLINES.rotated },
  { scene: 'a page seen at an angle', outline: OUTLINES.foreshortened },
  { scene: 'a page on a light table', outline: OUTLINES.rotated, surfaceColor: '#cfc8bb' },
  { scene: 'a dark card on a white table', outline: OUTLINES.card, surfaceColor: '#eee', pageColor: '#246' },
  { scene: 'a page half in shadow', outline: OUTLINES.straight, overlay: SHADOW },
  {
    scene: 'a page beside a cup',
    outline: OUTLINES.foreshortened,
    overlay: '<circle cx="100" cy="120" r="70" fill="white"/>',
  },
  {
    scene: 'a card with a magnetic stripe',
    outline: OUTLINES.card,
    overlay: '<rect x="95" y="440" width="715" height="80"/>',
  },
])('finds the corners of $scene', async ({ outline, surfaceColor = '#5b4a3c', pageColor, overlay = '' }) => {
  const corners = findPageCorners(await renderPhoto(surfaceColor, drawPage(outline, pageColor) + overlay));

  expect(corners).not.toBeNull();
  expect(measureError(corners, outline)).toBeLessThan(0.02);
});

it.each([
  [
    'a screenshot with a table',
    'white',
    `${PRINT}<rect x="90" y="300" width="720" height="600" fill="none" stroke="black" stroke-width="4"/>`,
  ],
  ['a round plate', '#5b4a3c', '<circle cx="450" cy="600" r="380" fill="white"/>'],
  ['a covered lens', 'black', ''],
])('finds no page in %s', async (_scene, surfaceColor, content) => {
  expect(findPageCorners(await renderPhoto(surfaceColor, content))).toBeNull();
});

it('finds no page in a single pixel', () => {
  expect(findPageCorners({ width: 1, height: 1, pixels: new Uint8Array(1) })).toBeNull();
});
