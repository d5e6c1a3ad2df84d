import { extractField } from '../../../../test/analyze-table';

const POLICY = 'Motor Insurance Policy\nDoha';

it.each([
  ['a letter for the first digit of its day', 'l7 Oct 2027'],
  ['a space in its leading day', '1 7/10/2027'],
  ['a space in its trailing day', '2027/10/1 7'],
  ['a letter in its year', '17/10/20Z7'],
  ['an unreadable day', '1T Oct 2027'],
  ['one digit where other dates are padded', '2027/10/1\nIssue Date 2026/10/05'],
])('flags a date with %s', async (_fault, date) => {
  const field = await extractField(`${POLICY}\nExpiry Date ${date}`, 'expiry_date');

  expect(field.reviewReasons).toContain('unverified_digits');
});

it.each(['7/10/2027 23:59', '7 Oct 2027', '2027-10-07T23:59'])('does not flag %s', async (date) => {
  expect(await extractField(`${POLICY}\nExpiry Date ${date}`, 'expiry_date')).toMatchObject({
    dateValue: '2027-10-07',
    reviewReasons: [],
  });
});

it('flags the only month-first date of a Gulf document', async () => {
  const field = await extractField(`${POLICY}\nExpiry Date 07/18/2027`, 'expiry_date');

  expect(field.reviewReasons).toEqual(['ambiguous_date_order']);
});

it('flags a period that ends before it starts', async () => {
  const field = await extractField(`${POLICY}\nPolicy Period 18/10/2026 to 17/10/2021`, 'expiry_date');

  expect(field.reviewReasons).toEqual(['expiry_before_issue']);
});

it.each([
  ['flags it on a motor policy', 'Motor', ['implausible_date']],
  ['accepts it on a life policy', 'Life', []],
])('with a term of ten years, %s', async (_outcome, kind, reasons) => {
  const table = `${kind} Insurance Policy\nPolicy Period 18/10/2026 to 17/10/2036`;

  expect((await extractField(table, 'expiry_date')).reviewReasons).toEqual(reasons);
});

it('flags a past expiry on a document that has an upcoming date', async () => {
  const field = await extractField(`${POLICY}\n17/10/2027\nExpiry Date\n18/10/2026`, 'expiry_date');

  expect(field.reviewReasons).toEqual(['implausible_date']);
});
