import { foldText } from '../../domain/fold-text';
import { findAmounts } from './find-amounts';
import { readAmount } from './read-amount';

function parseAmount(text, documentCurrency) {
  return readAmount(findAmounts(foldText(text))[0], documentCurrency);
}

it.each([
  ['Dhs. 2,480.75', null, 248075, 'AED'],
  ['٢٬٤٨٠٫٧٥ ر.س', null, 248075, 'SAR'],
  ['2.480,75 €', null, 248075, 'EUR'],
  ['£2 480.75', null, 248075, 'GBP'],
  ['QR 2,480/-', null, 248000, 'QAR'],
  ['Kedai Sdn Bhd 7.25', 'MYR', 725, 'MYR'],
  ['KD 7.250', null, 7250, 'KWD'],
  ['1,007.250', 'BHD', 1007250, 'BHD'],
  ['7.250 ريال', 'OMR', 7250, 'OMR'],
  ['۳/۴۸۰/۰۰۰ ریال', 'IRR', 3480000, 'IRR'],
  ['۹۸,۰۰۰ تومان', null, 980000, 'IRR'],
  ['۲/۵ میلیون تومان', null, 25000000, 'IRR'],
  ['۳ میلیون و ۵۰ هزار تومان', null, 30500000, 'IRR'],
  ['مبلغ وقدره (480) درهم', null, 48000, 'AED'],
  ['eighty dirhams (AED 80.00)', null, 8000, 'AED'],
  ['Total:-AED 80.00', null, 8000, 'AED'],
  ['AED 18.40 CR', null, -1840, 'AED'],
  ['CR 18.40', 'AED', -1840, 'AED'],
  ['AED –18.40', null, -1840, 'AED'],
  ['18.40-', 'AED', -1840, 'AED'],
  ['(18.40)', 'AED', -1840, 'AED'],
  ['18.40 دائن', 'AED', -1840, 'AED'],
])('reads %s', (text, documentCurrency, amountMinor, currency) => {
  expect(parseAmount(text, documentCurrency)).toEqual({ amountMinor, currency, isAmbiguous: false });
});

it.each([
  ['a comma before three digits of dinars', 'KD 7,250'],
  ['a point before three digits of dirhams', 'AED 7.250'],
  ['a group that lost a digit', 'AED 1,25,000.00'],
  ['a last group that lost a digit', 'IRR 480,00'],
  ['a last group with a doubled digit', 'IRR 480,0000'],
  ['rials of an unknown country', '250.00 ريال'],
])('finds %s ambiguous', (_cause, text) => {
  expect(parseAmount(text, null).isAmbiguous).toBe(true);
});

it.each(['5%', '18:42', '320 kwh'])('finds no amount in %s', (text) => {
  expect(findAmounts(text)).toEqual([]);
});
