import { act, screen } from '@testing-library/react-native';

import { createTestServices } from '../../../test/create-test-services';
import { insertDocument, insertPage } from '../../../test/insert-records';
import { advanceTimers, pressControl, renderApp } from '../../../test/render-app';

const PRINT_DURATION_MS = 5000;

async function renderBankCard(options = {}) {
  const services = await createTestServices({ isPaid: true, ...options });
  const { id } = insertDocument(services, { category: 'bank_card' });
  await insertPage(services, id);
  await renderApp(services, `/document/${id}`);
  return services;
}

const getPrintedHtml = (services) => Buffer.from(services.fileDialogs.sharedFiles[0].bytes).toString();

it('continues to the formats after the purchase that Share led to', async () => {
  const services = await renderBankCard({ isPaid: false });

  await pressControl('Share');
  await pressControl(/Buy for/);
  await pressControl('Continue');
  await pressControl(/Share as text/);

  expect(services.textSharing.sharedTexts).toHaveLength(1);
});

it('exports in the chosen language', async () => {
  const services = await renderBankCard();

  await pressControl('Share');
  await pressControl('فارسی', 'radio');
  await pressControl(/Export as PDF/);

  expect(getPrintedHtml(services)).toContain('lang="fa"');
});

it('includes card images only in the export for which they are switched on', async () => {
  const services = await renderBankCard();

  await pressControl('Share');
  await pressControl(/Include card images/, 'switch');
  await pressControl(/Export as PDF/);
  await pressControl('Share');

  expect(getPrintedHtml(services)).toContain('<img');
  expect(screen.getByRole('switch', { name: /Include card images/ })).not.toBeChecked();
});

describe('during a slow export', () => {
  async function startSlowExport(settings = {}) {
    const services = await renderBankCard({ settings });
    services.pdfPrinter.printHtml = () =>
      new Promise((resolve) => setTimeout(() => resolve(new Uint8Array()), PRINT_DURATION_MS));
    await pressControl('Share');
    await pressControl(/Include card images/, 'switch');
    await pressControl(/Export as PDF/);
    await advanceTimers(PRINT_DURATION_MS / 2);
    return services;
  }

  it('shows the progress', async () => {
    await startSlowExport();

    expect(screen.getByRole('progressbar', { name: 'Preparing your export' })).toHaveAccessibilityValue({
      now: 50,
    });
  });

  it('shares nothing after Cancel', async () => {
    const services = await startSlowExport();

    await pressControl('Cancel');
    await advanceTimers(PRINT_DURATION_MS);

    expect(services.fileDialogs.sharedFiles).toEqual([]);
  });

  it.each([
    ['shares nothing once the app has locked', true, 0],
    ['continues in the background without the app lock', false, 1],
  ])('%s', async (_label, appLockEnabled, expectedFileCount) => {
    const services = await startSlowExport({ appLockEnabled });

    act(() => services.lifecycle.setState('background'));
    await advanceTimers(PRINT_DURATION_MS);

    expect(services.fileDialogs.sharedFiles).toHaveLength(expectedFileCount);
  });
});

it('offers a retry when the disk is full', async () => {
  const services = await renderBankCard();
  services.fileSystem.limitWrites(1);
  await pressControl('Share');
  await pressControl(/Export as JSON/);
  expect(screen.getByText('The export could not be made')).toBeOnTheScreen();

  services.fileSystem.limitWrites(Infinity);
  await pressControl('Try again');

  expect(services.fileDialogs.sharedFiles).toHaveLength(1);
});
