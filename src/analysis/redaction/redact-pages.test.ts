import fc from 'fast-check';

import { analyzeTable, extractField } from '../../../test/analyze-table';
import { toAsciiDigits, toPersianDigits } from '../../domain/digits';
import { passesLuhnCheck } from '../identifiers/checksums';

async function getRawText(table) {
  return (await analyzeTable(table)).pages[0].rawText;
}

it('keeps the full number only as the value of a masked row', async () => {
  expect(await extractField('Oasis Bank\n4242 4242 4242 4242', 'card_number')).toMatchObject({
    value: { en: '4242 4242 4242 4242' },
    masked: true,
    printedText: '•••• 4242',
  });
});

it.each([
  ['split across a row', '5555 | 5555 | 5555 | 4444'],
  ['stacked in a column', '5555\n5555\n5555\n4444'],
  ['misread in one digit', '5555 5565 5555 4444'],
  ['misread as letters', '5S55 5555 555S 4444'],
  ['short of a digit', '555 5555 5555 4444'],
  ['spaced irregularly', '5 555 55 55 5555 4444'],
])('masks a number that is %s', async (_fault, rows) => {
  expect(await getRawText(`Oasis Bank\n${rows}`)).toBe('Oasis Bank\n•••• 4444');
});

it.each([
  ['with no mention of cards', 'Corner Shop\n5555555555554444'],
  ['in cells beside its label', 'Card No | 5555 | 5555 | 5555 | 4444'],
  ['that wraps in a sentence', 'We charged 5555 5555\n5555 4444 today'],
  ['beside the wording of a cheque', 'در وجه مدیر\nبه کارت 5555 5555 5555 4444'],
])('masks a number %s', async (_position, table) => {
  expect(await getRawText(table)).not.toContain('5555');
});

it('masks the security code on the back of a card without its number', async () => {
  expect(await getRawText('Oasis Bank\nAuthorised Signature\n739')).not.toContain('739');
});

it('keeps the IBAN on a bank card', async () => {
  const iban = 'IR20 0170 0000 0000 0123 4567 89';

  expect(await getRawText(`Oasis Bank\n4242 4242 4242 4242\n${iban}`)).toContain(iban);
});

it('restores groups that were recognized from right to left', async () => {
  const { value } = await extractField('بانک سپهر\n0006 0000 9900 6037', 'card_number');

  expect(value.en).toBe('6037 9900 0000 0006');
});

it('gives each different card its own row', async () => {
  const { fields } = await analyzeTable(
    'Visa 4242424242424242\nVisa 4242424242424242\nCard 5555555555554444',
  );

  const cardFields = fields.filter((field) => field.key === 'card_number');
  expect(cardFields.map((field) => field.qualifier)).toEqual([null, 'card_2']);
});

it.each([
  ['after its label', 'CVV2: 7391'],
  ['joined to its label', 'CVV2739'],
  ['beside its label', 'CVC | 739'],
  ['without a label', '739'],
  ['after a misread label', 'GVV2 7391'],
  ['before the expiry', '7391 08/29'],
])('masks a security code %s', async (_position, row) => {
  expect(await getRawText(`Oasis Bank\n4242 4242 4242 4242\n${row}`)).not.toContain('739');
});

it.each([
  ['a cheque identifier', 'بانک نمونه\nشناسه صیاد 4242 4242 4242 4242'],
  ['a contract number', 'Tenancy Contract\nContract No. 4242424242424242\nPay by card'],
])('does not take %s for a card', async (_kind, table) => {
  expect(await extractField(table, 'card_number')).toBeUndefined();
});

it('never lets a card number survive outside its row', async () => {
  const cardNumber = fc
    .tuple(fc.constantFrom('400012', '510034', '603799', '610433'), fc.stringMatching(/^\d{9}$/))
    .map((parts) => [...'0123456789'].map((digit) => parts.join('') + digit).find(passesLuhnCheck));
  const printing = fc.record({
    heading: fc.constantFrom(
      'Oasis Bank',
      'Receipt\nPaid by card',
      'Credit Card Statement',
      'Dear Sir,\nyour card',
    ),
    prefix: fc.constantFrom('', 'VISA ', 'Card No: ', 'شماره کارت ', 'Ref | ', 'Subject: card ', 'Total '),
    suffix: fc.constantFrom('', ' 12/29', ' AED 15.00'),
    separator: fc.constantFrom('', ' ', '-', '  ', '\u00a0', ' \u200e'),
    convertDigits: fc.constantFrom(String, toPersianDigits),
  });

  await fc.assert(
    fc.asyncProperty(
      cardNumber,
      printing,
      async (digits, { heading, prefix, suffix, separator, convertDigits }) => {
        const printedNumber = convertDigits(digits.match(/.{4}/g).join(separator));
        const analysis = await analyzeTable(`${heading}\n${prefix}${printedNumber}${suffix}`);

        const fields = analysis.fields.map((field) =>
          field.key === 'card_number' ? { ...field, value: null } : field,
        );
        const exposedText = toAsciiDigits(JSON.stringify({ ...analysis, fields })).replace(/[ -]/g, '');
        expect(exposedText).not.toContain(digits.slice(0, 12));
      },
    ),
    { numRuns: 200 },
  );
});
