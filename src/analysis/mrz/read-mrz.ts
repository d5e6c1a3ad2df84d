import { type Details, type FieldName, parse as parseMrz } from 'mrz';

import { toIsoDate } from '../../domain/calendars';
import type { IsoDate } from '../../domain/time';
import type { TextLine } from '../layout/lay-out-pages';
import { findMrzLines } from './find-mrz-lines';

interface MrzValue {
  value: string;
  printedText: string;
  line: TextLine;
  /** False when a check digit fails. */
  isValid: boolean;
}

export interface Mrz {
  documentKind: 'passport' | 'visa' | 'id_card';
  /** The ICAO code of the state that issued an ID card. */
  issuingState: string;
  documentNumber?: MrzValue;
  /** The optional data of an ID card, where Gulf states put the personal number. */
  optionalData?: MrzValue;
  birthDate?: MrzValue;
  expiryDate?: MrzValue;
  /** Given names first. */
  name?: MrzValue;
}

const DOCUMENT_KINDS: Record<string, Mrz['documentKind']> = { P: 'passport', V: 'visa' };
const LETTERS_FOR_DIGITS: Record<string, string> = { 0: 'O', 1: 'I', 2: 'Z', 5: 'S', 6: 'G', 8: 'B' };
/** A two-digit expiry year further ahead than this is in the previous century. */
const MAX_YEARS_TO_EXPIRY = 50;

/** Returns the latest date that `yymmdd` can mean in or before `maxYear`. */
function parseMrzDate(yymmdd: string, maxYear: number): IsoDate | null {
  if (!/^\d{6}$/.test(yymmdd)) return null;
  const [shortYear = 0, month = 0, day = 0] = (yymmdd.match(/../g) ?? []).map(Number);
  return toIsoDate({ year: maxYear - ((maxYear - shortYear) % 100), month, day }, 'gregorian');
}

/**
 * `NEMOONEH<<SARA<<<K<<` gives `SARA NEMOONEH`. What follows the end of the given names is misread fillers.
 */
function parseName(nameText: string): string {
  const [surname = '', givenNames = ''] = nameText
    .replace(/\d/g, (digit) => LETTERS_FOR_DIGITS[digit] ?? '<')
    .replace(/([KLC])\1{2}.*/, '')
    .split('<<');
  return `${givenNames}<${surname}`.split('<').filter(Boolean).join(' ');
}

/**
 * Reads the TD1, TD2 or TD3 zone in `lines`. A failed check digit marks its own field and the document
 * number.
 */
export function readMrz(lines: readonly TextLine[], today: IsoDate): Mrz | null {
  const zone = findMrzLines(lines);
  if (!zone) return null;
  const { details } = parseMrz(zone.texts, { autocorrect: true });
  const getDetail = (field: FieldName): Details | undefined =>
    details.find((detail) => detail.field === field);
  const getValue = (field: FieldName) => getDetail(field)?.value ?? '';
  const passes = (field: FieldName) => getDetail(field)?.valid ?? true;

  const [header = '', dataText = ''] = zone.texts;
  const documentKind = DOCUMENT_KINDS[header.charAt(0)] ?? 'id_card';
  // A visa has no composite check digit, and recognition may have lost it with the fillers before it.
  const hasComposite = documentKind !== 'visa' && !dataText.endsWith('<');
  const passesAllChecks =
    passes('documentNumberCheckDigit') &&
    passes('birthDateCheckDigit') &&
    passes('expirationDateCheckDigit') &&
    (!hasComposite || passes('compositeCheckDigit'));

  const createValue = (
    value: string | null,
    line: TextLine | undefined,
    isValid: boolean,
    printedText?: string,
  ) => (value && line ? { value, line, isValid, printedText: printedText ?? value } : undefined);
  const readDateField = (field: 'birthDate' | 'expirationDate', maxYear: number) =>
    createValue(
      parseMrzDate(getValue(field), maxYear),
      zone.dateLine,
      passes(`${field}CheckDigit`),
      getValue(field),
    );
  const currentYear = Number(today.slice(0, 4));

  return {
    documentKind,
    issuingState: header.slice(2, 5),
    documentNumber: createValue(getValue('documentNumber'), zone.numberLine, passesAllChecks),
    optionalData: createValue(getValue('optional1'), zone.numberLine, passesAllChecks),
    birthDate: readDateField('birthDate', currentYear),
    expiryDate: readDateField('expirationDate', currentYear + MAX_YEARS_TO_EXPIRY),
    name: createValue(parseName(zone.nameText), zone.nameLine, true),
  };
}
