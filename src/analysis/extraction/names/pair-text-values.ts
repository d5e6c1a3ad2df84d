import { filterLabels, type Label, type LabelsByLine } from '../../labels/find-labels';
import { type LabelledValue, pairLabels } from '../../labels/pair-labels';
import type { TextLine } from '../../layout/lay-out-pages';
import { getFoldedText, getLineSpan, getWords, type Span } from '../../layout/span';
import type { ParsedDocument } from '../../parse-pages';
import { rangesOverlap } from '../../text/text-range';

export type TextPair = LabelledValue<Span>;

const MIN_TEXT_LENGTH = 2;
/** Recognition may return this many letters for a mark at the start of a line. */
const MAX_LEADING_NOISE_LENGTH = 2;
/**
 * Makes a label prefer real text to the few letters that recognition returns for a speck or a misread
 * translation.
 */
const SHORT_TEXT = { maxLength: 3, cost: 2 };

/** Where values are under their labels, text beside a label is probably a label that the tables lack. */
const HEADING_ROW_COST = 5;

/** The unknown rest of a label: ` of applicant:`, `(s) / prénoms` */
const LABEL_REMAINDER = /^(?:(?: [^\s\d:]+){1,2} ?:|\)? ?\/[^\d:]*(?::|$))/;
/** Without its article, the Arabic for "name" is always followed by whose name it is. */
const ARABIC_NAME_OF = /^اسم \S+/;

/** Returns whether `label` introduces a value, unlike the same word inside a name or a sentence. */
function isCaption(label: Label): boolean {
  const { line, script } = label;
  const textAfter = getLineSpan(line, label.end);
  if (/^[ .]*:/.test(getFoldedText(textAfter))) return true;
  const wordBefore = getWords(getLineSpan(line, 0, label.start))
    .filter((word) => word.end > MAX_LEADING_NOISE_LENGTH)
    .at(-1);
  const startsPhrase =
    wordBefore?.script !== script || /[\d/|]/.test(line.folded.slice(wordBefore.end, label.start));
  if (label.kind === 'text') return startsPhrase;
  return (
    /^[ .#]*\d/.test(getFoldedText(textAfter)) || (startsPhrase && getWords(textAfter)[0]?.script !== script)
  );
}

/** Extends a text label over the unknown words that belong to it. */
function extendCaption(label: Label, nextLabel: Label | undefined): Label {
  const { line, start, end } = label;
  const remainder = LABEL_REMAINDER.exec(line.folded.slice(end, nextLabel?.start))?.[0] ?? '';
  const nameOf = ARABIC_NAME_OF.exec(line.folded.slice(start))?.[0] ?? '';
  const extendedEnd = Math.max(end + remainder.length, start + nameOf.length);
  // The word after an Arabic text label is its value, and no modifier, unless it is part of the label.
  const isQualified = label.script === 'latin' ? label.isQualified : extendedEnd > end;
  return { ...label, end: extendedEnd, isQualified };
}

function findCaptions(labels: readonly Label[]): Label[] {
  const isHeadingRow = labels[0]?.line.words.every((word) =>
    labels.some((label) => rangesOverlap(label, word)),
  );
  return labels.flatMap((label, index) => {
    if (!isHeadingRow && !isCaption(label)) return [];
    if (label.kind !== 'text') return label;
    const nextLabel = labels[index + 1];
    // In "supplier tax number", the first label only modifies the second.
    const isModifier =
      nextLabel?.kind === 'identifier' &&
      nextLabel.script === label.script &&
      nextLabel.start === label.end + 1;
    return isModifier ? { ...nextLabel, start: label.start } : extendCaption(label, nextLabel);
  });
}

/** Returns the runs of words in one script in `span`, with a closing bracket or full stop that ends a run. */
function splitByScript(span: Span): Span[] {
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
  const spans = starts.flatMap((start, index) =>
    splitByScript(getLineSpan(line, start, captions[index]?.start)),
  );
  // Text before a colon is a label that the tables lack.
  return spans.filter((span) => span.start > 0 || !line.folded.slice(0, span.end + 2).includes(':'));
}

/** Returns whether most labels of numbers have no number in their row. */
function hasValuesBelowLabels(captions: LabelsByLine): boolean {
  const numberLabels = filterLabels(captions, (label) => label.kind !== 'text');
  const headings = numberLabels.filter(({ line }) => !line.row.some((other) => /\d/.test(other.folded)));
  return headings.length > numberLabels.length / 2;
}

/** Pairs the labels of names and other text with the text that follows them. */
export function pairTextValues({ lines, labels }: ParsedDocument): TextPair[] {
  if (filterLabels(labels, ({ kind, role }) => kind === 'text' && role !== 'other_text').length === 0)
    return [];
  const captions: LabelsByLine = new Map(lines.map((line) => [line, findCaptions(labels.get(line) ?? [])]));
  const spans = lines.flatMap((line) => findTextSpans(line, captions.get(line) ?? []));
  const isStacked = hasValuesBelowLabels(captions);
  const isBesideCaption = (line: TextLine) =>
    !captions.get(line)?.length && line.row.some((other) => captions.get(other)?.length);
  const getSpanCost = ({ line, start, end }: Span) =>
    (end - start <= SHORT_TEXT.maxLength ? SHORT_TEXT.cost : 0) +
    (isStacked && isBesideCaption(line) ? HEADING_ROW_COST : 0);
  return pairLabels(captions, 'text', spans, getSpanCost).filter((pair) => pair.gapWordCount === 0);
}
