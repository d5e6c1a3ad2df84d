/** Saves each section of `test/fixtures/images/pages.html` as a JPEG beside it. */
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { chromium } from '@playwright/test';

import { findChromium } from '../find-chromium';

const JPEG_QUALITY = 70;
const imageDirectory = path.join(__dirname, '../../test/fixtures/images');

async function renderTestImages(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  await page.goto(pathToFileURL(path.join(imageDirectory, 'pages.html')).href);
  for (const section of await page.locator('section').all()) {
    const imagePath = path.join(imageDirectory, `${await section.getAttribute('id')}.jpg`);
    await section.screenshot({ path: imagePath, quality: JPEG_QUALITY });
  }
  await browser.close();
}

void renderTestImages();
