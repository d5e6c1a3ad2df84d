import type { Page } from '@playwright/test';

import { deriveId } from '../../src/domain/derive-id';
import { CALENDARS } from '../../src/domain/time';
import type { Translate } from '../../src/i18n/translator';
import { defineState } from './define-state';
import { pressMatchingButton } from './page-actions';

function getTaskUrl(documentId: string, action: string): string {
  return `/task/${deriveId(documentId, 'task', action)}?samples`;
}

function scrollToEnd(page: Page, t: Translate): Promise<void> {
  return page.getByText(t('tasks.editor.delete')).scrollIntoViewIfNeeded();
}

const BILL_TASK_URL = getTaskUrl('electricity-bill', 'pay');
const RENEWAL_TASK_URL = getTaskUrl('emirates-id', 'renew');
const YEAR = /^\p{Nd}{4}$/u;

defineState('task-editor-new', { url: '/task/new' });
defineState('task-editor-existing', { url: BILL_TASK_URL });
defineState('task-editor-unconfirmed', { url: getTaskUrl('car-insurance', 'renew') });
defineState('task-editor-reminders', { url: RENEWAL_TASK_URL, reach: scrollToEnd });
defineState('task-editor-no-reminder', { url: getTaskUrl('bank-card', 'renew'), reach: scrollToEnd });
defineState('task-editor-not-found', { url: '/task/unknown' });

for (const calendar of CALENDARS) {
  defineState(`task-editor-${calendar}`, {
    url: BILL_TASK_URL,
    reach: (page, t) => page.getByRole('radio', { name: t(`common.calendars.${calendar}`) }).click(),
  });
}

defineState('task-editor-years', { url: BILL_TASK_URL, reach: (page) => pressMatchingButton(page, YEAR) });

defineState('task-editor-months', {
  url: BILL_TASK_URL,
  async reach(page) {
    await pressMatchingButton(page, YEAR);
    await page.getByRole('radio', { name: YEAR }).last().click();
  },
});

defineState('task-editor-time-sheet', {
  url: BILL_TASK_URL,
  reach: (page, t) => pressMatchingButton(page, t('tasks.editor.allDay')),
});

defineState('task-editor-timed', {
  url: BILL_TASK_URL,
  configure: ({ alarmRestrictions }) => {
    alarmRestrictions.status.canScheduleExactAlarms = false;
  },
  async reach(page, t) {
    await pressMatchingButton(page, t('tasks.editor.allDay'));
    await pressMatchingButton(page, t('tasks.editor.setTime', { time: '' }));
    await scrollToEnd(page, t);
  },
});

defineState('task-editor-early-reminders', {
  url: RENEWAL_TASK_URL,
  reach: (page, t) => pressMatchingButton(page, t('tasks.editor.earlyReminders')),
});

defineState('task-editor-repeat', {
  url: BILL_TASK_URL,
  reach: (page, t) => pressMatchingButton(page, t('tasks.editor.repeat')),
});

defineState('task-editor-validation', {
  url: '/task/new',
  reach: (page, t) => pressMatchingButton(page, t('common.actions.save')),
});
defineState('task-editor-long-text', {
  url: '/task/new',
  async reach(page, t) {
    await page
      .getByLabel(t('tasks.editor.title'), { exact: true })
      .fill('Transfer the second instalment of the rent to Creekside Properties');
    await page.getByLabel(t('tasks.editor.note'), { exact: true }).fill('Card 4242 4242 4242 4242');
  },
});
