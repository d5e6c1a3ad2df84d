import {
  passesIranianNationalNumberCheck,
  passesKuwaitiCivilNumberCheck,
  passesLuhnCheck,
} from './checksums';

export interface NumberFormat {
  /** Matches the number's ASCII digits, without separators. */
  pattern: RegExp;
  passesChecksum?: (digits: string) => boolean;
  /** Returns the printed form of digits that come from an MRZ. */
  addSeparators?: (digits: string) => string;
}

export const NATIONAL_NUMBER_FORMATS = {
  // 784-1990-1234567-6
  AE: {
    pattern: /^784\d{12}$/,
    passesChecksum: passesLuhnCheck,
    addSeparators: (digits) => digits.replace(/^(784)(\d{4})(\d{7})(\d)$/, '$1-$2-$3-$4'),
  },
  // 1000000008
  SA: { pattern: /^[12]\d{9}$/, passesChecksum: passesLuhnCheck },
  // 29035600001
  QA: { pattern: /^[23]\d{10}$/ },
  // 290011500017
  KW: { pattern: /^[123]\d{11}$/, passesChecksum: passesKuwaitiCivilNumberCheck },
  // 900100001
  BH: { pattern: /^\d{9}$/ },
  // 12345678
  OM: { pattern: /^\d{6,9}$/ },
  // 001-234567-9
  IR: { pattern: /^\d{10}$/, passesChecksum: passesIranianNationalNumberCheck },
} satisfies Record<string, NumberFormat>;

/** A country whose identity cards and driving licences have their own document types. */
export type RegionalCountryCode = keyof typeof NATIONAL_NUMBER_FORMATS;
