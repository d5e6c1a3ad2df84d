import type { Random } from './random';

/** Letters repeat roughly by frequency. Alef and heh are the ones that resemble digits. */
const ARABIC_LETTERS = 'اااااااالللممووننييهههررربتتددةةسعفقكحجشصطخزضثذغظأإآءئى';
const PERSIAN_LETTERS = 'ااااااااللمموونننیییههههررربتتدددسسعفقکحجششصطخزپچژگآ';
const LATIN_LETTERS = 'eeeaaaooiiittnnsrrllldcumhpgbfyvvwkxzjq';
const ASCII_DIGITS = '0123456789';
/** Dates and round amounts make 0 and 1 the most frequent digits. */
const WEIGHTED_DIGITS = '0001112233445566789';

/** `#` is a digit. */
const NUMBER_PATTERNS = [
  ...['#', '##', '##', '###', '####', '######', '########', '##########', '############'],
  ...['14##/##/##', '13##/##/##', '####/##/##', '##/##/20##', '#/#/####', '##/##', '####-##-##', '##-####'],
  ...[
    '##:##',
    '##.##',
    '#,###.##',
    '###.00',
    '##,###,000',
    '###,###',
    '#,###,###',
    '##،###،000',
    '#،###٫##',
    '###،###',
  ],
  ...['##٫##', '#٫###', '###٫00', '#٬###٫##', '##٬###٫00', '#٬###٬000', '###٬###', '#### ####'],
];

export const PUNCTUATION = [...':::..،-/()٪%#*×|', '.....', '----'];

function generateString(random: Random, alphabet: string, maxLength: number): string {
  return Array.from({ length: random.drawInteger(1, maxLength) }, () => random.drawItem(alphabet)).join('');
}

export function generateArabicWord(random: Random): string {
  if (random.drawBoolean(0.04)) return random.drawItem(['هـ', 'ه', 'م', 'ر.س', 'د.إ', 'تا', 'ماه', 'ريال']);
  if (random.drawBoolean(0.5))
    return generateString(random, PERSIAN_LETTERS, 5) + random.drawItem(PERSIAN_LETTERS);
  return random.drawItem(['ال', random.drawItem(ARABIC_LETTERS)]) + generateString(random, ARABIC_LETTERS, 4);
}

export function generateLatinWord(random: Random): string {
  if (random.drawBoolean(0.45)) {
    const pattern = random.drawItem(NUMBER_PATTERNS).replace(/[٬،]/g, ',').replace('٫', '.');
    return pattern.slice(-8).replace(/#/g, () => random.drawItem(ASCII_DIGITS));
  }
  const word = random.drawItem(LATIN_LETTERS) + generateString(random, LATIN_LETTERS, 5);
  return random.drawItem([word, word.toUpperCase(), word.charAt(0).toUpperCase() + word.slice(1)]);
}

/** Returns a date, amount or code written with the ten characters of `digits`. */
export function generateNumber(random: Random, digits: string): string {
  return random
    .drawItem(NUMBER_PATTERNS)
    .replace(/#/g, () => random.drawItem(WEIGHTED_DIGITS))
    .replace(/^0$/, '2')
    .replace(/\d/g, (digit) => digits.charAt(Number(digit)));
}
