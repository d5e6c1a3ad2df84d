import { isCurrencyWord } from '../amounts/currencies';
import { groupBy } from '../group-by';
import type { TextLine } from '../layout/lay-out-pages';
import { getWords, type Span } from '../layout/span';
import { rangesOverlap } from '../text/text-range';
import { filterLabels, isContentWord, type Label, type LabelsByLine } from './find-labels';
import { findPlacements, type Placement } from './find-placements';
import type { LabelRole, ValueKind } from './label-roles';

export interface LabelledValue<Value extends Span> extends Placement<Value> {
  label: Label;
  /** The number of unknown words between the label and the value. */
  gapWordCount: number;
}

const MAX_GAP_WORD_COUNT = 8;
const MAX_GAP_LENGTH = 120;
const COST_PER_GAP_WORD = 0.1;
const COST_PER_FOREIGN_LABEL = 1;
const SUBORDINATE_LABEL_COST = 2;

/** Adds the cost of the text between `label` and the value. Returns nothing when that text separates them. */
function assessGap<Value extends Span>(
  label: Label,
  placement: Placement<Value>,
  labels: LabelsByLine,
): LabelledValue<Value>[] {
  if (placement.gap.some(({ start, end }) => end - start > MAX_GAP_LENGTH)) return [];
  let gapWordCount = 0;
  let cost = placement.cost + (label.isSubordinate ? SUBORDINATE_LABEL_COST : 0);
  for (const span of placement.gap) {
    if (span.start === span.end) continue;
    const spanLabels = (labels.get(span.line) ?? []).filter((other) => rangesOverlap(other, span));
    const rivals = spanLabels.filter((other) => other.role !== label.role && !other.isSubordinate);
    if (rivals.some((rival) => rival.script === label.script)) return [];
    const unknownWords = getWords(span).filter(
      (word) =>
        word.script === label.script &&
        isContentWord(word) &&
        !isCurrencyWord(word) &&
        !spanLabels.some((other) => rangesOverlap(other, word)),
    );
    // Words in another line are a label that the tables lack.
    if (unknownWords.length > 0 && span.line !== label.line) return [];
    gapWordCount += unknownWords.length;
    cost += rivals.length * COST_PER_FOREIGN_LABEL + unknownWords.length * COST_PER_GAP_WORD;
  }
  return gapWordCount > MAX_GAP_WORD_COUNT ? [] : [{ ...placement, label, cost, gapWordCount }];
}

/** Returns whether one value can serve both labels, as on a bilingual row. */
function canShareValue(first: LabelledValue<Span>, second: LabelledValue<Span>): boolean {
  if (first.label.role === second.label.role) return true;
  return (
    first.label.script !== second.label.script &&
    (first.position === 'below') === (second.position === 'below')
  );
}

/**
 * Pairs the labels of `kind` with `values`, likeliest pair first, so that no label takes the value of a
 * nearer one. `getValueCost` ranks values that are unlikely in themselves. The result is in the order of
 * `values`.
 */
export function pairLabels<Value extends Span>(
  labels: LabelsByLine,
  kind: ValueKind,
  values: readonly Value[],
  getValueCost: (value: Value) => number = () => 0,
): LabelledValue<Value>[] {
  const valuesByLine = groupBy(values, (value) => value.line);
  const context = { labels, getValues: (line: TextLine) => valuesByLine.get(line) ?? [] };

  const candidates = filterLabels(labels, (label) => label.kind === kind).flatMap((label) =>
    findPlacements(label, context).flatMap((placement) => assessGap(label, placement, labels)),
  );
  for (const candidate of candidates) candidate.cost += getValueCost(candidate.value);
  candidates.sort((first, second) => first.cost - second.cost);

  const pairedLabels = new Set<Label>();
  const pairsByValue = new Map<Value, LabelledValue<Value>[]>(values.map((value) => [value, []]));
  for (const candidate of candidates) {
    const pairs = pairsByValue.get(candidate.value) ?? [];
    if (pairedLabels.has(candidate.label) || !pairs.every((pair) => canShareValue(pair, candidate))) continue;
    pairedLabels.add(candidate.label);
    pairs.push(candidate);
  }
  return [...pairsByValue.values()].flat();
}

/** Returns whether no unknown word qualifies the label of `pair` or separates it from the value. */
export function isDirectPair(pair: LabelledValue<Span>): boolean {
  return pair.gapWordCount === 0 && !pair.label.isQualified;
}

/** Returns those of `pairs` that have one of `roles`: direct pairs first, then in the order of `roles`. */
export function selectPairs<Pair extends LabelledValue<Span>>(
  pairs: readonly Pair[],
  roles: readonly LabelRole[],
): Pair[] {
  return roles
    .flatMap((role) => pairs.filter((pair) => pair.label.role === role))
    .sort((first, second) => Number(isDirectPair(second)) - Number(isDirectPair(first)));
}
