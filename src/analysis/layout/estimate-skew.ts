import type { BoundingBox } from '../../domain/recognized-line';

const SLOPE_STEP = 0.005;
/** The number of steps to each side of the horizontal. */
const STEP_COUNT = 30;
/** A box is compared with this many boxes after it, which keeps the cost linear. */
const NEIGHBOUR_COUNT = 6;
/** In text heights: how far apart the centres of two boxes of one row can be. */
const ALIGNMENT_TOLERANCE = 0.3;
/**
 * The share of its votes that the steepest slope loses, because a steep slope can also align each row with
 * the next.
 */
const STEEPNESS_PENALTY = 0.5;
const MIN_VOTE_COUNT = 1.5;

/**
 * Gives one vote to the slope between the centres of two boxes, and less to the slopes that nearly align
 * them.
 */
function addVotes(votes: Float64Array, first: BoundingBox, second: BoundingBox, maxStep: number): void {
  const distance = second.x + second.width / 2 - first.x - first.width / 2;
  if (Math.abs(distance) <= (first.width + second.width) / 2) return;
  const exactStep = (second.y + second.height / 2 - first.y - first.height / 2) / distance / SLOPE_STEP;
  const tolerance =
    (ALIGNMENT_TOLERANCE * Math.min(first.height, second.height)) / Math.abs(distance) / SLOPE_STEP;
  const lastStep = Math.min(exactStep + tolerance, maxStep);
  for (let step = Math.ceil(Math.max(exactStep - tolerance, -maxStep)); step < lastStep; step++) {
    votes[STEP_COUNT + step] = (votes[STEP_COUNT + step] ?? 0) + 1 - Math.abs(step - exactStep) / tolerance;
  }
}

/** Returns the slope (dy/dx) that puts most of `boxes` side by side, or 0 without enough evidence. */
export function estimateSkew(boxes: readonly BoundingBox[]): number {
  // The box of a rotated line is at least its width times the slope high.
  const maxStep = boxes.reduce(
    (limit, box) => Math.min(limit, box.height / box.width / SLOPE_STEP || limit),
    STEP_COUNT,
  );
  const votes = new Float64Array(2 * STEP_COUNT + 1);
  const sortedBoxes = [...boxes].sort((first, second) => first.y - second.y);
  sortedBoxes.forEach((box, index) => {
    for (const other of sortedBoxes.slice(index + 1, index + 1 + NEIGHBOUR_COUNT))
      addVotes(votes, box, other, maxStep);
  });

  const scores = votes.map(
    (count, index) => count * (1 - STEEPNESS_PENALTY * Math.abs(index / STEP_COUNT - 1)),
  );
  const bestScore = Math.max(...scores);
  return bestScore > MIN_VOTE_COUNT ? (scores.indexOf(bestScore) - STEP_COUNT) * SLOPE_STEP : 0;
}
