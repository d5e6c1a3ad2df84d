import { defineState } from './define-state';

defineState('launch-database-error', {
  url: '/',
  configure: () => {
    throw new Error('file is not a database');
  },
});

defineState('launch-locked', {
  url: '/settings',
  reach: async (page, t) => {
    await page.getByRole('switch', { name: t('settings.appLock.title') }).click();
    await page.evaluate(() => {
      Object.defineProperty(document, 'hidden', { value: true });
      document.dispatchEvent(new Event('visibilitychange'));
    });
  },
});

defineState('launch-link-not-found', { url: '/unknown' });
