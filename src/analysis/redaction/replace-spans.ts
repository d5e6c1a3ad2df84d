import type { RecognizedLine, RecognizedPage } from '../../domain/recognized-line';
import { getPrintedRange, type Span } from '../layout/span';

/** Returns `pages` with the text of each of `spans`, which must not overlap, replaced. */
export function replaceSpans(
  pages: readonly RecognizedPage[],
  spans: readonly Span[],
  getReplacement: (printedText: string) => string,
): RecognizedPage[] {
  const texts = new Map<RecognizedLine, string>();
  // From the end of each line, so that a replacement does not move the remaining spans.
  for (const span of [...spans].sort((first, second) => second.start - first.start)) {
    const { source } = span.line;
    const { start, end } = getPrintedRange(span);
    const text = texts.get(source) ?? source.text;
    texts.set(source, text.slice(0, start) + getReplacement(text.slice(start, end)) + text.slice(end));
  }
  return pages.map((page) => ({
    lines: page.lines.map((line) => ({ ...line, text: texts.get(line) ?? line.text })),
  }));
}
