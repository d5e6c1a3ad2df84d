import { defineState } from './define-state';
import { pressButton, pressMatchingButton } from './page-actions';

// prettier-ignore
const SAMPLE_IDS = ['electricity-bill', 'gas-bill', 'receipt', 'passport', 'emirates-id', 'driving-licence', 'bank-card', 'tenancy-contract', 'school-letter'];
for (const sampleId of SAMPLE_IDS)
  defineState(`document-${sampleId}`, { url: `/document/${sampleId}?samples` });

defineState('document-other-reading', {
  url: '/document/emirates-id?samples',
  reach: async (page, t) => {
    await pressMatchingButton(page, t('document.pages.reveal'));
    await page.getByRole('radio', { checked: false }).click();
  },
});

defineState('document-tasks', {
  url: '/document/car-insurance?samples',
  reach: (page) => page.getByRole('checkbox').last().scrollIntoViewIfNeeded(),
});

defineState('document-card-revealed', {
  url: '/document/bank-card?samples',
  reach: async (page) => {
    await pressMatchingButton(page, '4242');
    await page.getByRole('checkbox').last().scrollIntoViewIfNeeded();
  },
});

defineState('document-review-date', { url: '/document/car-insurance?samples' });

defineState('document-review-values', {
  url: '/document/gas-bill?samples',
  configure: ({ database }) => {
    database.run(
      `update extracted_fields set review_reasons = '["unverified_digits"]' where key in ('due_date', 'amount')`,
    );
  },
});

defineState('document-review-sensitive', {
  url: '/document/emirates-id?samples',
  configure: ({ database }) => {
    database.run(
      `update extracted_fields set review_reasons = '["checksum_failed"]' where key = 'document_number'`,
    );
  },
});

defineState('document-review-reasons', {
  url: '/document/phone-bill?samples',
  reach: async (page, t) => {
    await pressMatchingButton(page, t('common.actions.edit'));
    await page.getByPlaceholder(t('document.form.datePlaceholder')).first().clear();
    await pressMatchingButton(page, t('common.actions.save'));
    await page.getByText(t('document.review.documentTitle')).waitFor();
  },
});

defineState('document-no-images', {
  url: '/document/new?paid',
  reach: async (page, t) => {
    await page.getByLabel(t('document.form.title'), { exact: true }).fill('Gym membership');
    await page.getByPlaceholder(t('document.form.datePlaceholder')).first().fill('25/3/2028');
    await pressMatchingButton(page, t('document.form.addCustomRow'));
    await page.getByLabel(t('document.form.customLabel')).fill('Branch');
    await page.getByLabel(t('document.form.customValue'), { exact: true }).fill('Marina Walk');
    await pressMatchingButton(page, t('common.actions.save'));
    await page.getByText(t('document.pages.none')).waitFor();
    await page.getByRole('radio', { checked: false }).click();
  },
});

defineState('document-downloading', {
  url: '/document/car-insurance?samples',
  configure: ({ imageStore }) => imageStore.listFileNames().forEach(imageStore.deleteImage),
});

defineState('document-archived', {
  url: '/document/tenancy-contract?samples',
  reach: async (page, t) => {
    await pressMatchingButton(page, t('common.actions.more'));
    await pressMatchingButton(page, t('document.menu.archive'));
  },
});

const severalPagesState: Parameters<typeof defineState>[1] = {
  url: '/document/electricity-bill?samples',
  configure: ({ database }) => {
    database.run(`update page_images set document_id = 'electricity-bill' where document_id like '%-bill'`);
  },
};
defineState('document-several-pages', severalPagesState);

defineState('document-zoom', {
  ...severalPagesState,
  reach: async (page, t) => {
    await pressMatchingButton(page, t('document.pages.position', { number: 1, total: 3 }));
    await pressMatchingButton(page, t('document.pages.next'));
  },
});

defineState('document-menu', {
  url: '/document/electricity-bill?samples',
  reach: (page, t) => pressMatchingButton(page, t('common.actions.more')),
});

defineState('document-delete', {
  url: '/document/electricity-bill?samples',
  reach: async (page, t) => {
    await pressMatchingButton(page, t('common.actions.more'));
    await pressMatchingButton(page, t('document.menu.delete'));
  },
});

defineState('document-paid-action', {
  url: '/document/electricity-bill?samples',
  reach: (page, t) => pressButton(page, t('document.share')),
});
defineState('document-not-found', { url: '/document/unknown' });
