import {
  getHorizontalOverlap,
  getVerticalOffset,
  type HorizontalRange,
  isProse,
  type TextLine,
} from '../layout/lay-out-pages';
import { getHorizontalRange, getLineSpan, getWords, type Span } from '../layout/span';
import { DATE_PREPOSITIONS } from './date-labels';
import { isContentWord, type Label, type LabelsByLine } from './find-labels';

/** A position of a value relative to a label, which may or may not be its own. */
export interface Placement<Value extends Span> {
  value: Value;
  position: keyof typeof POSITION_COSTS;
  /** Lower for a likelier pair. */
  cost: number;
  /** The text between the label and the value. */
  gap: Span[];
}

interface PlacementContext<Value extends Span> {
  labels: LabelsByLine;
  getValues: (line: TextLine) => readonly Value[];
}

const POSITION_COSTS = {
  later_in_line: 0,
  earlier_in_line: 0.5,
  ahead_in_row: 1,
  below: 4,
  behind_in_row: 7,
};
const COST_PER_CHARACTER = 0.001;
const COST_PER_ROW_OFFSET = 2;
const COST_PER_LINE_BELOW = 0.5;

/** In page widths: the gap up to which two headings belong to one table cell. */
const MAX_CELL_GAP = 0.025;

function hasDigits(line: TextLine): boolean {
  return /\d/.test(line.folded);
}

function hasOwnScriptWords(span: Span, label: Label): boolean {
  return getWords(span).some((word) => word.script === label.script && isContentWord(word));
}

function findInLine<Value extends Span>(label: Label, values: readonly Value[]): Placement<Value>[] {
  const { line } = label;
  return values.flatMap((value) => {
    const isLater = value.start >= label.end;
    // An earlier value with words of its own belongs to those words.
    if (
      !isLater &&
      (value.end > label.start || hasOwnScriptWords(getLineSpan(line, 0, value.start), label))
    ) {
      return [];
    }
    const position = isLater ? 'later_in_line' : 'earlier_in_line';
    const gap = isLater
      ? getLineSpan(line, label.end, value.start)
      : getLineSpan(line, value.end, label.start);
    if (!isLater && hasOwnScriptWords(gap, label)) return [];
    return {
      value,
      position,
      cost: POSITION_COSTS[position] + (gap.end - gap.start) * COST_PER_CHARACTER,
      gap: [gap],
    };
  });
}

/** A label reads in the direction of its script, unless its bilingual row has labels at one end only. */
function readsRightward(label: Label, labels: LabelsByLine): boolean {
  const rowLabels = label.line.row.map((line) => labels.get(line) ?? []);
  const isBilingual = rowLabels.some((lineLabels) =>
    lineLabels.some((other) => other.script !== label.script),
  );
  const startsWithLabel = Boolean(rowLabels[0]?.length);
  const endsWithLabel = Boolean(rowLabels.at(-1)?.length);
  return isBilingual && startsWithLabel !== endsWithLabel ? startsWithLabel : label.script === 'latin';
}

/** Returns the part of the line of `span` that lies to its right or to its left. */
function getLineRemainder({ line, start, end }: Span, isRightSide: boolean): Span {
  return isRightSide === line.isRightToLeft ? getLineSpan(line, 0, start) : getLineSpan(line, end);
}

function findInRow<Value extends Span>(label: Label, context: PlacementContext<Value>): Placement<Value>[] {
  const { row } = label.line;
  if (row.length === 1) return [];
  const labelIndex = row.indexOf(label.line);
  return row.flatMap((line, index) => {
    const values = index === labelIndex ? [] : context.getValues(line);
    if (values.length === 0) return [];
    const isRightward = index > labelIndex;
    const position = isRightward === readsRightward(label, context.labels) ? 'ahead_in_row' : 'behind_in_row';
    if (position === 'behind_in_row' && hasDigits(label.line)) return [];
    const linesBetween = row
      .slice(Math.min(index, labelIndex) + 1, Math.max(index, labelIndex))
      .filter(
        (other) => getHorizontalOverlap(other, line) <= 0 && getHorizontalOverlap(other, label.line) <= 0,
      );
    const lineCost =
      POSITION_COSTS[position] + Math.abs(getVerticalOffset(label.line, line)) * COST_PER_ROW_OFFSET;
    return values.map((value) => ({
      value,
      position,
      cost: lineCost - getHorizontalOverlap(getHorizontalRange(label), getHorizontalRange(value)),
      gap: [
        getLineRemainder(label, isRightward),
        ...linesBetween.map((other) => getLineSpan(other)),
        getLineRemainder(value, !isRightward),
      ],
    }));
  });
}

/** Returns the extent of the table cell that `label` heads, including a translation printed next to it. */
function getCellRange({ line }: Label): HorizontalRange {
  const cellLines = line.row.filter(
    (other) => other === line || (!hasDigits(other) && getHorizontalOverlap(line, other) > -MAX_CELL_GAP),
  );
  return {
    left: Math.min(...cellLines.map((other) => other.left)) - MAX_CELL_GAP,
    right: Math.max(...cellLines.map((other) => other.right)) + MAX_CELL_GAP,
  };
}

/** Returns the lines that fill the cell under `label`, after any translation of the label. */
function findCellLines(label: Label, { labels, getValues }: PlacementContext<Span>): TextLine[] {
  const cellRange = getCellRange(label);
  const columnLines = label.line.linesBelow.filter((line) => getHorizontalOverlap(cellRange, line) > 0);
  const isTranslation = (line: TextLine) =>
    getValues(line).length === 0 &&
    !hasDigits(line) &&
    !hasOwnScriptWords(getLineSpan(line), label) &&
    !labels.get(line)?.some((other) => other.role !== label.role);
  const nearestLine = columnLines.find((line) => !isTranslation(line));
  return columnLines.filter((line) => nearestLine?.row.includes(line));
}

function findBelow<Value extends Span>(label: Label, context: PlacementContext<Value>): Placement<Value>[] {
  if (!label.line.linesBelow.some((line) => context.getValues(line).length > 0)) return [];
  // A sentence continues in the next line only from its last word.
  const lastLabelEnd = context.labels.get(label.line)?.at(-1)?.end;
  if (isProse(label.line) && hasOwnScriptWords(getLineSpan(label.line, lastLabelEnd), label)) return [];

  const labelRange = getHorizontalRange(label);
  return findCellLines(label, context).flatMap((line) => {
    const values = context.getValues(line);
    const hasOwnLabel = context.labels.get(line)?.some((other) => other.end <= (values[0]?.start ?? 0));
    const lineCost = POSITION_COSTS.below + getVerticalOffset(label.line, line) * COST_PER_LINE_BELOW;
    return (hasOwnLabel ? [] : values).map((value, index) => ({
      value,
      position: 'below' as const,
      cost: lineCost - getHorizontalOverlap(labelRange, getHorizontalRange(value)),
      // Under a later heading of a merged row, the words before the value belong to the earlier headings.
      gap:
        label === context.labels.get(label.line)?.[0]
          ? [getLineSpan(line, values[index - 1]?.end, value.start)]
          : [],
    }));
  });
}

/**
 * Returns every value that is in the line of `label`, beside it or under it. A preposition only looks
 * forward.
 */
export function findPlacements<Value extends Span>(
  label: Label,
  context: PlacementContext<Value>,
): Placement<Value>[] {
  const placements = [
    ...findInLine(label, context.getValues(label.line)),
    ...findInRow(label, context),
    ...findBelow(label, context),
  ];
  if (!(label.role in DATE_PREPOSITIONS)) return placements;
  return placements.filter(({ position }) => position !== 'earlier_in_line' && position !== 'behind_in_row');
}
