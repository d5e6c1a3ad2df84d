import { analyzeTable, extractField } from '../../../test/analyze-table';

const NAME_LINE = 'P<UTOREYES<<ANA<LUZ<<<<<<<<<<<<<<<<<<<<<<<<<';
const DATA_LINE = 'X400712342UTO8811020F3206308<<<<<<<<<<<<<<04';

async function readValues(table) {
  const { fields } = await analyzeTable(table);
  return fields.map((field) => [field.dateValue ?? field.value.en, ...field.reviewReasons]);
}

it.each([
  ['TD3', `${NAME_LINE}\n${DATA_LINE}`],
  ['TD2', 'I<UTOREYES<<ANA<LUZ<<<<<<<<<<<<<<<<<\nX400712342UTO8811020F3206308<<<<<<<4'],
  ['TD1', 'I<UTOX400712342<<<<<<<<<<<<<<<\n8811020F3206308UTO<<<<<<<<<<<4\nREYES<<ANA<LUZ<<<<<<<<<<<<<<<<'],
  ['misread and lost fillers', `P<UTOREYES<<ANA<LUZ<<<K<<c«<\n${DATA_LINE.replace('<<<<<<', '<K <')}`],
  ['a letter O in a date', `${NAME_LINE}\n${DATA_LINE.replace('F3206', 'F32O6')}`],
  ['a line in two pieces', `${NAME_LINE}\n${DATA_LINE.slice(0, 20)} | ${DATA_LINE.slice(20)}`],
])('reads a zone with %s', async (_form, table) => {
  expect(await readValues(table)).toEqual([['ANA LUZ REYES'], ['X40071234'], ['2032-06-30'], ['1988-11-02']]);
});

describe('a wrong check digit', () => {
  const badNumberLine = DATA_LINE.replace('2UTO', '5UTO');

  it('flags the document number and keeps its value', async () => {
    expect(await extractField(`${NAME_LINE}\n${badNumberLine}`, 'document_number')).toMatchObject({
      value: { en: 'X40071234' },
      reviewReasons: ['checksum_failed'],
    });
  });

  it('flags the document number even when the printed number agrees', async () => {
    const field = await extractField(
      `Passport No. X40071234\n${NAME_LINE}\n${badNumberLine}`,
      'document_number',
    );

    expect(field.reviewReasons).toEqual(['checksum_failed']);
  });

  it('of the expiry date flags that date and the document number', async () => {
    expect(await readValues(`${NAME_LINE}\n${DATA_LINE.replace('320630', '330630')}`)).toEqual([
      ['ANA LUZ REYES'],
      ['X40071234', 'checksum_failed'],
      ['2033-06-30', 'checksum_failed'],
      ['1988-11-02'],
    ]);
  });
});

it('flags a letter O in the document number and does not rewrite it', async () => {
  const field = await extractField(`${NAME_LINE}\n${DATA_LINE.replace('X40', 'X4O')}`, 'document_number');

  expect(field).toMatchObject({ value: { en: 'X4O071234' }, reviewReasons: ['checksum_failed'] });
});

it('offers a printed expiry date that contradicts a valid zone', async () => {
  const field = await extractField(`Date of Expiry 30/06/2037\n${NAME_LINE}\n${DATA_LINE}`, 'expiry_date');

  expect(field).toMatchObject({
    dateValue: '2032-06-30',
    reviewReasons: ['conflicting_values'],
    alternativeDates: [{ date: '2037-06-30' }],
  });
});

it('overrides a chosen category', async () => {
  const { category } = await analyzeTable(`${NAME_LINE}\n${DATA_LINE}`, { category: 'letter' });

  expect(category).toBe('passport');
});
