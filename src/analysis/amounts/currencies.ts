import { createAlternation, expandPhrases } from '../text/expand-phrases';
import { LETTERS, splitWords, type Word } from '../text/words';

export interface CurrencyUnit {
  /** The ISO 4217 codes that the unit can mean. The document's origin chooses; the first is the default. */
  currencies: readonly string[];
  /** True when the default is only a guess. */
  needsOrigin?: boolean;
  /** True for an abbreviation that means something else outside its country, such as the tax code "SR". */
  isRegional?: boolean;
  /** The unit is 10 to this power of the currency. */
  exponent?: number;
}

/** Names that mean one currency wherever they are printed. */
const CURRENCY_NAMES = {
  AED: 'aed, uae {dirham|dirhams}, درهم {إماراتي|امارات}',
  SAR: 'sar, saudi {riyal|riyals}, ريال سعودي',
  QAR: 'qar, qatari {riyal|riyals}, ريال قطري',
  KWD: 'kwd, kuwaiti {dinar|dinars}, دينار كويتي',
  BHD: 'bahraini {dinar|dinars}, دينار بحريني',
  OMR: 'omr, omani {rial|rials}, {rial|rials} omani, ريال عماني',
  IRR: 'irr, iranian {rial|rials}, ريال إيراني',
  USD: 'usd, us {dollar|dollars}, دولار أمريكي, دلار آمریکا',
  EUR: 'eur',
  GBP: 'gbp',
};

/** Signs and abbreviations that mean a currency only next to a number. */
const CURRENCY_SIGNS = {
  AED: 'dh, dhs, dirham, dirhams, د. إ, درهم, درهما, دراهم, \u20c3',
  SAR: 'ر. س, \u20c1',
  QAR: 'qr, q.r, qrs, ر. ق',
  KWD: 'kd, k.d, د. ك',
  BHD: 'bhd, bd, b.d, د. ب',
  OMR: 'ro, r.o, ر. ع, \u20c4',
  IRR: 'rls',
  USD: 'us$',
  EUR: '€, euro, euros, يورو',
  GBP: '£',
  MYR: 'myr, rm',
  INR: 'inr, ₹',
  EGP: 'egp, ج. م, جنيه',
  JOD: 'jod, jd',
  AUD: 'aud, a$',
  CAD: 'cad, c$',
  SGD: 'sgd, s$',
  NAD: 'nad, n$',
};
const OTHER_CURRENCY_CODES = [
  'CHF',
  'CNY',
  'HKD',
  'IQD',
  'KES',
  'LBP',
  'NZD',
  'PHP',
  'PKR',
  'SEK',
  'TND',
  'ZAR',
];

function listUnits(phraseLists: Record<string, string>): [string, CurrencyUnit][] {
  return Object.entries(phraseLists).map(([code, phraseList]) => [phraseList, { currencies: [code] }]);
}

const UNITS: [phraseList: string, unit: CurrencyUnit][] = [
  ...listUnits(CURRENCY_NAMES),
  ...listUnits(CURRENCY_SIGNS),
  ...listUnits(Object.fromEntries(OTHER_CURRENCY_CODES.map((code) => [code, code]))),
  // The last spelling is a frequent misreading, and an unread toman would divide the amount by ten.
  ['toman, tomans, تومان, تومن, نومان', { currencies: ['IRR'], exponent: 1 }],
  ['sr, s.r', { currencies: ['SAR'], isRegional: true }],
  ['r', { currencies: ['ZAR'], isRegional: true }],
  [
    'rial, rials, riyal, riyals, ريال, ريالا, ريالات',
    { currencies: ['SAR', 'IRR', 'QAR', 'OMR'], needsOrigin: true },
  ],
  ['dinar, dinars, دينار, دينارا, دنانير', { currencies: ['KWD', 'BHD', 'JOD', 'IQD'], needsOrigin: true }],
  ['$, dollars, دولار, دلار', { currencies: ['USD', 'AUD', 'CAD', 'NZD', 'SGD', 'HKD'] }],
];

const unitsByName = new Map(
  UNITS.flatMap(([phraseList, unit]) => expandPhrases(phraseList).map((name) => [name, unit] as const)),
);
const unitsByCompactName = new Map([...unitsByName].map(([name, unit]) => [name.replaceAll(' ', ''), unit]));
const currencyWordKeys = new Set(
  [...unitsByName.keys(), ...expandPhrases('بالريال, بالدرهم, بالدينار, هزار, میلیون')]
    .flatMap(splitWords)
    .map((word) => word.key),
);

/** The source of a regular expression that matches any unit in folded text. */
export const CURRENCY_UNIT_PATTERN = createAlternation(unitsByName.keys());

const UNIT_WORD = new RegExp(`(?<![${LETTERS}])(?:${CURRENCY_UNIT_PATTERN})(?![${LETTERS}])`);
const CURRENCY_NAME = new RegExp(
  `(?<![a-z])(?:${createAlternation(Object.values(CURRENCY_NAMES).flatMap(expandPhrases))})(?![a-z])`,
  'g',
);

export function getCurrencyUnit(foldedName: string): CurrencyUnit | undefined {
  return unitsByCompactName.get(foldedName.replaceAll(' ', ''));
}

/** Returns the first unit that stands as a word in `foldedText`, as in `total (qr)`. */
export function findUnitInText(foldedText: string): CurrencyUnit | undefined {
  return getCurrencyUnit(UNIT_WORD.exec(foldedText)?.[0] ?? '');
}

export function isCurrencyWord(word: Word): boolean {
  return currencyWordKeys.has(word.key);
}

/** Returns the currencies that `foldedText` names, as in "All amounts in AED". */
export function findNamedCurrencies(foldedText: string): string[] {
  return (foldedText.match(CURRENCY_NAME) ?? []).flatMap((name) => getCurrencyUnit(name)?.currencies ?? []);
}

/** Returns the ISO 4217 code of `unit` on a document whose usual currency is `documentCurrency`. */
export function resolveCurrency(
  unit: CurrencyUnit | undefined,
  documentCurrency: string | null,
): string | null {
  if (!unit) return documentCurrency;
  if (documentCurrency && (unit.isRegional || unit.currencies.includes(documentCurrency)))
    return documentCurrency;
  return unit.currencies[0] ?? null;
}
