import { expect, type Page, test } from '@playwright/test';

/** The app's clock starts here, so the test does not depend on the day that it runs. */
const START_TIME = new Date('2031-03-02T12:00+04:00');

const BILL_HTML = `
  <body style="margin: 0; background: #4a3f35">
    <main style="margin: 150px; padding: 70px; height: 1160px; background: #fbfaf6; rotate: 2deg; font: 30px/2.4 sans-serif">
      <h1 style="font-size: 44px; line-height: 1.4">Harbour Energy Company<br>Electricity Bill</h1>
      <table style="width: 100%; font: inherit">
        <tr><td>Customer Name<td>Omar Farouk
        <tr><td>Account Number<td>7730214598
        <tr><td>Bill Date<td>27/02/2031
        <tr><td>Total Amount Due<td><b>AED 418.75</b>
        <tr><td>Due Date<td><b>18/03/2031</b>
      </table>
      <p>PO Box 480, Dubai, United Arab Emirates</p>
    </main>
  </body>`;

async function photographBill(page: Page): Promise<Buffer> {
  await page.setViewportSize({ width: 1200, height: 1600 });
  await page.setContent(BILL_HTML);
  const photo = await page.screenshot({ type: 'jpeg', quality: 85 });
  await page.close();
  return photo;
}

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

async function expectTexts(page: Page, texts: (string | RegExp)[]): Promise<void> {
  for (const text of texts)
    await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

/** Leaves Document detail, chooses `languageName` in Settings, and opens the document `title` from the Dashboard. */
async function reopenInLanguage(page: Page, languageName: string, title: RegExp): Promise<void> {
  await page.goBack();
  await page.locator('a[href="/settings"]').click();
  await pressButton(page, /^(Language|اللغة)/);
  await page.getByRole('radio', { name: languageName, exact: true }).click();
  await page.locator('a[href="/"]').click();
  await pressButton(page, title);
  await page.waitForURL('/document/*');
}

test('main job: a photo of a bill becomes a trilingual document with a reminder, on the device', async ({
  context,
  page,
}) => {
  const requestedHosts = new Set<string>();
  context.on('request', (request) => {
    const { hostname } = new URL(request.url());
    // Blob and data URLs have no host.
    if (hostname !== '') requestedHosts.add(hostname);
  });
  const photo = await photographBill(await context.newPage());
  await page.clock.setSystemTime(START_TIME);
  // Without its socket, the bundler cannot reload the page when a file changes.
  await page.routeWebSocket(/localhost/, () => undefined);
  await page.goto('/');

  await pressButton(page, 'Import');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose my own photos');
  await (await fileChooser).setFiles({ name: 'bill.jpg', mimeType: 'image/jpeg', buffer: photo });
  await pressButton(page, 'Keep page');
  await page.waitForURL('/document/*');

  await expectTexts(page, ['18 March 2031', /AED\s418\.75/, 'Pay bill']);
  await reopenInLanguage(page, 'العربية', /^فاتورة كهرباء/);
  await expectTexts(page, ['18 مارس 2031', '418.75', 'دفع الفاتورة']);
  await reopenInLanguage(page, 'فارسی', /^قبض برق/);
  await expectTexts(page, ['۲۷ اسفند ۱۴۰۹', '۴۱۸٫۷۵', 'پرداخت قبض']);

  const notifications = await page.evaluate(() => window.devServices.notifications.listScheduled());
  expect(notifications.map(({ triggerAt }) => triggerAt)).toEqual([Date.parse('2031-03-17T09:00+04:00')]);
  expect([...requestedHosts]).toEqual(['localhost']);
});
