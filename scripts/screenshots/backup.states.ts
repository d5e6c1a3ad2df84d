import type { Page } from '@playwright/test';

import type { Language } from '../../src/domain/language';
import type { MessageKey, Translate } from '../../src/i18n/translator';
import { defineState } from './define-state';
import { pressButton } from './page-actions';

const BACKUP_URL = '/backup?samples';
const PASSPHRASE = 'the blue folder at home';

async function submitBackup(page: Page, t: Translate): Promise<void> {
  await page.getByLabel(t('backup.passphrase.label'), { exact: true }).fill(PASSPHRASE);
  await page.getByLabel(t('backup.passphrase.repeatLabel')).fill(PASSPHRASE);
  await pressButton(page, t('backup.create.submit'));
}

/** Backs up the samples, then restores the downloaded file into an empty app and waits for `expectedMessage`. */
function createRestoreSteps(passphrase: string, expectedMessage: MessageKey) {
  return async (page: Page, t: Translate, language: Language) => {
    const [download] = await Promise.all([page.waitForEvent('download'), submitBackup(page, t)]);
    const filePath = await download.path();
    await page.goto(`/restore?language=${language}`);
    const fileRow = page.getByText(t('backup.restore.chooseFile'));
    await fileRow.waitFor();
    const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), fileRow.click()]);
    await fileChooser.setFiles(filePath);
    await page.getByText(t('backup.restore.fileChosen')).waitFor();
    await page.getByLabel(t('backup.passphrase.label'), { exact: true }).fill(passphrase);
    await pressButton(page, t('backup.restore.submit'));
    await page.getByText(t(expectedMessage)).waitFor();
  };
}

defineState('backup-form', { url: '/backup' });

defineState('backup-validation', {
  url: '/backup',
  reach: async (page, t) => {
    await page.getByLabel(t('backup.passphrase.label'), { exact: true }).fill('short');
    await pressButton(page, t('backup.create.submit'));
  },
});

defineState('backup-progress', {
  url: BACKUP_URL,
  configure: ({ imageStore }) => {
    let remainingImageCount = imageStore.listFileNames().length;
    const { readImage } = imageStore;
    imageStore.readImage = (fileName) =>
      --remainingImageCount > 1 ? readImage(fileName) : new Promise(() => undefined);
  },
  reach: submitBackup,
});

defineState('backup-made', {
  url: BACKUP_URL,
  reach: async (page, t) => {
    await submitBackup(page, t);
    await page.getByText(t('backup.create.doneTitle'), { exact: true }).waitFor();
  },
});

defineState('backup-failed', {
  url: '/backup',
  configure: ({ fileSystem }) => fileSystem.limitWrites(0),
  reach: submitBackup,
});

defineState('backup-restore-form', { url: '/restore' });

defineState('backup-restore-wrong-passphrase', {
  url: '/backup',
  reach: createRestoreSteps('another passphrase', 'backup.passphrase.wrong'),
});

defineState('backup-restore-rejected', {
  url: '/backup',
  configure: ({ encryptedArchives }) => {
    const { openArchive } = encryptedArchives;
    encryptedArchives.openArchive = async (uri, passphrase) => ({
      ...(await openArchive(uri, passphrase)),
      readEntry: async () => new TextEncoder().encode('{"format":"document-reminder-backup","version":2}'),
    });
  },
  reach: createRestoreSteps(PASSPHRASE, 'backup.restore.errors.newer_version.title'),
});

defineState('backup-restore-progress', {
  url: '/backup',
  configure: ({ encryptedArchives }) => {
    encryptedArchives.openArchive = () => new Promise(() => undefined);
  },
  reach: createRestoreSteps(PASSPHRASE, 'backup.restore.progress'),
});

defineState('backup-restored', {
  url: BACKUP_URL,
  reach: createRestoreSteps(PASSPHRASE, 'backup.restore.doneTitle'),
});
