import type { TextLine } from '../layout/lay-out-pages';
import type { Span } from '../layout/span';
import { findMatches, getMatchRange } from '../text/text-range';

/** `•••• 4242` */
const MASKED_CARD_NUMBER = /•••• \d{4}/g;

/** Returns where redaction, in this analysis or an earlier one, has masked a card number. */
export function findMaskedCardNumbers(lines: readonly TextLine[]): Span[] {
  return lines
    .filter((line) => line.folded.includes('•'))
    .flatMap((line) =>
      findMatches(line.folded, MASKED_CARD_NUMBER).map((match) => ({ line, ...getMatchRange(match) })),
    );
}
