import { readFileSync } from 'node:fs';

import { type Page, test } from '@playwright/test';

import { LANGUAGES } from '../../src/domain/language';
import { getTranslator, type MessageKey, type Translate } from '../../src/i18n/translator';
import type { EmbeddedFont } from '../../src/services/paid/pdf-printer';
import { defineState } from './define-state';
import { pressMatchingButton } from './page-actions';

const PRINTED_SAMPLE_IDS = ['emirates-id', 'car-insurance', 'bank-card'];
const EXPORT_ALL_BUTTONS: MessageKey[] = [
  'library.selection.start',
  'library.selection.selectAll',
  'library.selection.export',
];

function pressButtons(...labelKeys: MessageKey[]) {
  return async (page: Page, t: Translate) => {
    for (const key of labelKeys) await pressMatchingButton(page, t(key));
  };
}

function readFont(family: EmbeddedFont['family'], weight: EmbeddedFont['weight']): EmbeddedFont {
  const style = weight === 400 ? '400Regular' : '600SemiBold';
  const filePath = require.resolve(
    `@expo-google-fonts/${family.toLowerCase()}/${style}/${family}_${style}.ttf`,
  );
  return { family, weight, base64: readFileSync(filePath, 'base64') };
}

defineState('export-options', {
  url: '/document/electricity-bill?samples&paid',
  reach: pressButtons('document.share'),
});

defineState('export-options-selection', {
  url: '/documents?samples&paid',
  reach: pressButtons(...EXPORT_ALL_BUTTONS),
});

defineState('export-progress', {
  url: '/documents?samples&paid',
  configure: ({ pdfPrinter }) => {
    let printCount = 0;
    pdfPrinter.printHtml = () =>
      new Promise((resolve) => {
        printCount += 1;
        if (printCount < 5) resolve(new Uint8Array());
      });
  },
  reach: pressButtons(...EXPORT_ALL_BUTTONS, 'export.formats.pdf.title'),
});

defineState('export-failure', {
  url: '/document/electricity-bill?samples&paid',
  configure: ({ fileSystem }) => fileSystem.limitWrites(0),
  reach: pressButtons('document.share', 'export.formats.pdf.title'),
});

// Chromium stands in for the phone's web view, and prints the tab that the preview opens.
test('export-pdf', async ({ page }) => {
  await page.routeWebSocket(/.*/, () => undefined);
  const t = getTranslator('en');
  const fonts = (['Inter', 'Vazirmatn'] as const).flatMap((family) => [
    readFont(family, 400),
    readFont(family, 600),
  ]);
  for (const sampleId of PRINTED_SAMPLE_IDS) {
    await page.goto(`/document/${sampleId}?samples&paid&language=en`);
    for (const language of LANGUAGES) {
      await pressButtons('document.share')(page, t);
      await page.evaluate((embeddedFonts) => {
        window.devServices.pdfPrinter.loadFonts = () => Promise.resolve(embeddedFonts);
      }, fonts);
      await page
        .getByRole('dialog')
        .getByText(t(`common.languageNames.${language}`))
        .click();
      const [tab] = await Promise.all([
        page.waitForEvent('popup'),
        pressButtons('export.formats.pdf.title')(page, t),
      ]);
      await tab.waitForLoadState();
      await tab.pdf({ path: `screenshots/export-pdf/${sampleId}-${language}.pdf`, format: 'A4' });
      await tab.close();
    }
  }
});
