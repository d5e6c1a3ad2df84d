import { buildFieldFacts } from '../../test/build-field-facts';
import { MAX_TITLE_LENGTH } from '../domain/document';
import { describeDocument } from './describe-document';

const issuer = buildFieldFacts('issuing_authority', { text: 'Blue Dune' });
const amount = buildFieldFacts('amount', { amountMinor: 7550, currency: 'AED' });
const dueDate = buildFieldFacts('due_date', { dateValue: '2027-01-28' });

function describeBill(...fields) {
  return describeDocument({ category: 'bill', subtype: 'gas_bill', fields });
}

it('summarizes a bill in three languages', () => {
  expect(describeBill(issuer, amount, dueDate).summary).toEqual({
    en: 'Gas bill for AED 75.50, due on 28 January 2027.',
    ar: 'فاتورة غاز بمبلغ 75.50 د.إ، تاريخ الاستحقاق 28 يناير 2027.',
    fa: 'قبض گاز به مبلغ ۷۵٫۵۰ درهم، با مهلت پرداخت ۸ بهمن ۱۴۰۵.',
  });
});

it('does not state a flagged date as certain', () => {
  const { summary } = describeBill({ ...dueDate, reviewReasons: ['missing_label'] });

  expect(summary.en).toBe('Gas bill, due on 28 January 2027 (unconfirmed).');
});

it('states a credit without a due date', () => {
  expect(describeBill({ ...amount, amountMinor: -7550 }, dueDate).summary.en).toBe(
    'Gas bill, with a credit of AED 75.50.',
  );
});

it('names the holder in the script of each language', () => {
  const fields = [
    buildFieldFacts('holder_name', { text: 'Huda Nasser' }),
    buildFieldFacts('holder_name', { text: 'هدى ناصر', qualifier: 'in_arabic' }),
  ];

  expect(describeDocument({ category: 'passport', subtype: null, fields }).title).toEqual({
    en: 'Passport · Huda Nasser',
    ar: 'جواز سفر، هدى ناصر',
    fa: 'گذرنامه، هدى ناصر',
  });
});

it('names a bank card by its last four digits', () => {
  const fields = [issuer, buildFieldFacts('card_number', { text: '5555 5555 5555 4444' })];

  expect(describeDocument({ category: 'bank_card', subtype: null, fields }).title.en).toBe(
    'Bank card · Blue Dune · •••• 4444',
  );
});

it('shortens a long title', () => {
  const { title } = describeBill(buildFieldFacts('issuing_authority', { text: 'A'.repeat(200) }));

  expect(title.en).toHaveLength(MAX_TITLE_LENGTH);
});

it('ignores a subtype of another category', () => {
  expect(describeDocument({ category: 'receipt', subtype: 'gas_bill', fields: [] }).title.en).toBe('Receipt');
});
