import path from 'node:path';

import { type Page, test } from '@playwright/test';

import type { DevServices } from '../../dev/create-dev-services';
import { type Language, LANGUAGES } from '../../src/domain/language';
import { getTranslator, type Translate } from '../../src/i18n/translator';
import { writeContactSheet } from './write-contact-sheet';

const OUTPUT_DIRECTORY = 'screenshots';
/** Longer than the app's animations. */
const SETTLE_DELAY_MS = 400;

const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  narrow: { width: 320, height: 640 },
  tablet: { width: 1080, height: 844 },
};

interface Variant {
  viewport: keyof typeof VIEWPORTS;
  colorScheme: 'light' | 'dark';
}

const PHONE_VARIANTS: Variant[] = [
  { viewport: 'phone', colorScheme: 'light' },
  { viewport: 'phone', colorScheme: 'dark' },
];

const VARIANTS: Record<Language, Variant[]> = {
  en: [
    ...PHONE_VARIANTS,
    { viewport: 'narrow', colorScheme: 'light' },
    { viewport: 'tablet', colorScheme: 'light' },
  ],
  ar: [...PHONE_VARIANTS, { viewport: 'tablet', colorScheme: 'dark' }],
  fa: [...PHONE_VARIANTS, { viewport: 'narrow', colorScheme: 'dark' }],
};

const CONTACT_SHEET_VARIANTS = ['en-light-phone', 'ar-light-phone', 'fa-dark-phone', 'en-light-narrow'];

interface ScreenState {
  /** The route with the preview's URL options, such as `/documents?samples&paid`. */
  url: string;
  /** Runs in the browser before the first render, so it cannot use variables of this process. */
  configure?: (services: DevServices) => void | Promise<void>;
  /** The user's steps from `url` to the state. */
  reach?: (page: Page, t: Translate, language: Language) => Promise<unknown>;
}

async function preparePage(page: Page, { configure }: ScreenState): Promise<void> {
  // Without its socket, the bundler cannot reload the page when a file changes.
  await page.routeWebSocket(/.*/, () => undefined);
  // The device has the language of the URL, for the screens that cannot read the settings.
  await page.addInitScript(() => {
    Object.defineProperty(navigator, 'languages', {
      value: new URLSearchParams(location.search).getAll('language'),
    });
  });
  if (configure) await page.addInitScript(`window.configureDevServices = ${configure.toString()}`);
}

async function openState(page: Page, { url, reach }: ScreenState, language: Language): Promise<void> {
  await page.goto(`${url}${url.includes('?') ? '&' : '?'}language=${language}`, { timeout: 0 });
  await page.locator('#root [dir]').first().waitFor();
  await reach?.(page, getTranslator(language), language);
}

/** Writes `screenshots/<name>/<language>-<theme>-<viewport>.png`, and four of them side by side in `<name>.png`. */
export function defineState(name: string, state: ScreenState): void {
  const getPath = (variantName: string) => path.join(OUTPUT_DIRECTORY, name, `${variantName}.png`);

  test(name, async ({ page }) => {
    page.on('pageerror', (error) => console.error(`${name}: ${error.message}`));
    await preparePage(page, state);
    for (const language of LANGUAGES) {
      await openState(page, state, language);
      for (const { viewport, colorScheme } of VARIANTS[language]) {
        await page.setViewportSize(VIEWPORTS[viewport]);
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(SETTLE_DELAY_MS);
        await page.screenshot({ path: getPath(`${language}-${colorScheme}-${viewport}`) });
      }
      // A state can end in the middle of a drag.
      await page.mouse.up();
    }
    await writeContactSheet(CONTACT_SHEET_VARIANTS.map(getPath), path.join(OUTPUT_DIRECTORY, `${name}.png`));
  });
}
