import type { Page } from '@playwright/test';

import { PROCESSING_STAGES } from '../../src/domain/document-analysis';
import type { Translate } from '../../src/i18n/translator';
import { getAnalysisProgress } from '../../src/use-cases/processing/processing-progress';
import { defineState } from './define-state';
import { importSamples } from './import-samples';
import { pressButton } from './page-actions';

const BILL_PAGES = ['electricity-bill', 'phone-bill'];
const ID_FRONT = [
  'United Arab Emirates',
  'Resident Identity Card',
  'ID Number: 784-1990-1234567-6',
  'Name: Maryam Haddad',
];

/** The lines of every page, an engine that never answers, or one that fails. */
type RecognizerResult = string[] | 'pending' | 'failure';

function replaceRecognizer(page: Page, result: RecognizerResult): Promise<void> {
  return page.evaluate((texts) => {
    const { textRecognizer } = window.devServices;
    textRecognizer.getCapabilities = async () => ({
      languages: ['en', 'ar', 'fa'],
      preferredLayout: 'page',
      reliableDigitScripts: ['ascii', 'arabic'],
    });
    textRecognizer.recognizeLines = async () => {
      if (texts === 'pending') return new Promise(() => undefined);
      if (texts === 'failure') throw new Error('Text recognition failed');
      return texts.map((text, index) => ({
        text,
        confidence: 1,
        boundingBox: { x: 0.1, y: 0.05 * (index + 1), width: 0.8, height: 0.03 },
      }));
    };
  }, result);
}

/** Processing waits for a zero-delay timer before each stage. This drops those timers from `percent` on. */
function holdProgressAt(page: Page, percent: number): Promise<void> {
  return page.evaluate((heldPercent) => {
    const setNativeTimeout = window.setTimeout.bind(window);
    const isHeld = () => document.querySelector(`[aria-valuenow="${heldPercent}"]`) !== null;
    Object.assign(window, {
      setTimeout: (callback: () => void, delayMs?: number) =>
        delayMs === 0
          ? setNativeTimeout(() => isHeld() || callback(), 150)
          : setNativeTimeout(callback, delayMs),
    });
  }, percent);
}

async function processBill(page: Page, t: Translate, result: RecognizerResult): Promise<void> {
  await replaceRecognizer(page, result);
  await importSamples(page, t, BILL_PAGES);
  await pressButton(page, t('capture.pages.read'));
}

async function processIdCard(page: Page, t: Translate, lines: string[]): Promise<void> {
  await replaceRecognizer(page, lines);
  await importSamples(page, t, ['emirates-id']);
  await page.getByRole('dialog').waitFor();
}

defineState('processing-recognize', {
  url: '/capture',
  async reach(page, t) {
    await processBill(page, t, 'pending');
    await page.getByText(t('capture.processing.title')).waitFor();
  },
});

for (const stage of PROCESSING_STAGES.slice(1)) {
  const percent = Math.round(getAnalysisProgress(stage, BILL_PAGES.length).fraction * 100);
  defineState(`processing-${stage.replace('_', '-')}`, {
    url: '/capture',
    async reach(page, t) {
      await holdProgressAt(page, percent);
      await processBill(page, t, ['Electricity Bill']);
      await page
        .locator('[aria-busy="true"]', { hasText: t(`capture.processing.stages.${stage}`) })
        .waitFor();
    },
  });
}

defineState('processing-cancel', {
  url: '/capture',
  async reach(page, t) {
    await processBill(page, t, 'pending');
    await page.getByText(t('capture.processing.title')).waitFor();
    await pressButton(page, t('common.actions.cancel'));
  },
});

defineState('processing-failure', {
  url: '/capture',
  async reach(page, t) {
    await processBill(page, t, 'failure');
    await page.getByRole('button', { name: t('common.actions.save') }).waitFor();
  },
});

defineState('processing-duplicate', {
  url: '/capture?samples&paid',
  async reach(page, t) {
    await importSamples(page, t, ['electricity-bill']);
    await page.getByText(t('capture.duplicate.title')).waitFor({ timeout: 90_000 });
  },
});

defineState('processing-renewal', {
  url: '/capture?samples&paid',
  reach: (page, t) =>
    processIdCard(page, t, [...ID_FRONT, `Expiry Date: 14/03/${new Date().getFullYear() + 3}`]),
});

defineState('processing-card-back', {
  url: '/capture',
  reach: (page, t) => processIdCard(page, t, ID_FRONT),
});
