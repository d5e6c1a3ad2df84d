import type { Page } from '@playwright/test';

import type { Translate } from '../../src/i18n/translator';
import { defineState } from './define-state';
import { pressButton } from './page-actions';

const searchFor = (searchText: string) => (page: Page, t: Translate) =>
  page.getByLabel(t('library.search.label')).fill(searchText);

const openScope = (scope: 'expiring' | 'review' | 'archived') => (page: Page, t: Translate) =>
  page
    .getByRole('button', { name: t(`library.scopes.${scope}`, { total: '' }) })
    .first()
    .click();

async function selectTwoDocuments(page: Page, t: Translate) {
  await pressButton(page, t('library.selection.start'));
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(3).click();
}

defineState('dashboard-empty', { url: '/' });
defineState('dashboard-filled', { url: '/?samples' });
defineState('dashboard-recent-documents', {
  url: '/?samples',
  reach: (page, t) => page.getByText(t('deadline.expired'), { exact: true }).scrollIntoViewIfNeeded(),
});
defineState('dashboard-tasks-without-documents', {
  url: '/documents?samples&paid',
  async reach(page, t) {
    await pressButton(page, t('library.selection.start'));
    await pressButton(page, t('library.selection.selectAll'));
    await pressButton(page, t('common.actions.delete'));
    await pressButton(page, t('library.selection.confirmDelete'));
    await page.getByLabel(t('common.tabs.home')).click();
  },
});

defineState('dashboard-all-done', {
  url: '/?samples',
  configure: ({ database }) => {
    database.run('update tasks set completed_at = created_at');
  },
});

defineState('documents-empty', { url: '/documents' });
defineState('documents-filled', { url: '/documents?samples' });
defineState('documents-search', { url: '/documents?samples', reach: searchFor('۴۱') });
defineState('documents-no-results', { url: '/documents?samples', reach: searchFor('mortgage') });
defineState('documents-expiring', { url: '/documents?samples', reach: openScope('expiring') });
defineState('documents-to-review', { url: '/documents?samples', reach: openScope('review') });
defineState('documents-archive-empty', { url: '/documents?samples', reach: openScope('archived') });

for (const sheetName of ['person', 'kind', 'sort'] as const) {
  defineState(`documents-${sheetName}-options`, {
    url: '/documents?samples',
    reach: (page, t) => pressButton(page, t(`library.${sheetName}.title`)),
  });
}

defineState('documents-selection', { url: '/documents?samples&paid', reach: selectTwoDocuments });
defineState('documents-delete-confirmation', {
  url: '/documents?samples&paid',
  async reach(page, t) {
    await selectTwoDocuments(page, t);
    await pressButton(page, t('common.actions.delete'));
  },
});
defineState('documents-archive', {
  url: '/documents?samples&paid',
  async reach(page, t) {
    await selectTwoDocuments(page, t);
    await pressButton(page, t('library.selection.archive'));
    await openScope('archived')(page, t);
  },
});
defineState('documents-side-by-side', {
  url: '/documents?samples',
  async reach(page, t) {
    await page.setViewportSize({ width: 1080, height: 844 });
    await page.getByText(t('library.detailPlaceholder.title')).waitFor();
    await page.getByText('Al Waha').click();
  },
});

defineState('documents-picker', {
  url: '/task/new?samples',
  reach: (page, t) => page.getByText(t('tasks.editor.noDocument'), { exact: true }).click(),
});
