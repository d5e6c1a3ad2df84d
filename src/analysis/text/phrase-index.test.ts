import { foldText } from '../../domain/fold-text';
import { PhraseIndex } from './phrase-index';
import { splitWords } from './words';

const index = new PhraseIndex(
  [
    ['expiry', 'expiry {date|}, پایان اعتبار'],
    ['passport_expiry', 'passport expiry'],
    ['due', 'تاريخ الاستحقاق, مهلت پرداخت'],
    ['contract', 'contract'],
  ],
  { allowsEdits: true },
);

function findValues(text) {
  return index.findPhrases({ words: splitWords(foldText(text)) }).flatMap((match) => match.values);
}

it.each([
  ['a lost space', 'ExpiryDate', 'expiry'],
  ['an inserted space', 'مهلت پ رداخت', 'due'],
  ['a digit for a letter', 'Exp1ry', 'expiry'],
  ['one wrong letter', 'Expirv Date', 'expiry'],
  ['Persian letters read as Arabic', 'مهلت برداخت', 'due'],
  ['a lost letter in a Persian compound', 'پایان‌اعتار', 'expiry'],
  ['a swapped lam-alef', 'تاريخ االستحقاق', 'due'],
])('finds a phrase with %s', (_fault, text, value) => {
  expect(findValues(text)).toEqual([value]);
});

it('prefers the longer phrase', () => {
  expect(findValues('Passport Expiry')).toEqual(['passport_expiry']);
});

it('does not take another word for a misspelling', () => {
  expect(findValues('Contact')).toEqual([]);
});
