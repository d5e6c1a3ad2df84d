import { compareVersions } from './compare-versions';

const buildVersion = (values) => ({ id: 'id', updatedAt: 10, deleted: false, ...values });

it.each([
  ['a later edit over an earlier one', 'Task', { updatedAt: 11 }, {}],
  ['a later edit of a task over its tombstone', 'Task', { updatedAt: 11 }, { deleted: true }],
  ['a later edit of a field over its tombstone', 'ExtractedField', { updatedAt: 11 }, { deleted: true }],
  ['a tombstone over an edit at the same time', 'Task', { deleted: true }, {}],
  ['the tombstone of a document over a later edit', 'Document', { deleted: true }, { updatedAt: 11 }],
  ['the tombstone of a page over a later edit', 'PageImage', { deleted: true }, { updatedAt: 11 }],
  ['the greater content of two edits at the same time', 'Task', { note: 'b' }, { note: 'a' }],
])('prefers %s, from either side', (_label, type, winnerValues, loserValues) => {
  expect(compareVersions(type, buildVersion(winnerValues), buildVersion(loserValues))).toBeGreaterThan(0);
  expect(compareVersions(type, buildVersion(loserValues), buildVersion(winnerValues))).toBeLessThan(0);
});

it('ignores the order of keys', () => {
  const left = buildVersion({ title: { en: 'Bill', ar: 'فاتورة' } });
  const right = buildVersion({ title: { ar: 'فاتورة', en: 'Bill' } });

  expect(compareVersions('Task', left, right)).toBe(0);
});
