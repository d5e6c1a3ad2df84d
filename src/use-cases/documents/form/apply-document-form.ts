import isEqual from 'fast-deep-equal';

import { getFieldLabel } from '../../../analysis/describe-field';
import { findField } from '../../../analysis/document-facts';
import { cleanTypedText } from '../../../domain/clean-typed-text';
import { deriveFieldId } from '../../../domain/derive-record-ids';
import type { Document } from '../../../domain/document';
import type { ExtractedField } from '../../../domain/extracted-field';
import { EMPTY_FIELD } from '../../../domain/records';
import { createTrilingual } from '../../../domain/trilingual';
import type { Services } from '../../../services/services';
import { assertPaidPlan } from '../../plan/plan-limits';
import type { DocumentState } from '../document-state';
import { editReadings } from '../edit-readings';
import { markReviewed } from '../set-field-value';
import { applyRow } from './apply-row';
import { createDocumentFormSchema, type DocumentFormValues, type RowValues } from './document-form-schema';
import { getReadingEdits } from './readings';

function findRow({ rows }: DocumentFormValues, fieldId: string | null): RowValues | undefined {
  return fieldId === null ? undefined : rows.find((row) => row.fieldId === fieldId);
}

function applyDocumentValues(
  stored: Document,
  initial: DocumentFormValues,
  values: DocumentFormValues,
): Document {
  const { category, personName } = values;
  return {
    ...stored,
    title: editReadings(stored.title, getReadingEdits(initial.title, values.title)),
    summary: editReadings(stored.summary, getReadingEdits(initial.summary, values.summary)),
    ...(category !== initial.category && { category, subtype: null, categoryEdited: true }),
    ...(personName !== initial.personName && {
      personName: cleanTypedText(personName) || null,
      personNameEdited: true,
    }),
  };
}

function createField(services: Services, document: Document, row: RowValues, order: number): ExtractedField {
  const { key, qualifier } = row;
  const isCustom = row.kind === 'custom';
  return {
    ...EMPTY_FIELD,
    id: row.fieldId ?? (isCustom ? services.generateId() : deriveFieldId(document.id, row)),
    documentId: document.id,
    key,
    qualifier,
    label: createTrilingual(getFieldLabel(key, document.category, qualifier)),
    isCustom,
    masked: key === 'card_number',
    order,
  };
}

function relabelField(field: ExtractedField, { category }: Document): ExtractedField {
  if (field.isCustom) return field;
  return { ...field, label: createTrilingual(getFieldLabel(field.key, category, field.qualifier)) };
}

/** After a change of either date, flags an expiry date that precedes the issue date, or clears that flag. */
function checkDateOrder(previousFields: ExtractedField[], fields: ExtractedField[]): ExtractedField[] {
  const getDates = (list: ExtractedField[]) => [
    findField(list, 'issue_date')?.dateValue,
    findField(list, 'expiry_date')?.dateValue,
  ];
  if (isEqual(getDates(previousFields), getDates(fields))) return fields;
  const [issueDate, expiryDate] = getDates(fields);
  const expiryField = findField(fields, 'expiry_date');
  return fields.map((field) => {
    if (field !== expiryField) return field;
    const otherReasons = field.reviewReasons.filter((reason) => reason !== 'expiry_before_issue');
    const isReversed = issueDate && expiryDate && expiryDate < issueDate;
    return { ...field, reviewReasons: isReversed ? [...otherReasons, 'expiry_before_issue'] : otherReasons };
  });
}

/**
 * Returns `stored` with what the user changed from `initialValues` to `values`. Throws a `ZodError` for invalid
 * values, and `UpgradeRequiredError` for a new custom row on the free plan.
 */
export function applyDocumentForm(
  services: Services,
  stored: DocumentState,
  initialValues: DocumentFormValues,
  values: DocumentFormValues,
): DocumentState {
  const changedRows = values.rows.filter((row) => !isEqual(row, findRow(initialValues, row.fieldId)));
  const { rows } = createDocumentFormSchema(services.clock.getNow().date).parse({
    ...values,
    rows: changedRows,
  });
  const document = applyDocumentValues(stored.document, initialValues, values);

  const isRemoved = ({ id }: ExtractedField) => findRow(initialValues, id) && !findRow(values, id);
  const isCategoryChanged = document.category !== stored.document.category;
  const fieldsById = new Map(
    stored.fields
      .filter((field) => !isRemoved(field))
      .map((field) => [field.id, isCategoryChanged ? relabelField(field, document) : field]),
  );
  const nextOrder = Math.max(-1, ...stored.fields.map((field) => field.order)) + 1;

  rows.forEach((row, rowIndex) => {
    const storedField = row.fieldId === null ? undefined : fieldsById.get(row.fieldId);
    const baseField = storedField ?? createField(services, document, row, nextOrder + rowIndex);
    const field = applyRow(
      baseField,
      storedField && findRow(initialValues, row.fieldId),
      row,
      document.subtype,
    );
    if (field?.isCustom && !storedField) assertPaidPlan(services.database, 'custom_rows');
    if (field) fieldsById.set(field.id, markReviewed(field));
    else if (storedField) fieldsById.delete(storedField.id);
  });
  return { document, fields: checkDateOrder(stored.fields, [...fieldsById.values()]) };
}
