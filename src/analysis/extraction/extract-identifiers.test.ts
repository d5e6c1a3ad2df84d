import { analyzeTable, extractField } from '../../../test/analyze-table';

const EMIRATES_ID = 'United Arab Emirates\nIdentity Card';

it('keeps a number as printed in all languages', async () => {
  const { value } = await extractField('کارت ملی\nشماره ملی: ۰۰۱۲۳۴۵۶۷۹', 'document_number');

  expect(value).toEqual({ en: '۰۰۱۲۳۴۵۶۷۹', ar: '۰۰۱۲۳۴۵۶۷۹', fa: '۰۰۱۲۳۴۵۶۷۹' });
});

it.each([
  ['a wrong check digit', `${EMIRATES_ID}\nID Number: 784-1985-7654321-0`, '784-1985-7654321-0'],
  ['a doubled digit', 'کارت ملی\nشماره ملی: 00123455679', '00123455679'],
])('flags a national number with %s and does not change it', async (_fault, table, number) => {
  expect(await extractField(table, 'document_number')).toMatchObject({
    value: { en: number },
    reviewReasons: ['checksum_failed'],
  });
});

it.each([
  ['without a label', '784-1990-1234567-6'],
  ['with its groups reversed', 'رقم الهوية 6-1234567-1990-784'],
])('accepts a valid national number %s', async (_fault, row) => {
  expect(await extractField(`${EMIRATES_ID}\n${row}`, 'document_number')).toMatchObject({
    value: { en: '784-1990-1234567-6' },
    reviewReasons: [],
  });
});

it('lists the invoice number before the account number, and omits the tax number', async () => {
  const { fields } = await analyzeTable(
    'Gas Bill\nTRN: 100000000000003\nAccount No. 1.0042\nInvoice No. G-27/118',
  );

  const references = fields.filter((field) => field.key === 'reference');
  expect(references.map((field) => field.value.en)).toEqual(['G-27/118', '1.0042']);
});

it('does not take a street number for a reference', async () => {
  expect(await extractField('Gas Bill\nNo. 412, Corniche Road', 'reference')).toBeUndefined();
});

it.each(['Schedule No', 'Policy'])('takes a long code after the unlisted label "%s"', async (label) => {
  const field = await extractField(`Insurance Certificate\n${label} | MT-480921`, 'document_number');

  expect(field.value.en).toBe('MT-480921');
});
