/** The rules of the document form. The screen and the use cases validate with the same schema. */
import { z } from 'zod';

import { trimTypedText } from '../../../domain/clean-typed-text';
import { toAsciiDigits } from '../../../domain/digits';
import { CATEGORIES, MAX_TITLE_LENGTH } from '../../../domain/document';
import { DATE_FIELD_KEYS, FIELD_KEYS } from '../../../domain/extracted-field';
import { LANGUAGES } from '../../../domain/language';
import { CALENDARS, type IsoDate } from '../../../domain/time';
import { parseTypedAmount } from './parse-typed-amount';
import { parseTypedDate } from './parse-typed-date';
import { hasText } from './readings';

export const MAX_TEXT_LENGTH = 1000;
const CARD_NUMBER = /^(?:\d[\s.-]*){12,19}$/;
const SECURITY_CODE_LABEL = /\bcv[vc]2?\b/i;

/** The message of each issue is one of these codes. */
export const DOCUMENT_FORM_ERRORS = [
  'titleRequired',
  'lineTooLong',
  'textTooLong',
  'labelRequired',
  'valueRequired',
  'cardNumberInvalid',
  'securityCodeNotStored',
  'dateUnreadable',
  'dateImpossible',
  'amountUnreadable',
  'amountNegative',
  'amountAmbiguous',
  'amountTooLarge',
  'amountNoDecimals',
  'amountTwoDecimals',
  'amountThreeDecimals',
] as const;
type DocumentFormError = (typeof DOCUMENT_FORM_ERRORS)[number];

function addError(context: z.RefinementCtx, path: string[], message: DocumentFormError): never {
  context.addIssue({ code: 'custom', path, message });
  return z.NEVER;
}

function limitLength(maxLength: number, error: DocumentFormError) {
  return z.string().refine((text) => [...trimTypedText(text)].length <= maxLength, error);
}

function createReadingsSchema(textSchema: z.ZodString) {
  return z.object({ en: textSchema.nullable(), ar: textSchema.nullable(), fa: textSchema.nullable() });
}

const lineSchema = limitLength(MAX_TITLE_LENGTH, 'lineTooLong');
const textSchema = limitLength(MAX_TEXT_LENGTH, 'textTooLong');

const titleSchema = createReadingsSchema(lineSchema).superRefine((title, context) => {
  for (const language of LANGUAGES) {
    const isMissing = title[language] === null ? !hasText(title) : trimTypedText(title[language]) === '';
    if (isMissing) addError(context, [language], 'titleRequired');
  }
});

/** `fieldId` is null until the row is stored. A row without text is valid and is not stored. */
const rowSchema = z.object({
  fieldId: z.string().nullable(),
  key: z.enum(FIELD_KEYS),
  qualifier: z.string().nullable(),
});

const verbatimRowSchema = rowSchema.extend({ kind: z.literal('verbatim'), text: textSchema });

const cardRowSchema = rowSchema
  .extend({ kind: z.literal('card'), text: z.string() })
  .superRefine((row, context) => {
    const text = toAsciiDigits(trimTypedText(row.text));
    if (text !== '' && !CARD_NUMBER.test(text)) addError(context, ['text'], 'cardNumberInvalid');
  });

const freeTextRowSchema = rowSchema.extend({
  kind: z.literal('free_text'),
  value: createReadingsSchema(textSchema),
});

const customRowSchema = freeTextRowSchema
  .extend({ kind: z.literal('custom'), label: createReadingsSchema(lineSchema) })
  .superRefine(({ label, value }, context) => {
    const isSecurityCode = LANGUAGES.some((language) => SECURITY_CODE_LABEL.test(label[language] ?? ''));
    for (const language of LANGUAGES) {
      if (hasText(value) && !hasText(label)) addError(context, ['label', language], 'labelRequired');
      if (isSecurityCode) addError(context, ['value', language], 'securityCodeNotStored');
      else if (hasText(label) && !hasText(value)) addError(context, ['value', language], 'valueRequired');
    }
  });

const amountRowSchema = rowSchema
  .extend({
    kind: z.literal('amount'),
    text: z.string(),
    currency: z.string().nullable(),
    isCredit: z.boolean(),
  })
  .transform((row, context) => {
    const amount = trimTypedText(row.text) === '' ? null : parseTypedAmount(row.text, row.currency);
    return amount && 'error' in amount ? addError(context, ['text'], amount.error) : { ...row, amount };
  });

function createDateRowSchema(today: IsoDate) {
  return rowSchema
    .extend({
      kind: z.literal('date'),
      key: z.enum(DATE_FIELD_KEYS),
      text: z.string(),
      hijriCalendar: z.enum(CALENDARS).nullable(),
    })
    .transform((row, context) => {
      const date = trimTypedText(row.text) === '' ? null : parseTypedDate(row, today);
      return date && 'error' in date ? addError(context, ['text'], date.error) : { ...row, date };
    });
}

/** `today` decides the century of a two-digit year and the calendar of a Hijri year. */
export function createDocumentFormSchema(today: IsoDate) {
  return z.object({
    title: titleSchema,
    summary: createReadingsSchema(textSchema),
    category: z.enum(CATEGORIES),
    personName: lineSchema,
    rows: z.array(
      z.discriminatedUnion('kind', [
        createDateRowSchema(today),
        amountRowSchema,
        verbatimRowSchema,
        cardRowSchema,
        freeTextRowSchema,
        customRowSchema,
      ]),
    ),
  });
}

type DocumentFormSchema = ReturnType<typeof createDocumentFormSchema>;
export type DocumentFormValues = z.input<DocumentFormSchema>;
export type RowValues = DocumentFormValues['rows'][number];
export type ParsedRow = z.output<DocumentFormSchema>['rows'][number];
