import { type Box, getHeight, getOverlapY } from '../image/box';
import { findMaxBy, sortBy, sumBy } from '../statistics';

const MIN_OVERLAP_FRACTION = 0.5;
const MAX_HEIGHT_RATIO = 2.2;
/** Comparing with the last letters only lets a chain bend with curved paper. */
const TAIL_LENGTH = 3;

interface Chain<Letter> {
  letters: Letter[];
  last: Letter;
  /** The greatest `left` that the next letter can have. */
  reach: number;
}

/** Returns the intersection over union of the boxes' rows, or 0 when they cannot be on one line. */
function measureAlignment(first: Box, second: Box): number {
  const overlap = getOverlapY(first, second);
  const minHeight = Math.min(getHeight(first), getHeight(second));
  const maxHeight = Math.max(getHeight(first), getHeight(second));
  if (overlap < MIN_OVERLAP_FRACTION * minHeight || maxHeight > MAX_HEIGHT_RATIO * minHeight) return 0;
  return overlap / (minHeight + maxHeight - overlap);
}

/** Returns 0 unless `letter` is aligned with most of the tail, so that one tall shape cannot join two lines. */
function measureTailAlignment(chain: Chain<Box>, letter: Box): number {
  const alignments = chain.letters.slice(-TAIL_LENGTH).map((other) => measureAlignment(other, letter));
  const isMostlyAligned = alignments.filter((alignment) => alignment > 0).length > alignments.length / 2;
  return isMostlyAligned ? sumBy(alignments, (alignment) => alignment) : 0;
}

/** Joins `letters` of similar height into horizontal chains, across gaps of up to `maxGap` letter heights. */
export function chainLetters<Letter extends Box>(letters: Letter[], maxGap: number): Letter[][] {
  const chains: Chain<Letter>[] = [];
  let openChains: Chain<Letter>[] = [];
  for (const letter of sortBy(letters, ({ left }) => left)) {
    const reach = letter.right + maxGap * getHeight(letter);
    openChains = openChains.filter((chain) => letter.left <= chain.reach);
    const candidates = openChains.filter(({ last }) => last.top < letter.bottom && last.bottom > letter.top);
    const chain = findMaxBy(candidates, (candidate) => measureTailAlignment(candidate, letter));
    if (chain && measureTailAlignment(chain, letter) > 0) {
      chain.letters.push(letter);
      chain.last = letter;
      chain.reach = Math.max(chain.reach, reach);
    } else {
      const newChain = { letters: [letter], last: letter, reach };
      chains.push(newChain);
      openChains.push(newChain);
    }
  }
  return chains.map((chain) => chain.letters);
}
