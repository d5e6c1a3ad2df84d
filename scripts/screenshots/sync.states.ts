import type { Page } from '@playwright/test';

import type { Translate } from '../../src/i18n/translator';
import { defineState } from './define-state';
import { scrollToHeading } from './page-actions';

const SYNC_URL = '/sync?samples';

async function waitUntilSynced(page: Page, t: Translate): Promise<void> {
  await page.getByText(t('sync.status.synced'), { exact: true }).waitFor();
}

async function turnSyncOff(page: Page, t: Translate): Promise<void> {
  await waitUntilSynced(page, t);
  await page.getByRole('switch', { name: t('sync.title') }).click();
  await page.getByRole('button', { name: t('sync.turnOff.confirm') }).click();
}

defineState('sync-on', {
  url: '/settings?samples',
  reach: (page, t) => scrollToHeading(page, t('sync.section')),
});

defineState('sync-progress', {
  url: SYNC_URL,
  configure: ({ cloudStore }) => {
    let saveCount = 0;
    cloudStore.transport = async (send, requestName) => {
      if (requestName === 'saveRecords' && ++saveCount === 3) await new Promise(() => undefined);
      return send();
    };
  },
});

defineState('sync-signed-out', { url: SYNC_URL, configure: ({ cloudStore }) => cloudStore.setAccount(null) });

defineState('sync-storage-full-and-newer-version', {
  url: SYNC_URL,
  configure: ({ cloudStore }) => {
    const account = cloudStore.getAccount();
    account.createZone();
    account.saveRecords([
      {
        recordName: 'Task_1',
        payload: '{"version":2}',
        systemFields: null,
        image: null,
        removesImage: false,
      },
    ]);
    account.limits.quotaByteCount = 0;
  },
});

defineState('sync-android', {
  url: SYNC_URL,
  configure: (services) => void Object.assign(services, { cloudStore: null }),
});

defineState('sync-off-confirmation', {
  url: SYNC_URL,
  reach: (page, t) => page.getByRole('switch', { name: t('sync.title') }).click(),
});

defineState('sync-off', { url: SYNC_URL, reach: turnSyncOff });

defineState('sync-removal-confirmation', {
  url: SYNC_URL,
  reach: async (page, t) => {
    await turnSyncOff(page, t);
    await page.getByText(t('sync.removal.row')).click();
  },
});

defineState('sync-account-changed', {
  url: SYNC_URL,
  reach: async (page, t) => {
    await waitUntilSynced(page, t);
    await page.evaluate(() => {
      const { cloudStore } = window.devServices;
      cloudStore.setAccount({ ...cloudStore.getAccount(), id: 'other-account' });
    });
  },
});

defineState('sync-paused-dashboard', {
  url: '/?samples',
  configure: ({ cloudStore }) => {
    cloudStore.transport = async (send, requestName) => {
      if (requestName === 'fetchChanges') cloudStore.getAccount().deleteZone();
      return send();
    };
  },
});

defineState('sync-failing-dashboard', {
  url: '/?samples',
  configure: ({ cloudStore, database }) => {
    cloudStore.getAccount().limits.quotaByteCount = 0;
    database.run('insert into sync_state (has_zone, has_newer_records, failing_since) values (0, 0, 0)');
  },
});
