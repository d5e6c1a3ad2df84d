import type { Language } from '../domain/language';
import { toDecimalString } from '../domain/money';
import { formatNumber } from './format-number';

/** A currency without an entry is shown by its ISO 4217 code. */
const CURRENCY_NAMES: Record<Exclude<Language, 'en'>, Record<string, string>> = {
  ar: {
    AED: 'د.إ',
    SAR: 'ر.س',
    QAR: 'ر.ق',
    KWD: 'د.ك',
    BHD: 'د.ب',
    OMR: 'ر.ع',
    IRR: 'ريال إيراني',
    USD: 'دولار أمريكي',
    EUR: 'يورو',
  },
  fa: {
    AED: 'درهم',
    SAR: 'ریال سعودی',
    QAR: 'ریال قطر',
    KWD: 'دینار کویت',
    BHD: 'دینار بحرین',
    OMR: 'ریال عمان',
    IRR: 'ریال',
    USD: 'دلار',
    EUR: 'یورو',
  },
};

export function formatAmount(amountMinor: number, currency: string | null, language: Language): string {
  const number = formatNumber(toDecimalString(amountMinor, currency), language);
  if (currency === null) return number;
  return language === 'en'
    ? `${currency} ${number}`
    : `${number} ${CURRENCY_NAMES[language][currency] ?? currency}`;
}
