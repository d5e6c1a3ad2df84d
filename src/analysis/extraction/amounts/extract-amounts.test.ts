import { extractField } from '../../../../test/analyze-table';

const IRANIAN_BILL = 'قبض برق\nشناسه قبض: 1234567804121\nشناسه پرداخت: 125050608';

it.each([
  [
    'the amount due, not the largest',
    'Gas Bill\nPrevious Balance | 900.00\nAmount Due | AED 75.50',
    7550,
    'AED',
  ],
  [
    'the amount due, not a prior one',
    'Gas Bill\nPrior Amount Due | 900.00\nYou Pay | AED 75.50',
    7550,
    'AED',
  ],
  ['the gross column', 'Invoice\nTotal AED | 70.00 | 5.50 | 75.50', 7550, 'AED'],
  ['the price, not the quantity', 'Receipt\nTotal | 3 | QR 75.50', 7550, 'QAR'],
  [
    'the total that the change confirms',
    'Receipt\nTotal | 80.00\nTotal | SAR 75.50\nCash | 100.00\nChange | 24.50',
    7550,
    'SAR',
  ],
  [
    'the premium, not the cover',
    'Insurance Policy\nSum Insured | 9,000.000\nPremium | BD 75.500',
    75500,
    'BHD',
  ],
  ['the currency of the country', 'فاتورة مياه - مسقط\nالمبلغ المستحق | 7.550 ريال', 7550, 'OMR'],
  ['the unit in the label', 'رسید خرید\nجمع کل (تومان) | ۷۵,۵۰۰', 755000, 'IRR'],
  ['the scale in the label', 'قبض آب\nمبلغ قابل پرداخت (هزار ریال) | ۷۵۵', 755000, 'IRR'],
  ['the unit in the next cell', 'رسید خرید\nجمع کل | ۷۵,۵۰۰ | تومان', 755000, 'IRR'],
  ['the toman of a note', 'رسید خرید\nمبالغ به تومان است\nجمع کل | ۷۵,۵۰۰', 755000, 'IRR'],
  ['the credit mark in the next cell', 'Gas Bill\nAmount Due | AED 75.50 | CR', -7550, 'AED'],
  [
    'the total, not the arrears in it',
    'Gas Bill\nOutstanding Balance | 20.00\nCurrent Charges | 55.50\nGrand Total | AED 75.50',
    7550,
    'AED',
  ],
  [
    'the price that unlabelled banknotes paid',
    'Receipt\nIn all | QR 75.50\nReceived | 100.00\nBack | 24.50',
    7550,
    'QAR',
  ],
  ['the premium, not the total cover', 'بیمه‌نامه\nجمع تعهدات | ۹۰۰,۰۰۰\nحق بیمه | ۷۵,۵۰۰', 75500, 'IRR'],
  [
    'a round total between its net amount and its tax',
    'Receipt\nGoods | 95.24\nTotal | AED 100.00\nVAT | 4.76',
    10000,
    'AED',
  ],
])('takes %s', async (_choice, table, amountMinor, currency) => {
  expect(await extractField(table, 'amount')).toMatchObject({ amountMinor, currency, reviewReasons: [] });
});

it.each([
  ['two different amounts due', 'Gas Bill\nAmount Due | 75.50\nAmount Due | 76.50', 'conflicting_values'],
  [
    'a total that the change contradicts',
    'Receipt\nTotal | 76.50\nCash | 100.00\nChange | 24.50',
    'conflicting_values',
  ],
  ['a lost decimal point', 'Gas Bill\nVAT | 3.60\nAmount Due | AED 7550', 'ambiguous_amount'],
  ['the monthly charges in place of the total', 'Gas Bill\nCurrent Charges | AED 75.50', 'missing_label'],
  [
    'an amount that the payment ID contradicts',
    `${IRANIAN_BILL}\nمبلغ قابل پرداخت: 1,350,000`,
    'conflicting_values',
  ],
  [
    'a number without a unit among rials and tomans',
    'رسید خرید\nتخفیف | ۵۰۰ تومان\nمالیات | ۹۰۰ ریال\nجمع کل | ۷۵,۵۰۰',
    'ambiguous_amount',
  ],
  ['two decimals in a currency with three', 'Gas Bill\nAmount Due | OMR 75.50', 'ambiguous_amount'],
  [
    'a loosely labelled term of a sum',
    'Gas Bill\nGarden Bill Total | 70.00\nLevy | 6.50\nIn all | 76.50',
    'missing_label',
  ],
  [
    'a sum that lost a digit',
    'Gas Bill\nUsage | 170.00\nLevy | 6.50\nAmount Due | 16.50',
    'unverified_digits',
  ],
])('flags %s', async (_fault, table, reason) => {
  expect((await extractField(table, 'amount')).reviewReasons).toEqual([reason]);
});

it('proposes the sum of the other amounts when no label is readable', async () => {
  const field = await extractField('Gas Bill\nAED 70.00\nAED 5.50\nAED 75.50\nAED 200.00', 'amount');

  expect(field).toMatchObject({ amountMinor: 7550, reviewReasons: ['missing_label'] });
});

it.each([
  ['a letter for its first digit', 'AED l,275.50'],
  ['a letter for a later digit', 'AED 2O5.50'],
  ['a lost first digit', 'AED ,275.50'],
  ['a leading zero', 'AED 075.50'],
  ['a space for its point', 'AED 275 50'],
  ['a space between its digits', '27 5.50'],
  ['points for its zeros', 'IRR 275,...'],
  ['fils in words', 'KD 27 and 550 fils'],
  ['fils in the next cell', 'KD 27 | 550'],
])('flags an amount with %s', async (_fault, amount) => {
  const field = await extractField(`Gas Bill\nAmount Due | ${amount}`, 'amount');

  expect(field.reviewReasons).toContain('unverified_digits');
});

it('proposes the balance of a partly paid bill', async () => {
  const table = 'Gas Bill\nTotal | AED 100.00\nAdvance Paid | AED 24.50\nBalance | AED 75.50';

  expect((await extractField(table, 'amount')).amountMinor).toBe(7550);
});
