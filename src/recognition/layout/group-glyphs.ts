import { type Box, getCenterX, getCenterY, getHeight, getOverlapX, uniteBoxes } from '../image/box';
import { getQuantile, sortBy, sumBy } from '../statistics';
import { chainLetters } from './chain-letters';
import type { Glyph, TextStyle } from './find-glyphs';

// A glyph below any of these fractions of the page's text style is a mark: it can join a line but not start one.
const MIN_LETTER_HEIGHT = 0.45;
const MIN_LETTER_CONTRAST = 0.35;
const MIN_LETTER_PAPER_LEVEL = 0.3;

// Lengths in letter heights of the line.
const MAX_CHAIN_GAP = 0.8;
/** A wider gap separates two columns. */
const MAX_WORD_GAP = 1.6;
const MAX_MARK_GAP = 0.9;
const MAX_MARK_DISTANCE = 0.65;
const MAX_WORD_DISTANCE = 0.8;
const MAX_DOT_DISTANCE = 1.05;
const MIN_MARK_SIZE = 0.12;

const MAX_HEIGHT_RATIO = 1.9;
/** A shape on a background this much darker lies beside the paper. */
const MIN_PAPER_LEVEL_RATIO = 0.7;
/** The number of letters on each side of a position that determine the line's centre there. */
const NEIGHBOR_COUNT = 4;

export interface GlyphGroup extends Box {
  glyphs: Glyph[];
  letterHeight: number;
}

interface Cluster extends GlyphGroup {
  /** The chained glyphs from left to right. Empty for a mark. */
  letters: Glyph[];
  /** The brightness of the darkest paper under the glyphs. */
  paperLevel: number;
}

export function isLetter(glyph: Glyph, style: TextStyle): boolean {
  return (
    getHeight(glyph) >= MIN_LETTER_HEIGHT * style.height &&
    glyph.contrast >= MIN_LETTER_CONTRAST * style.contrast &&
    glyph.paperLevel >= MIN_LETTER_PAPER_LEVEL * style.paperLevel
  );
}

function measureLetterHeight(glyphs: Glyph[]): number {
  return getQuantile(glyphs.map(getHeight), 0.8);
}

function createCluster(glyphs: Glyph[], letters: Glyph[]): Cluster {
  return {
    ...uniteBoxes(glyphs),
    glyphs: [...glyphs],
    letters,
    letterHeight: measureLetterHeight(glyphs),
    paperLevel: Math.min(...glyphs.map((glyph) => glyph.paperLevel)),
  };
}

/** Returns the members of `glyphs`, ordered from left to right, that are nearest to the middle of `box`. */
function listNeighbors(glyphs: Glyph[], box: Box): Glyph[] {
  const index = glyphs.filter((glyph) => glyph.left < getCenterX(box)).length;
  return glyphs.slice(Math.max(index - NEIGHBOR_COUNT, 0), index + NEIGHBOR_COUNT);
}

function getInkCenterY(glyphs: Glyph[]): number {
  return sumBy(glyphs, (glyph) => glyph.area * getCenterY(glyph)) / sumBy(glyphs, (glyph) => glyph.area);
}

/** Returns the vertical distance between the nearest parts of `line` and `cluster`, in letter heights. */
function measureCenterDistance(line: Cluster, cluster: Cluster): number {
  const distance =
    getInkCenterY(listNeighbors(line.letters, cluster)) - getInkCenterY(listNeighbors(cluster.glyphs, line));
  return Math.abs(distance) / Math.max(line.letterHeight, cluster.letterHeight);
}

/** Accepts further words, punctuation, and the small Arabic zero. */
function continuesLine(line: Cluster, cluster: Cluster, style: TextStyle): boolean {
  const isMark = cluster.letters.length === 0;
  if (-getOverlapX(line, cluster) > (isMark ? MAX_MARK_GAP : MAX_WORD_GAP) * line.letterHeight) return false;
  const heightRatio = cluster.letterHeight / line.letterHeight;
  const minHeightRatio = cluster.letters.length > 2 ? 1 / MAX_HEIGHT_RATIO : MIN_MARK_SIZE;
  return (
    cluster.glyphs.some((glyph) => glyph.paperLevel >= MIN_PAPER_LEVEL_RATIO * line.paperLevel) &&
    heightRatio >= minHeightRatio &&
    // Some Arabic words have no tall letter.
    cluster.letterHeight <= MAX_HEIGHT_RATIO * Math.max(line.letterHeight, style.height) &&
    measureCenterDistance(line, cluster) <= (isMark ? MAX_MARK_DISTANCE : MAX_WORD_DISTANCE)
  );
}

/** Accepts the dots above and below letters, and commas. */
function isDotOfLine(line: Cluster, cluster: Cluster): boolean {
  return (
    getOverlapX(line, cluster) > 0 &&
    cluster.letterHeight <= MAX_HEIGHT_RATIO * line.letterHeight &&
    measureCenterDistance(line, cluster) <= MAX_DOT_DISTANCE
  );
}

/** Moves the glyphs of each nearby member of `unassigned` that `belongsToLine` accepts into `line`. */
function absorbClusters(
  line: Cluster,
  clustersByRow: Cluster[][],
  unassigned: Set<Cluster>,
  belongsToLine: (line: Cluster, cluster: Cluster) => boolean,
): void {
  const letterCount = line.letters.length;
  const candidates = clustersByRow
    .slice(Math.max(line.top - line.letterHeight / 2, 0), line.bottom + line.letterHeight / 2)
    .flat()
    .filter((cluster) => unassigned.has(cluster));
  for (const cluster of sortBy(candidates, (candidate) => -getOverlapX(line, candidate))) {
    if (!belongsToLine(line, cluster)) continue;
    unassigned.delete(cluster);
    line.glyphs.push(...cluster.glyphs);
    if (cluster.letters.length > 0) {
      line.letters = sortBy([...line.letters, ...cluster.letters], ({ left }) => left);
      line.letterHeight = measureLetterHeight(line.letters);
    }
    Object.assign(line, uniteBoxes([line, cluster]));
  }
  // A line that has grown may accept a cluster that it rejected before.
  if (line.letters.length > letterCount) absorbClusters(line, clustersByRow, unassigned, belongsToLine);
}

/** Groups `glyphs` into horizontal text lines. A column gap ends a line, and stray marks are dropped. */
export function groupGlyphs(glyphs: Glyph[], style: TextStyle): GlyphGroup[] {
  const letters = glyphs.filter((glyph) => isLetter(glyph, style));
  const chains = chainLetters(letters, MAX_CHAIN_GAP).map((chain) => createCluster(chain, chain));
  const marks = glyphs.filter((glyph) => !isLetter(glyph, style)).map((mark) => createCluster([mark], []));

  const unassigned = new Set([...chains, ...marks]);
  const clustersByRow: Cluster[][] = [];
  for (const cluster of unassigned) (clustersByRow[Math.floor(getCenterY(cluster))] ??= []).push(cluster);

  const lines: Cluster[] = [];
  for (const chain of sortBy(chains, (cluster) => -cluster.letters.length)) {
    if (!unassigned.delete(chain)) continue;
    absorbClusters(chain, clustersByRow, unassigned, (line, cluster) => continuesLine(line, cluster, style));
    lines.push(chain);
  }
  // A large dot or comma has become a line of its own.
  const dots = lines.filter((line) => line.letters.length === 1);
  const textLines = lines.filter((line) => line.letters.length > 1);
  for (const dot of dots) unassigned.add(dot);
  for (const line of textLines) absorbClusters(line, clustersByRow, unassigned, isDotOfLine);
  return [...textLines, ...dots.filter((dot) => unassigned.has(dot))];
}
