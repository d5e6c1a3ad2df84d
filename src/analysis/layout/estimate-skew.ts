import type { BoundingBox } from '../../domain/recognized-line';

const MAX_SLOPE = 0.15;
const SLOPE_STEP = 0.004;
/** A box is compared with this many boxes after it, which keeps the cost linear. */
const NEIGHBOUR_COUNT = 8;
/** In text heights: how far apart the centres of two boxes of one row can be. */
const ALIGNMENT_TOLERANCE = 0.3;
/** The share of its votes that `MAX_SLOPE` loses, because a steep slope can also align each row with the next. */
const STEEPNESS_PENALTY = 0.5;
const MIN_VOTE_COUNT = 1.5;

/** Returns the slope (dy/dx) that puts most of `boxes` side by side, or 0 without enough evidence. */
export function estimateSkew(boxes: readonly BoundingBox[]): number {
  const centres = boxes
    .map((box) => ({ ...box, x: box.x + box.width / 2, y: box.y + box.height / 2 }))
    .sort((first, second) => first.y - second.y);
  // The box of a rotated line is at least its width times the slope high.
  const maxSlope = boxes.reduce((limit, box) => Math.min(limit, box.height / box.width || limit), MAX_SLOPE);

  const votesByStep = new Map<number, number>();
  centres.forEach((first, index) => {
    for (const second of centres.slice(index + 1, index + 1 + NEIGHBOUR_COUNT)) {
      const distance = second.x - first.x;
      if (Math.abs(distance) <= (first.width + second.width) / 2) continue;
      const slope = (second.y - first.y) / distance;
      const tolerance = (ALIGNMENT_TOLERANCE * Math.min(first.height, second.height)) / Math.abs(distance);
      const lastStep = Math.min(slope + tolerance, maxSlope) / SLOPE_STEP;
      for (
        let step = Math.ceil(Math.max(slope - tolerance, -maxSlope) / SLOPE_STEP);
        step < lastStep;
        step++
      ) {
        const vote = 1 - Math.abs(step * SLOPE_STEP - slope) / tolerance;
        votesByStep.set(step, (votesByStep.get(step) ?? 0) + vote);
      }
    }
  });

  let best = { slope: 0, voteCount: MIN_VOTE_COUNT };
  for (const [step, votes] of votesByStep) {
    const slope = step * SLOPE_STEP;
    const voteCount = votes * (1 - (STEEPNESS_PENALTY * Math.abs(slope)) / MAX_SLOPE);
    if (voteCount > best.voteCount) best = { slope, voteCount };
  }
  return best.slope;
}
