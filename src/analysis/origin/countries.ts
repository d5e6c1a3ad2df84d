import type { Calendar } from '../../domain/time';

export interface Country {
  currency: string;
  /** The issuing state in the MRZ of the country's ID cards. */
  icaoCode?: string;
  /** The calendar of a year between 1300 and 1500 on the country's papers. */
  hijriCalendar?: Calendar;
  /** A phrase list of the country's names, cities and national institutions. */
  names: string;
  /** Matches a phone number, web address, postal code or national number in folded text. */
  pattern?: RegExp;
}

/** By ISO 3166 code. `EU` stands for the euro area. Only the US writes the month first. */
export const COUNTRIES = {
  AE: {
    currency: 'AED',
    icaoCode: 'ARE',
    hijriCalendar: 'umm_al_qura',
    names: `
      united arab emirates, emirates, uae, dubai, abu dhabi, sharjah, ajman, fujairah, ras al khaimah, al ain, dewa, ejari
      الإمارات العربية المتحدة, دولة الإمارات, إماراتي, دبي, أبوظبي, الشارقة, عجمان, الفجيرة, رأس الخيمة, أم القيوين`,
    // +971 4 000 0000, example.ae, 784-1990-1234567-6
    pattern: /\+971|\w\.ae\b|\b784-?\d{4}-?\d{7}/,
  },
  SA: {
    currency: 'SAR',
    icaoCode: 'SAU',
    hijriCalendar: 'umm_al_qura',
    names: `
      {kingdom of|} saudi {arabia|}, ksa, riyadh, jeddah, dammam, khobar, makkah, madinah, iqama, sadad
      المملكة العربية السعودية, السعودية, سعودي, الرياض, جدة, الدمام, مكة المكرمة, المدينة المنورة, أبشر, رقم النسخة`,
    // The last is a VAT number: 300000000000003
    pattern: /\+966|\w\.sa\b|\b3\d{13}3\b/,
  },
  QA: {
    currency: 'QAR',
    icaoCode: 'QAT',
    hijriCalendar: 'umm_al_qura',
    names: '{state of|} qatar, qatari, doha, lusail, kahramaa, {دولة|} قطر, القطرية, الدوحة, كهرماء',
    pattern: /\+974|\w\.qa\b/,
  },
  KW: {
    currency: 'KWD',
    icaoCode: 'KWT',
    hijriCalendar: 'umm_al_qura',
    names: '{state of|} kuwait, kuwaiti, hawalli, salmiya, {دولة|} الكويت, الكويتية, الفروانية, الجهراء',
    pattern: /\+965|\w\.kw\b/,
  },
  BH: {
    currency: 'BHD',
    icaoCode: 'BHR',
    hijriCalendar: 'umm_al_qura',
    names: '{kingdom of|} bahrain, bahraini, manama, muharraq, riffa, batelco, {مملكة|} البحرين, المنامة',
    pattern: /\+973|\w\.bh\b/,
  },
  OM: {
    currency: 'OMR',
    icaoCode: 'OMN',
    hijriCalendar: 'umm_al_qura',
    names: '{sultanate of|} oman, omani, muscat, salalah, sohar, omantel, سلطنة عمان, العمانية, مسقط, عمانتل',
    pattern: /\+968|\w\.om\b/,
  },
  IR: {
    currency: 'IRR',
    hijriCalendar: 'solar_hijri',
    names:
      '{islamic republic of|} iran, tehran, {جمهوری اسلامی|} ایران, تهران, مشهد, اصفهان, شیراز, تبریز, کرج, اهواز',
    pattern: /\+98|\w\.ir\b/,
  },
  US: {
    currency: 'USD',
    names: `
      united states {of america|}, usa, alabama, alaska, arizona, arkansas, california, colorado, connecticut, delaware
      florida, hawaii, idaho, illinois, indiana, iowa, kansas, kentucky, louisiana, maryland, massachusetts, michigan
      minnesota, mississippi, missouri, montana, nebraska, nevada, new {hampshire|jersey|mexico|york}, ohio, oklahoma
      {north|south} {carolina|dakota}, oregon, pennsylvania, rhode island, tennessee, texas, utah, vermont, virginia
      washington, wisconsin, wyoming`,
    // austin, tx 78701
    pattern:
      /[a-z],? (?:a[klrz]|c[aot]|d[ce]|fl|ga|hi|i[al]|k[sy]|la|m[adeinost]|n[cdehjmvy]|o[hk]|pa|ri|s[cd]|t[nx]|ut|v[at]|w[aivy]),? \d{5}(?:-\d{4})?$/,
  },
  GB: {
    currency: 'GBP',
    names: 'united kingdom, uk, england, scotland, london, manchester',
    // +44 20 0000 0000, example.co.uk, sw1a 1aa
    pattern: /\+44|\w\.uk\b|\b[a-z]{1,2}\d[a-z\d]? \d[a-z]{2}$/,
  },
  EU: {
    currency: 'EUR',
    names: 'germany, deutschland, france, netherlands, spain, italy, ireland, belgium, austria, gmbh',
    pattern: /\+(?:3[1-49]|4[39])|\w\.(?:de|fr|nl|ie)$/,
  },
  EG: { currency: 'EGP', hijriCalendar: 'umm_al_qura', names: 'egypt, cairo, جمهورية مصر العربية, القاهرة' },
  JO: { currency: 'JOD', hijriCalendar: 'umm_al_qura', names: 'amman, المملكة الأردنية الهاشمية, الأردن' },
  IN: { currency: 'INR', names: '{republic of|} india, mumbai, delhi, bengaluru, gstin', pattern: /\+91/ },
  PK: { currency: 'PKR', names: 'pakistan, karachi, lahore, islamabad', pattern: /\+92/ },
  PH: { currency: 'PHP', names: 'philippines, manila', pattern: /\+63/ },
  MY: {
    currency: 'MYR',
    names: 'malaysia, kuala lumpur, selangor, johor, penang, jalan, sdn bhd',
    pattern: /\+60|\w\.my\b/,
  },
  SG: { currency: 'SGD', names: 'singapore', pattern: /\+65|\w\.sg\b/ },
  AU: { currency: 'AUD', names: 'australia, sydney, melbourne, abn', pattern: /\+61|\w\.au\b/ },
  ZA: { currency: 'ZAR', names: 'south africa, johannesburg, cape town', pattern: /\+27|\w\.za\b/ },
} satisfies Record<string, Country>;

export type CountryCode = keyof typeof COUNTRIES;
