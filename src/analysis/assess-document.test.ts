import { buildFieldFacts } from '../../test/build-field-facts';
import { findMissingValueReasons, getExpectedFieldKeys } from './assess-document';

const amount = buildFieldFacts('amount', { amountMinor: 500 });
const insuranceExpiry = buildFieldFacts('expiry_date', { dateValue: '2027-08-31', qualifier: 'insurance' });

it.each([
  ['an empty bill', 'bill', null, [], ['missing_date', 'missing_amount']],
  ['a bill in credit without a due date', 'bill', null, [{ ...amount, amountMinor: -500 }], []],
  ['an invoice without a due date', 'bill', 'invoice', [amount], []],
  [
    'a vehicle card with only its insurance expiry',
    'other',
    'vehicle_registration',
    [insuranceExpiry],
    ['missing_date'],
  ],
  ['an empty letter', 'letter', null, [], []],
])('finds what is missing from %s', (_document, category, subtype, fields, expected) => {
  expect(findMissingValueReasons({ category, subtype, fields })).toEqual(expected);
});

it('offers the usual rows of a category for manual entry', () => {
  expect(getExpectedFieldKeys('receipt')).toEqual([
    'issuing_authority',
    'amount',
    'payment_date',
    'reference',
  ]);
});
