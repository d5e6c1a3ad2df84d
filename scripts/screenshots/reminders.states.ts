import type { Page } from '@playwright/test';

import type { DevServices } from '../../dev/create-dev-services';
import type { Translate } from '../../src/i18n/translator';
import { defineState } from './define-state';
import { scrollToHeading } from './page-actions';

function denyPermission({ notifications }: DevServices): void {
  notifications.permission = 'denied';
}

function resetPermission({ notifications }: DevServices): void {
  notifications.permission = 'requestable';
}

function scrollToSection(page: Page, t: Translate): Promise<void> {
  return scrollToHeading(page, t('reminders.settings.section'));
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
