import { scoreCase } from './score-case';

function scoreOutput(expected, output, input = { pages: [] }) {
  return scoreCase(
    { id: 'a', expected, ...input },
    { status: 'ready', fields: {}, flaggedKeys: [], ...output },
  );
}

it.each([
  ['amounts as numbers', 'amount', '12.5', '12.500'],
  ['text without case and spaces', 'reference', 'INV 42', 'inv42'],
  ['names without punctuation and letter variants', 'holder_name', 'علی. کاظمی', 'علي كاظمي'],
  ['with any member of a list', 'reference', ['1', '2'], '2'],
])('compares %s', (_rule, key, expectedValue, actualValue) => {
  expect(
    scoreOutput({ fields: { [key]: expectedValue } }, { fields: { [key]: actualValue } }).misses,
  ).toEqual([]);
});

it.each([
  ['images', { images: [] }, 0],
  ['lines', { pages: [] }, 1],
])('counts the misses of another digit script in %s', (_input, input, missCount) => {
  const { misses } = scoreOutput({ fields: { reference: '۴۲' } }, { fields: { reference: '42' } }, input);

  expect(misses).toHaveLength(missCount);
});

it.each([
  ['a wrong date without a flag', { fields: { due_date: '2027-02-01' } }, true, false],
  [
    'a wrong date with a flag',
    { fields: { due_date: '2027-02-01' }, flaggedKeys: ['due_date'] },
    false,
    false,
  ],
  ['a missing date of a ready document', {}, true, false],
  ['a missing date of a document in review', { status: 'needs_review' }, false, false],
  [
    'a right date with a flag',
    { fields: { due_date: '2027-01-02' }, flaggedKeys: ['due_date'] },
    false,
    true,
  ],
])('classifies %s', (_outcome, output, undetectedErrorRate, falsePositiveRate) => {
  const { observations } = scoreOutput({ fields: { due_date: '2027-01-02' } }, output);

  expect(Object.fromEntries(observations)).toMatchObject({ undetectedErrorRate, falsePositiveRate });
});

it('finds a grouped card number that was not redacted', () => {
  expect(scoreOutput({ redactedValues: ['42424242'] }, { rawText: '4242 4242' }).misses).toEqual([
    'a: 42424242: not redacted',
  ]);
});
