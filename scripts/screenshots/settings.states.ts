import { defineState } from './define-state';

defineState('settings-free', { url: '/settings' });

defineState('settings-language', {
  url: '/settings',
  reach: (page, t) => page.getByText(t('settings.language.title'), { exact: true }).click(),
});

defineState('settings-calendar', {
  url: '/settings',
  reach: (page, t) => page.getByText(t('settings.calendar'), { exact: true }).click(),
});

defineState('settings-privacy', {
  url: '/settings',
  reach: (page, t) => page.getByText(t('common.appName')).last().scrollIntoViewIfNeeded(),
});
