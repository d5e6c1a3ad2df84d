import type { Page } from '@playwright/test';

import { getFieldLabel } from '../../src/analysis/describe-field';
import type { FieldKey } from '../../src/domain/extracted-field';
import type { Language } from '../../src/domain/language';
import { defineState } from './define-state';
import { pressButton, scrollToHeading } from './page-actions';

const BILL_URL = '/document/phone-bill/edit?samples&paid';

const getInput = (page: Page, label: string) => page.getByLabel(label, { exact: true });
const getBillInput = (page: Page, key: FieldKey, language: Language) =>
  getInput(page, getFieldLabel(key, 'bill')[language]);

defineState('edit-manual-entry', { url: '/document/new?samples' });

defineState('edit-category', {
  url: '/document/new',
  reach: (page, t) => page.getByText(t('common.categories.other'), { exact: true }).click(),
});

defineState('edit-sensitive', { url: '/document/bank-card/edit?samples' });

defineState('edit-other-reading', {
  url: '/document/emirates-id/edit?samples',
  reach: async (page, t) => {
    await page.getByRole('radio', { checked: false }).click();
    await scrollToHeading(page, t('document.form.details'));
  },
});

defineState('edit-flagged-row', {
  url: '/document/car-insurance/edit?samples',
  reach: (page, t) => scrollToHeading(page, t('document.form.details')),
});

defineState('edit-typed-values', {
  url: BILL_URL,
  reach: async (page, t, language) => {
    await getBillInput(page, 'amount', language).fill('١٢٥٠٫٥');
    await getBillInput(page, 'due_date', language).fill('3/4/27');
    await getBillInput(page, 'issue_date', language).fill('۱۴۰۵/۱۰/۰۱');
    await scrollToHeading(page, t('document.form.details'));
  },
});

defineState('edit-date-picker', {
  url: BILL_URL,
  reach: (page, t, language) =>
    getInput(
      page,
      t('document.form.pickDate', { label: getFieldLabel('due_date', 'bill')[language] }),
    ).click(),
});

defineState('edit-custom-row', {
  url: BILL_URL,
  reach: async (page, t) => {
    await page.getByText(t('document.form.addCustomRow')).click();
    await getInput(page, t('document.form.customValue')).fill('4242 4242 4242 4242');
    await pressButton(page, t('common.actions.save'));
    await scrollToHeading(page, t('document.form.details'));
  },
});

defineState('edit-add-row', {
  url: BILL_URL,
  reach: (page, t) => page.getByText(t('document.form.addRow'), { exact: true }).click(),
});

defineState('edit-validation', {
  url: BILL_URL,
  reach: async (page, t, language) => {
    await getInput(page, t('document.form.title')).fill('');
    await getBillInput(page, 'amount', language).fill('12.345');
    await getBillInput(page, 'due_date', language).fill('31/02/2027');
    await getBillInput(page, 'issue_date', language).fill('12/2');
    await pressButton(page, t('common.actions.save'));
    await page.getByRole('radiogroup').evaluate((readingSwitch) => readingSwitch.scrollIntoView());
  },
});

defineState('edit-validation-limits', {
  url: BILL_URL,
  reach: async (page, t, language) => {
    await getInput(page, t('document.form.title')).fill(`${t('common.categories.bill')} `.repeat(32));
    await getBillInput(page, 'amount', language).fill('-5');
    await pressButton(page, t('common.actions.save'));
    await page.getByRole('radiogroup').evaluate((readingSwitch) => readingSwitch.scrollIntoView());
  },
});
defineState('edit-discard', {
  url: BILL_URL,
  reach: async (page, t, language) => {
    await getBillInput(page, 'amount', language).fill('99');
    await pressButton(page, t('common.actions.cancel'));
  },
});
