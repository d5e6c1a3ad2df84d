import { findNamedCurrencies } from '../amounts/currencies';
import type { AmountToken } from '../amounts/find-amounts';
import type { TextLine } from '../layout/lay-out-pages';
import { PhraseIndex } from '../text/phrase-index';
import { COUNTRIES, type Country, type CountryCode } from './countries';
import { detectLanguages, type DocumentLanguages } from './detect-language';

export interface Origin extends DocumentLanguages {
  country: CountryCode | null;
  /** The currency of an amount that is printed without one. */
  currency: string | null;
}

const countryEntries = Object.entries(COUNTRIES) as [CountryCode, Country][];
const nameIndex = new PhraseIndex(countryEntries.map(([code, country]) => [code, country.names]));

/** The issuer's country is in the first lines; a later one may be a nationality or a customer's address. */
const HEADER_LINE_COUNT = 6;
const EVIDENCE_WEIGHTS = { header: 3, body: 1, currency: 4, persianText: 5, mrz: 6 };
/** These are billed all over the world, so they do not tell the country. */
const INTERNATIONAL_CURRENCIES = ['USD'];

/** A part of a phone number, web address or postal code, without which no country's pattern matches */
const CONTACT_DETAIL = /\+\d|\.[a-z]{2}|\d{5}|\d[a-z]{2}$/;
/** `139386`, which is no price even after a legal form that looks like a currency code */
const REGISTRATION_NUMBER = /^\d{5,}$/;

/** Returns the key with the highest total weight. Of equals, the first wins. */
function findHeaviest<Key>(votes: readonly (readonly [Key, number])[]): Key | null {
  const totals = new Map<Key, number>();
  for (const [key, weight] of votes) totals.set(key, (totals.get(key) ?? 0) + weight);
  return [...totals].sort((first, second) => second[1] - first[1])[0]?.[0] ?? null;
}

function findMentionedCountries(line: TextLine): CountryCode[] {
  const namedCountries = nameIndex.findPhrases(line).flatMap((match) => match.values);
  if (!CONTACT_DETAIL.test(line.folded)) return namedCountries;
  const matchedEntries = countryEntries.filter(([, country]) => country.pattern?.test(line.folded));
  return [...namedCountries, ...matchedEntries.map(([code]) => code)];
}

/** Returns the currency that is printed most. A regional abbreviation counts only in `mentionedCountry`. */
function findPrintedCurrency(
  lines: readonly TextLine[],
  amounts: readonly AmountToken[],
  mentionedCountry: CountryCode | null,
): string | null {
  const localCurrency = mentionedCountry && COUNTRIES[mentionedCountry].currency;
  const unitCurrencies = amounts.flatMap(({ unit, numberText }) => {
    if (!unit || REGISTRATION_NUMBER.test(numberText)) return [];
    if (localCurrency && unit.currencies.includes(localCurrency)) return localCurrency;
    return unit.currencies.length === 1 && !unit.isRegional ? unit.currencies : [];
  });
  const currencies = [...unitCurrencies, ...findNamedCurrencies(lines.map((line) => line.folded).join('\n'))];
  return findHeaviest(currencies.map((currency) => [currency, 1]));
}

/** Returns where a document comes from, which decides its calendar, its date order and what "rial" means. */
export function detectOrigin(
  lines: readonly TextLine[],
  amounts: readonly AmountToken[],
  mrzState?: string,
): Origin {
  const languages = detectLanguages(lines);
  const votes = lines.flatMap((line, index) => {
    const weight = index < HEADER_LINE_COUNT ? EVIDENCE_WEIGHTS.header : EVIDENCE_WEIGHTS.body;
    return findMentionedCountries(line).map((code) => [code, weight] as const);
  });
  if (languages.arabicScriptLanguage === 'fa') {
    votes.push(['IR', languages.language === 'fa' ? EVIDENCE_WEIGHTS.persianText : EVIDENCE_WEIGHTS.body]);
  }

  const printedCurrency = findPrintedCurrency(lines, amounts, findHeaviest(votes));
  for (const [code, { currency, icaoCode }] of countryEntries) {
    if (icaoCode && icaoCode === mrzState) votes.push([code, EVIDENCE_WEIGHTS.mrz]);
    if (currency === printedCurrency && !INTERNATIONAL_CURRENCIES.includes(currency)) {
      votes.push([code, EVIDENCE_WEIGHTS.currency]);
    }
  }

  const country = findHeaviest(votes);
  return { ...languages, country, currency: printedCurrency ?? (country && COUNTRIES[country].currency) };
}
