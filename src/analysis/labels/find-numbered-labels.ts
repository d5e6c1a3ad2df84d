import type { TextLine } from '../layout/lay-out-pages';
import { findMatches, getMatchRange } from '../text/text-range';
import type { Label } from './find-labels';

/** The field numbers that European and North American driving licences print instead of labels. */
const NUMBERED_FIELDS: Record<string, Pick<Label, 'role' | 'kind'>> = {
  '1': { role: 'surname', kind: 'text' },
  '2': { role: 'given_name', kind: 'text' },
  '3': { role: 'birth', kind: 'date' },
  '4a': { role: 'issue', kind: 'date' },
  '4b': { role: 'expiry', kind: 'date' },
  '4c': { role: 'authority', kind: 'text' },
  '5.': { role: 'licence_number', kind: 'identifier' },
};

/** `1. `, `2 `, `4b.`, `5. ` */
const FIELD_NUMBER = /^(?:([123])(?:\.? |\.?(?=[a-z]))|(5\.) )|\b(4[abc])\b\.?/g;

export function hasNumberedFields(lines: readonly TextLine[]): boolean {
  return lines.some((line) => /(?:^| )4b\b\D{1,6}\d\d[./-]\d\d[./-]\d\d/.test(line.folded));
}

export function findNumberedLabels(line: TextLine): Label[] {
  return findMatches(line.folded, FIELD_NUMBER).flatMap((match) => {
    const meaning = NUMBERED_FIELDS[match.slice(1).join('')];
    if (!meaning) return [];
    return {
      line,
      ...getMatchRange(match),
      ...meaning,
      script: 'latin',
      isQualified: false,
      isSubordinate: false,
    };
  });
}
