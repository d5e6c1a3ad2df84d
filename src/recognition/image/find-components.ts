import type { Box } from './box';
import type { InkRun } from './find-ink-runs';

/** Connected ink: a letter, a dot, a joined part of an Arabic word, or a table's rules. */
export interface Component extends Box {
  runs: InkRun[];
  /** The number of ink pixels. */
  area: number;
}

function findRoot(parentIndexes: Int32Array, startIndex: number): number {
  let index = startIndex;
  while (parentIndexes[index] !== index) index = parentIndexes[index] ?? index;
  parentIndexes[startIndex] = index;
  return index;
}

/** Returns a union-find forest in which touching runs share a root. */
function connectRuns(runs: InkRun[]): Int32Array {
  const parentIndexes = new Int32Array(runs.length);
  let firstCandidateIndex = 0;
  runs.forEach((run, runIndex) => {
    parentIndexes[runIndex] = runIndex;
    for (let index = firstCandidateIndex; index < runIndex; index++) {
      const above = runs[index];
      if (!above || above.y === run.y) break;
      if (above.y < run.y - 1 || above.right < run.left) firstCandidateIndex = index + 1;
      else if (above.left > run.right) break;
      else parentIndexes[findRoot(parentIndexes, runIndex)] = findRoot(parentIndexes, index);
    }
  });
  return parentIndexes;
}

/** Groups `runs`, ordered by row and then from left to right, into 8-connected components. */
export function findComponents(runs: InkRun[]): Component[] {
  const parentIndexes = connectRuns(runs);
  const componentsByRoot = new Map<number, Component>();
  runs.forEach((run, runIndex) => {
    const { y, left, right } = run;
    const rootIndex = findRoot(parentIndexes, runIndex);
    const component = componentsByRoot.get(rootIndex);
    if (!component) {
      componentsByRoot.set(rootIndex, {
        left,
        right,
        top: y,
        bottom: y + 1,
        runs: [run],
        area: right - left,
      });
      return;
    }
    if (left < component.left) component.left = left;
    if (right > component.right) component.right = right;
    component.bottom = y + 1;
    component.area += right - left;
    component.runs.push(run);
  });
  return [...componentsByRoot.values()];
}
