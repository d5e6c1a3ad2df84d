import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useFieldArray, useForm, useWatch } from 'react-hook-form';

import { findMostUsedCurrency } from '../../database/queries/find-most-used-currency';
import type { Category } from '../../domain/document';
import type { Locale } from '../../domain/settings';
import type { Services } from '../../services/services';
import type { DocumentState } from '../../use-cases/documents/document-state';
import {
  createFormValues,
  findHijriCalendar,
  type RowDefaults,
} from '../../use-cases/documents/form/create-form-values';
import {
  createDocumentFormSchema,
  type DocumentFormValues,
} from '../../use-cases/documents/form/document-form-schema';
import { addExpectedRows, type DocumentKind } from '../../use-cases/documents/form/offered-rows';
import { useServices } from '../shared/services-context';

function prepareForm({ database, clock }: Services, stored: DocumentState, locale: Locale) {
  const defaults: RowDefaults = {
    hijriCalendar: findHijriCalendar(stored.fields, locale.calendar),
    currency:
      stored.fields.find((field) => field.currency !== null)?.currency ?? findMostUsedCurrency(database),
  };
  const values = createFormValues(stored, locale);
  return {
    defaults,
    initialValues: { ...values, rows: addExpectedRows(values.rows, stored.document, defaults) },
    resolver: zodResolver(createDocumentFormSchema(clock.getNow().date), undefined, { raw: true }),
  };
}

/** The state of the form. Its initial values are those of the first render, so a synced change resets no input. */
export function useDocumentForm(stored: DocumentState, locale: Locale) {
  const services = useServices();
  const [{ defaults, initialValues, resolver }] = useState(() => prepareForm(services, stored, locale));
  const form = useForm<DocumentFormValues>({ defaultValues: initialValues, resolver, mode: 'onTouched' });
  const rows = useFieldArray({ control: form.control, name: 'rows' });
  const selectedCategory = useWatch({ control: form.control, name: 'category' });

  function getKind(category: Category): DocumentKind {
    return { category, subtype: category === stored.document.category ? stored.document.subtype : null };
  }

  function selectCategory(category: Category): void {
    form.setValue('category', category, { shouldDirty: true });
    rows.replace(addExpectedRows(form.getValues('rows'), getKind(category), defaults));
  }

  return { form, rows, defaults, initialValues, documentKind: getKind(selectedCategory), selectCategory };
}
