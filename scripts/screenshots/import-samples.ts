import type { Page } from '@playwright/test';

import type { Translate } from '../../src/i18n/translator';
import { pressButton } from './page-actions';

/** Presses Photos on the Capture screen, with the picker returning the samples `sampleIds`. */
export async function importSamples(page: Page, t: Translate, sampleIds: string[]): Promise<void> {
  await page.evaluate((ids) => {
    const { photoPicker, sampleImages } = window.devServices;
    photoPicker.pickPhotos = () =>
      Promise.all(
        ids.map(async (id) => ({ ...(await sampleImages.createPage(id)), mimeType: 'image/jpeg' })),
      );
  }, sampleIds);
  await pressButton(page, t('capture.choices.photos'));
}
