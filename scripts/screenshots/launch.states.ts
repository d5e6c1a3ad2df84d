import { readFileSync } from 'node:fs';

import { COLORS } from '../../src/ui/theme/tokens';
import { defineState } from './define-state';

// The system draws the splash screen, so this page only shows its image on both backgrounds.
defineState('launch-splash', {
  url: '/',
  reach: (page) =>
    page.setContent(`
      <body style="margin: 0; height: 100vh; display: grid; place-items: center; color-scheme: light dark;
        background: light-dark(${COLORS.light.background}, ${COLORS.dark.background})">
        <img width="112" src="data:image/png;base64,${readFileSync('assets/images/splash.png', 'base64')}">
      </body>`),
});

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
