import type { Page } from '@playwright/test';

import type { DevServices } from '../../dev/create-dev-services';
import type { Translate } from '../../src/i18n/translator';
import { defineState } from './define-state';

function denyPermission({ notifications }: DevServices): void {
  notifications.permission = 'denied';
}

function resetPermission({ notifications }: DevServices): void {
  notifications.permission = 'requestable';
}

function scrollToSection(page: Page, t: Translate): Promise<void> {
  return page
    .getByRole('heading', { name: t('reminders.settings.section') })
    .evaluate((heading) => heading.scrollIntoView());
}

defineState('reminders-prompt', { url: '/tasks?samples', configure: resetPermission });
defineState('reminders-denied-banner', { url: '/tasks?samples', configure: denyPermission });
defineState('reminders-settings-denied', {
  url: '/settings',
  configure: denyPermission,
  reach: scrollToSection,
});
defineState('reminders-settings-requestable', {
  url: '/settings',
  configure: resetPermission,
  reach: scrollToSection,
});

defineState('reminders-settings-android', {
  url: '/settings',
  configure: ({ alarmRestrictions }) => {
    alarmRestrictions.status.canScheduleExactAlarms = false;
    alarmRestrictions.status.isExemptFromHibernation = false;
  },
  reach: scrollToSection,
});
