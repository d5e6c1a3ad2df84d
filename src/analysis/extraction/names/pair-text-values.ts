import type { Label, LabelsByLine } from '../../labels/find-labels';
import { type LabelledValue, pairLabels } from '../../labels/pair-labels';
import type { TextLine } from '../../layout/lay-out-pages';
import { getFoldedText, getLineSpan, getWords, type Span } from '../../layout/span';
import type { ParsedDocument } from '../../parse-pages';

export type TextPair = LabelledValue<Span>;

const MIN_TEXT_LENGTH = 2;

/** Returns whether `label` introduces a value, unlike the same word inside a name or a sentence. */
function isCaption(label: Label): boolean {
  const { line, script } = label;
  if (/^[ .]*:/.test(line.folded.slice(label.end))) return true;
  const hasOwnScript = (span: Span) => getWords(span).some((word) => word.script === script);
  const wordBefore = getWords(getLineSpan(line, 0, label.start)).at(-1);
  const startsPhrase =
    wordBefore?.script !== script || /[\d/|]/.test(line.folded.slice(wordBefore.end, label.start));
  const textAfter = getLineSpan(line, label.end);
  return (
    startsPhrase && (label.kind === 'text' || !hasOwnScript(textAfter) || /\d/.test(getFoldedText(textAfter)))
  );
}

/** Returns the runs of words in one script in `span`, with a closing bracket or full stop that ends a run. */
export function splitByScript(span: Span): Span[] {
  const { line } = span;
  const runs: Span[] = [];
  getWords(span).forEach((word, index, words) => {
    const run = runs.at(-1);
    const end = word.end + Number(/[.)]/.test(line.folded.charAt(word.end)));
    if (run && words[index - 1]?.script === word.script) run.end = end;
    else runs.push({ line, start: word.start, end });
  });
  return runs.filter((run) => run.end - run.start >= MIN_TEXT_LENGTH);
}

function findTextSpans(line: TextLine, captions: readonly Label[]): Span[] {
  if (line.folded.includes('<<')) return [];
  const starts = [0, ...captions.map((caption) => caption.end)];
  return (
    starts
      .flatMap((start, index) => splitByScript(getLineSpan(line, start, captions[index]?.start)))
      // Text before a colon is a label that the tables lack.
      .filter(
        (span) =>
          !/:/.test(line.folded.slice(span.start, span.end + 2)) ||
          captions.some((caption) => caption.start > span.end),
      )
  );
}

/** Pairs the labels of names and other text with the text that follows them. */
export function pairTextValues({ lines, labels }: ParsedDocument): TextPair[] {
  const captions: LabelsByLine = new Map(
    lines.map((line) => [line, (labels.get(line) ?? []).filter(isCaption)]),
  );
  const spans = lines.flatMap((line) => findTextSpans(line, captions.get(line) ?? []));
  return pairLabels(captions, 'text', spans).filter((pair) => pair.gapWordCount === 0);
}
