/** Offsets into a text. `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

/**
 * Returns the matches of the global `pattern`, which must not match the empty string. Unlike `matchAll`, it
 * does not copy `pattern`.
 */
export function findMatches(text: string, pattern: RegExp): RegExpExecArray[] {
  const matches: RegExpExecArray[] = [];
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) matches.push(match);
  return matches;
}

export function getMatchRange(match: RegExpExecArray): TextRange {
  return { start: match.index, end: match.index + match[0].length };
}

export function rangesOverlap(first: TextRange, second: TextRange): boolean {
  return first.start < second.end && second.start < first.end;
}
