import type { RecognizedPage } from '../src/domain/recognized-line';

interface PageOptions {
  /** Lays out the cells of each row from right to left, aligned right. */
  isRightToLeft?: boolean;
  /** The rotation of the page as dy/dx. */
  slope?: number;
}

const MARGIN = 0.05;
const CHARACTER_WIDTH = 0.01;
const COLUMN_GAP = 0.04;
const TEXT_HEIGHT = 0.025;
const ROW_HEIGHT = 0.04;

/** Returns the page that `table` draws: one row a line, with `|` between cells of equal width. */
export function buildPage(
  table: string,
  { isRightToLeft = false, slope = 0 }: PageOptions = {},
): RecognizedPage {
  const lines = table
    .trim()
    .split('\n')
    .flatMap((row, rowIndex) => {
      const cells = row.split('|').map((cell) => cell.trim());
      const cellWidth = (1 - 2 * MARGIN) / cells.length;
      return cells.map((text, cellIndex) => {
        const width = Math.min(text.length * CHARACTER_WIDTH, cellWidth - COLUMN_GAP);
        const offset = MARGIN + cellIndex * cellWidth;
        const x = isRightToLeft ? 1 - offset - width : offset;
        const height = TEXT_HEIGHT + Math.abs(slope) * width;
        const y = MARGIN + rowIndex * ROW_HEIGHT + slope * (x + width / 2 - 0.5) - height / 2;
        return { text, confidence: 1, boundingBox: { x, y, width, height } };
      });
    });
  return { lines: lines.filter((line) => line.text !== '') };
}
