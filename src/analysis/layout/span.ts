import { foldText } from '../../domain/fold-text';
import type { BoundingBox } from '../../domain/recognized-line';
import { rangesOverlap, type TextRange } from '../text/text-range';
import type { Word } from '../text/words';
import type { HorizontalRange, TextLine } from './lay-out-pages';

/** A part of a line, by offsets into its folded text. */
export interface Span extends TextRange {
  line: TextLine;
}

export function getLineSpan(line: TextLine, start = 0, end = line.folded.length): Span {
  return { line, start, end };
}

export function getFoldedText({ line, start, end }: Span): string {
  return line.folded.slice(start, end);
}

export function getWords(span: Span): Word[] {
  return span.line.words.filter((word) => rangesOverlap(word, span));
}

/**
 * Returns the offsets of `span` in the recognized text. Marks that folding removed stay with their letter.
 */
export function getPrintedRange({ line, start, end }: Span): TextRange {
  const range = { start: 0, end: 0 };
  let foldedLength = 0;
  for (const character of line.source.text) {
    foldedLength += foldText(character).length;
    if (foldedLength > end) break;
    range.end += character.length;
    if (foldedLength <= start) range.start = range.end;
  }
  return range;
}

export function getPrintedText(span: Span): string {
  const { start, end } = getPrintedRange(span);
  return span.line.source.text.slice(start, end).trim();
}

/** Estimates where `span` is, taking all characters of its line to be equally wide. */
export function getHorizontalRange({ line, start, end }: Span): HorizontalRange {
  const characterWidth = (line.right - line.left) / Math.max(line.folded.length, 1);
  return line.isRightToLeft
    ? { left: line.right - end * characterWidth, right: line.right - start * characterWidth }
    : { left: line.left + start * characterWidth, right: line.left + end * characterWidth };
}

/** Characters added to each side of a span's box, to cover the error of `getHorizontalRange`. */
const BOX_MARGIN_LENGTH = 3;

export function getBoundingBox({ line, start, end }: Span): BoundingBox {
  const { left, right } = getHorizontalRange({
    line,
    start: Math.max(start - BOX_MARGIN_LENGTH, 0),
    end: Math.min(end + BOX_MARGIN_LENGTH, line.folded.length),
  });
  return { ...line.source.boundingBox, x: Math.max(left, line.left), width: right - left };
}

/** Returns those of `lines` that hold one of `spans`, or are beside or just above one. */
export function findLinesNear(lines: readonly TextLine[], spans: readonly Span[]): TextLine[] {
  const nearLines = new Set(spans.flatMap(({ line }) => [...line.row, ...line.linesAbove]));
  return lines.filter((line) => nearLines.has(line));
}

export function uniteBoxes(boxes: readonly BoundingBox[]): BoundingBox {
  const x = Math.min(...boxes.map((box) => box.x));
  const y = Math.min(...boxes.map((box) => box.y));
  const right = Math.max(...boxes.map((box) => box.x + box.width));
  const bottom = Math.max(...boxes.map((box) => box.y + box.height));
  return { x, y, width: right - x, height: bottom - y };
}
