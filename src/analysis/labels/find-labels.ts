import { isCurrencyWord } from '../amounts/currencies';
import type { TextLine } from '../layout/lay-out-pages';
import type { Span } from '../layout/span';
import { expandPhrases } from '../text/expand-phrases';
import { PhraseIndex } from '../text/phrase-index';
import { detectScript, type Script } from '../text/script';
import { rangesOverlap, type TextRange } from '../text/text-range';
import { splitWords, type Word } from '../text/words';
import { DATE_PREPOSITIONS } from './date-labels';
import { findNumberedLabels, hasNumberedFields } from './find-numbered-labels';
import { type LabelRole, LABELS_BY_VALUE_KIND, type ValueKind } from './label-roles';

interface LabelMeaning {
  role: LabelRole;
  kind: ValueKind;
}

export interface Label extends Span, LabelMeaning {
  script: Script;
  /** True when an unknown word may change the meaning, as "offer" does in "offer end date". */
  isQualified: boolean;
  /** True when the label only continues the one before it, as "VAT" does in "total with 5% VAT". */
  isSubordinate: boolean;
}

export type LabelsByLine = ReadonlyMap<TextLine, readonly Label[]>;

function listEntries(kind: string, phraseLists: Record<string, string>) {
  return Object.entries(phraseLists).map(([role, list]) => [{ role, kind } as LabelMeaning, list] as const);
}

const labelIndex = new PhraseIndex(
  Object.entries(LABELS_BY_VALUE_KIND).flatMap(([kind, phraseLists]) => listEntries(kind, phraseLists)),
  { allowsEdits: true },
);
const prepositionIndex = new PhraseIndex(listEntries('date', DATE_PREPOSITIONS));

const FILLER_WORDS = new Set(
  expandPhrases(`
    the, your, this, new, and, are, was, will, for, from, please, midnight, noon, hrs, hours, yyyy, gregorian, hijri
    {mon|tues|wednes|thurs|fri|satur|sun}day, mon, tue, wed, thu, fri, sat, sun, before, until, till
    يوم, الموافق, الساعة, ميلادي, هجري, بالميلادي, بالهجري, وقدره, الأحد, الاثنين, الثلاثاء, الأربعاء, الخميس, الجمعة, السبت
    ساعت, روز, مورخ, تاریخ, پایان, وقت, اداری, {یک|دو|سه|چهار|پنج|}شنبه`).flatMap((phrase) =>
    splitWords(phrase).map((word) => word.key),
  ),
);
const MIN_CONTENT_WORD_LENGTH = 3;

/** Returns whether `word` can change what a nearby label refers to. */
export function isContentWord(word: Word): boolean {
  return word.end - word.start >= MIN_CONTENT_WORD_LENGTH && !FILLER_WORDS.has(word.key);
}

/** Returns the words before `label` that are in its clause. */
function getClauseWords({ line, start, script }: Omit<Label, 'isQualified'>): Word[] {
  const words: Word[] = [];
  for (let index = line.words.findIndex((word) => word.start === start); index > 0; index--) {
    const word = line.words[index - 1];
    if (word?.script !== script || line.words[index]?.start !== word.end + 1) break;
    words.push(word);
  }
  return words;
}

/**
 * An English modifier precedes its noun, and an Arabic or Persian one follows it. "Dated" follows what it
 * dates.
 */
function hasUnknownModifier(label: Omit<Label, 'isQualified'>, labelRanges: readonly TextRange[]): boolean {
  const { line, end, script, role, kind } = label;
  const modifiers = [
    ...(script === 'latin' || role === 'date' ? getClauseWords(label) : []),
    ...(script === 'arabic'
      ? line.words.filter((word) => word.start === end + 1 && word.script === script)
      : []),
  ];
  // Outside a row of headings, an English label can modify the next: "CPR expiry".
  const ignoresLabels =
    kind !== 'date' || script === 'arabic' || !line.row.some((other) => /\d/.test(other.folded));
  return modifiers.some(
    (word) =>
      isContentWord(word) &&
      !isCurrencyWord(word) &&
      !(ignoresLabels && labelRanges.some((range) => rangesOverlap(range, word))),
  );
}

/** A colon, or a number other than a percentage. */
const LABEL_END = /:|\d(?![\d.]{0,5} ?[%٪])/;

/** Returns whether `label` only introduces the label at `nextStart`, as in "total arrears". */
function isGeneralAmountLabel(label: Label | undefined, nextStart: number): boolean {
  return (label?.role === 'total' || label?.role === 'amount') && label.end + 1 === nextStart;
}

function findLineLabels(line: TextLine, index: PhraseIndex<LabelMeaning>): Label[] {
  const matches = index.findPhrases(line);
  if (matches.length === 0) return [];
  const labels: Label[] = [];
  for (const { start, end, key, values } of matches) {
    const [meaning] = values;
    if (!meaning) continue;
    const script = detectScript(key);
    if (meaning.role === 'other_amount' && isGeneralAmountLabel(labels.at(-1), start)) labels.pop();
    const previous = labels.at(-1);
    const isSubordinate =
      (meaning.kind === 'amount' || meaning.role === 'date' || meaning.role === 'number') &&
      previous?.script === script &&
      previous.kind === meaning.kind &&
      !LABEL_END.test(line.folded.slice(previous.end, start));
    const label = { line, start, end, ...meaning, script, isSubordinate };
    labels.push({ ...label, isQualified: hasUnknownModifier(label, matches) });
  }
  return labels;
}

export function findLabels(lines: readonly TextLine[]): LabelsByLine {
  const isNumbered = hasNumberedFields(lines);
  return new Map(
    lines.map((line) => {
      const labels = findLineLabels(line, labelIndex);
      if (!isNumbered) return [line, labels];
      return [
        line,
        [...labels, ...findNumberedLabels(line)].sort((first, second) => first.start - second.start),
      ];
    }),
  );
}

/** Returns those of `labels` that satisfy `predicate`. */
export function filterLabels(labels: LabelsByLine, predicate: (label: Label) => boolean): Label[] {
  const matches: Label[] = [];
  for (const lineLabels of labels.values()) {
    if (lineLabels.length > 0) matches.push(...lineLabels.filter(predicate));
  }
  return matches;
}

export function hasLabel(labels: LabelsByLine, ...roles: readonly LabelRole[]): boolean {
  return filterLabels(labels, ({ role }) => roles.includes(role)).length > 0;
}

export function findDatePrepositions(lines: readonly TextLine[]): LabelsByLine {
  return new Map(lines.map((line) => [line, findLineLabels(line, prepositionIndex)]));
}
