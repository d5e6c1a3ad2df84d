import type { Page } from '@playwright/test';

import { MAX_PAGE_COUNT } from '../../src/domain/document';
import type { Translate } from '../../src/i18n/translator';
import { defineState } from './define-state';
import { importSamples } from './import-samples';
import { pressButton } from './page-actions';

async function takePhoto(page: Page, t: Translate): Promise<void> {
  await pressButton(page, t('capture.camera.shutter'));
  await page.getByText(t('capture.corners.title')).waitFor();
}

async function selectSecondPage(page: Page, t: Translate): Promise<void> {
  await importSamples(page, t, ['tenancy-contract', 'school-letter', 'emirates-id']);
  await pressButton(page, t('capture.pageNumber', { number: 2 }));
}

defineState('capture-choices', { url: '/capture' });

defineState('capture-add-pages', { url: '/capture?documentId=emirates-id&samples' });

defineState('capture-camera-denied', {
  url: '/capture?start=camera',
  configure: ({ camera }) => {
    camera.requestAccess = camera.hasAccess = async () => false;
  },
});

defineState('capture-photos-denied', {
  url: '/capture?start=photos',
  configure: ({ photoPicker }) => {
    photoPicker.isAccessGranted = false;
  },
});

defineState('capture-viewfinder', {
  url: '/capture?start=camera',
  async reach(page, t) {
    for (let pageCount = 0; pageCount < 2; pageCount++) {
      await takePhoto(page, t);
      await pressButton(page, t('capture.corners.keep'));
    }
    await pressButton(page, t('capture.camera.torchOn'));
  },
});

defineState('capture-corners', { url: '/capture?start=camera', reach: takePhoto });

defineState('capture-corner-drag', {
  url: '/capture?start=camera',
  async reach(page, t) {
    await takePhoto(page, t);
    await page.getByLabel(t('capture.corners.names.bottomLeft')).hover();
    await page.mouse.down();
    await page.mouse.move(104, 470, { steps: 4 });
  },
});

defineState('capture-pages', { url: '/capture', reach: selectSecondPage });

defineState('capture-remove-page', {
  url: '/capture',
  async reach(page, t) {
    await selectSecondPage(page, t);
    await pressButton(page, t('capture.pages.remove'));
  },
});

defineState('capture-page-limit', {
  url: '/capture',
  async reach(page, t) {
    await importSamples(page, t, Array<string>(MAX_PAGE_COUNT + 1).fill('tenancy-contract'));
    await page.getByRole('dialog').waitFor({ timeout: 90_000 });
  },
});

defineState('capture-unreadable-file', {
  url: '/capture/shared',
  configure: ({ sharedFiles, fileSystem }) => {
    sharedFiles.takeFiles = async () => [
      { uri: fileSystem.addFile('damaged.jpg', new Uint8Array(8)), mimeType: 'image/jpeg' },
    ];
  },
  reach: (page) => page.getByRole('dialog').waitFor(),
});
