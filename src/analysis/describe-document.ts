import { formatMaskedCardNumber, maskCardNumbers } from '../domain/card-number';
import { MAX_TITLE_LENGTH } from '../domain/document';
import type { FieldKey } from '../domain/extracted-field';
import { type Language, mapLanguages } from '../domain/language';
import type { LocalizedText } from '../domain/trilingual';
import { joinDetails } from '../i18n/join-details';
import { formatAmountValue, formatDateValue } from './describe-field';
import { type DocumentFacts, type FieldFacts, findField, hasNothingToPay } from './document-facts';
import type { DocumentType } from './document-types/document-type';
import { getDocumentType } from './document-types/document-types';
import { detectScript } from './text/script';
import { SCRIPT_SUFFIXES } from './wording/field-labels';
import {
  CATEGORY_CLAUSES,
  SUMMARY_CLAUSES,
  type SummaryClause,
  UNCONFIRMED_VALUE,
  UNDATED_SUMMARY,
} from './wording/summary-templates';

type Fields = readonly FieldFacts[];
type ClauseValues = Partial<Record<SummaryClause, string | null>>;

const DEADLINE_KEYS = ['due_date', 'expiry_date', 'payment_date'] as const;

/** Returns the name with `key`. Of a name printed in two scripts, returns the one that suits `language`. */
function getName(fields: Fields, key: FieldKey, language: Language): string | undefined {
  const names = fields
    .filter((field) => field.key === key && (field.qualifier === null || field.qualifier in SCRIPT_SUFFIXES))
    .flatMap((field) => field.value[language] || []);
  const script = language === 'en' ? 'latin' : 'arabic';
  return names.find((name) => detectScript(name) === script) ?? names[0];
}

function writeTitle(type: DocumentType, fields: Fields, language: Language): string {
  const holder = getName(fields, 'holder_name', language);
  const issuer = getName(fields, 'issuing_authority', language);
  const cardNumber = type.category === 'bank_card' ? findField(fields, 'card_number')?.value[language] : null;
  const details = [
    type.name[language],
    type.namedAfter === 'holder' ? (holder ?? issuer) : (issuer ?? holder),
    cardNumber && formatMaskedCardNumber(cardNumber),
  ];
  const title = maskCardNumbers(joinDetails(details, language));
  return title.length > MAX_TITLE_LENGTH ? `${title.slice(0, MAX_TITLE_LENGTH - 1).trimEnd()}…` : title;
}

function fillTemplate(template: string, value: string): string {
  return template.split('{}').join(value);
}

function markIfFlagged(text: string, field: FieldFacts, language: Language): string {
  return field.reviewReasons?.length ? fillTemplate(UNCONFIRMED_VALUE[language], text) : text;
}

function writeDate(field: FieldFacts | undefined, language: Language): string | null {
  return field?.dateValue ? markIfFlagged(formatDateValue(field.dateValue)[language], field, language) : null;
}

function getAmountClause(fields: Fields, language: Language): ClauseValues {
  const field = findField(fields, 'amount');
  if (!field || field.amountMinor === null) return {};
  const amount = formatAmountValue(Math.abs(field.amountMinor), field.currency)[language];
  return { [field.amountMinor < 0 ? 'credit' : 'amount']: markIfFlagged(amount, field, language) };
}

/** Returns the clause for the first deadline of `type` that `fields` have, or else for the issue date. */
function getDateClause(type: DocumentType, fields: Fields, language: Language): ClauseValues {
  const deadlineKeys = type.fields
    .flatMap((rule) => DEADLINE_KEYS.filter((key) => key === rule.key))
    .filter((key) => !(key === 'due_date' && hasNothingToPay(fields)));
  const key = deadlineKeys.find((deadlineKey) => findField(fields, deadlineKey)?.dateValue) ?? 'issue_date';
  return { [key]: writeDate(findField(fields, key), language) };
}

/** One short sentence. It omits the names, which the title and the rows have. */
function writeSummary(type: DocumentType, fields: Fields, language: Language): string {
  const isAboutAmount = type.fields.some((rule) => rule.key === 'amount' && rule.isRequired);
  const values: ClauseValues = {
    subject: findField(fields, 'custom', 'subject')?.value[language],
    ...(isAboutAmount && getAmountClause(fields, language)),
    ...getDateClause(type, fields, language),
    insurance_expiry: writeDate(findField(fields, 'expiry_date', 'insurance'), language),
  };
  const templates = { ...SUMMARY_CLAUSES, ...CATEGORY_CLAUSES[type.category] };
  const clauses = (Object.keys(values) as SummaryClause[]).flatMap((clause) => {
    const value = values[clause];
    return value ? fillTemplate(templates[clause][language], value) : [];
  });
  if (clauses.length === 0) return fillTemplate(UNDATED_SUMMARY[language], type.name[language]);
  return maskCardNumbers(type.name[language] + clauses.join('')).replace(/\.?$/, '.');
}

/** Writes the title and the summary of a document from its current fields. */
export function describeDocument({ category, subtype, fields }: DocumentFacts): {
  title: LocalizedText;
  summary: LocalizedText;
} {
  const type = getDocumentType(category, subtype);
  return {
    title: mapLanguages((language) => writeTitle(type, fields, language)),
    summary: mapLanguages((language) => writeSummary(type, fields, language)),
  };
}
