import { buildRow } from '../../../../test/document-fixtures';
import { EMPTY_CUSTOM_ROW, EMPTY_FORM_VALUES, EMPTY_READINGS } from './create-form-values';
import { createDocumentFormSchema, type DocumentFormValues } from './document-form-schema';

const inEnglish = (text: string) => ({ ...EMPTY_READINGS, en: text });

function listIssues(values: Partial<DocumentFormValues>): string[] {
  const result = createDocumentFormSchema('2027-01-09').safeParse({
    ...EMPTY_FORM_VALUES,
    title: inEnglish('Lease'),
    ...values,
  });
  return result.error?.issues.map(({ path, message }) => `${path.join('.')}: ${message}`) ?? [];
}

describe('the document form', () => {
  it.each<[string, Partial<DocumentFormValues>]>([
    ['a title of 120 characters', { title: inEnglish('🏠'.repeat(120)) }],
    ['empty rows', { rows: [buildRow('due_date', {}), buildRow('amount', {}), EMPTY_CUSTOM_ROW] }],
    ['a card number in Persian digits', { rows: [buildRow('card_number', { text: '۶۰۳۷-۹۹۱۲-۳۴۵۶-۷۸۹۰' })] }],
  ])('accepts %s', (_case, values) => {
    expect(listIssues(values)).toEqual([]);
  });

  it.each<[string, Partial<DocumentFormValues>]>([
    ['title.en: titleRequired', { title: EMPTY_READINGS }],
    ['title.ar: titleRequired', { title: { ...inEnglish('Lease'), ar: '  ' } }],
    ['title.en: lineTooLong', { title: inEnglish('x'.repeat(121)) }],
    ['summary.en: textTooLong', { summary: inEnglish('x'.repeat(1001)) }],
    ['rows.0.text: dateImpossible', { rows: [buildRow('due_date', { text: '31/02/2027' })] }],
    ['rows.0.text: amountNegative', { rows: [buildRow('amount', { text: '-1' })] }],
    ['rows.0.text: cardNumberInvalid', { rows: [buildRow('card_number', { text: '4111' })] }],
    ['rows.0.label.en: labelRequired', { rows: [{ ...EMPTY_CUSTOM_ROW, value: inEnglish('42') }] }],
    ['rows.0.value.en: valueRequired', { rows: [{ ...EMPTY_CUSTOM_ROW, label: inEnglish('Meter') }] }],
    [
      'rows.0.value.en: securityCodeNotStored',
      { rows: [{ ...EMPTY_CUSTOM_ROW, label: inEnglish('CVV2'), value: inEnglish('737') }] },
    ],
  ])('reports %s', (expectedIssue, values) => {
    expect(listIssues(values)).toContain(expectedIssue);
  });
});
