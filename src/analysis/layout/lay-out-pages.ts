import { foldText } from '../../domain/fold-text';
import type { RecognizedLine, RecognizedPage } from '../../domain/recognized-line';
import { splitWords, type Word } from '../text/words';
import { estimateSkew } from './estimate-skew';

export interface HorizontalRange {
  left: number;
  right: number;
}

/** A recognized line with its folded text, and its position after the page's rotation is undone. */
export interface TextLine extends HorizontalRange {
  source: RecognizedLine;
  pageIndex: number;
  folded: string;
  words: Word[];
  isRightToLeft: boolean;
  centreY: number;
  height: number;
  /** This line and those beside it, from left to right. */
  row: TextLine[];
  /** The nearby lines under this one in any column, nearest first. */
  linesBelow: TextLine[];
  linesAbove: TextLine[];
}

/** Distances between the centres of two lines, in text heights. */
const MAX_ROW_OFFSET = 0.7;
const MIN_STACKED_OFFSET = 0.4;
const MAX_BELOW_OFFSET = 4;

const MIN_PROSE_WORD_COUNT = 6;
/** `date of issue / date de délivrance` */
const TRANSLATION_SLASH = /\D\/\D/;

/** A line is compared with this many lines after it, which keeps the cost linear. */
const NEIGHBOUR_COUNT = 24;

/** Returns the distance from the centre of `first` down to that of `second`, in text heights. */
export function getVerticalOffset(first: TextLine, second: TextLine): number {
  if (first.pageIndex !== second.pageIndex) return MAX_BELOW_OFFSET;
  return (second.centreY - first.centreY) / ((first.height + second.height) / 2);
}

/** Returns the width that `first` and `second` share. A gap between them is negative. */
export function getHorizontalOverlap(first: HorizontalRange, second: HorizontalRange): number {
  return Math.min(first.right, second.right) - Math.max(first.left, second.left);
}

/** Returns whether `line` is long enough to be part of a sentence, and not a label or a table cell. */
export function isProse(line: TextLine): boolean {
  return line.words.length >= MIN_PROSE_WORD_COUNT && !TRANSLATION_SLASH.test(line.folded);
}

/** Returns the nearest line under `line` in the same column. */
export function findLineBelow(line: TextLine): TextLine | undefined {
  return line.linesBelow.find((lowerLine) => getHorizontalOverlap(line, lowerLine) > 0);
}

function createTextLine(source: RecognizedLine, pageIndex: number, slope: number): TextLine {
  const { x, y, width, height } = source.boundingBox;
  const folded = foldText(source.text);
  const words = splitWords(folded);
  return {
    source,
    pageIndex,
    folded,
    words,
    isRightToLeft: words[0] ? words[0].script === 'arabic' : /[٠-٩۰-۹]/.test(source.text),
    left: x,
    right: x + width,
    centreY: y + height / 2 - slope * (x + width / 2 - 0.5),
    height: Math.max(height - Math.abs(slope) * width, height / 3),
    row: [],
    linesBelow: [],
    linesAbove: [],
  };
}

function sharesColumn(first: TextLine, second: TextLine): boolean {
  return (
    getHorizontalOverlap(first, second) > Math.min(first.right - first.left, second.right - second.left) / 2
  );
}

function linkNeighbours(lines: readonly TextLine[]): void {
  lines.forEach((line, index) => {
    line.row.push(line);
    for (const other of lines.slice(index + 1, index + 1 + NEIGHBOUR_COUNT)) {
      const offset = getVerticalOffset(line, other);
      if (offset > MAX_BELOW_OFFSET) break;
      if (offset >= MAX_ROW_OFFSET || (offset >= MIN_STACKED_OFFSET && sharesColumn(line, other))) {
        line.linesBelow.push(other);
        other.linesAbove.push(line);
      } else {
        line.row.push(other);
        other.row.push(line);
      }
    }
    line.row.sort((first, second) => first.left + first.right - second.left - second.right);
  });
}

/** Lets a row of headings at the end of a page continue in the first row of the next. */
function linkPages(lines: readonly TextLine[], nextPageLines: readonly TextLine[]): void {
  const lastRow = lines.at(-1)?.row ?? [];
  const firstRow = nextPageLines[0]?.row ?? [];
  if (lastRow.some((line) => /\d/.test(line.folded))) return;
  for (const line of lastRow) line.linesBelow.push(...firstRow);
  for (const line of firstRow) line.linesAbove.push(...lastRow);
}

/** Returns the lines of all `pages` from top to bottom, each linked to its neighbours. */
export function layOutPages(pages: readonly RecognizedPage[]): TextLine[] {
  const linesByPage = pages.map((page, pageIndex) => {
    const slope = estimateSkew(page.lines.map((line) => line.boundingBox));
    const lines = page.lines
      .map((line) => createTextLine(line, pageIndex, slope))
      .sort((first, second) => first.centreY - second.centreY);
    linkNeighbours(lines);
    return lines;
  });
  linesByPage.forEach((lines, pageIndex) => linkPages(lines, linesByPage[pageIndex + 1] ?? []));
  return linesByPage.flat();
}
