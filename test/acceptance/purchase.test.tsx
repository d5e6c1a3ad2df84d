import { act, screen } from '@testing-library/react-native';

import { getEntitlement } from '../../src/database/queries/entitlement';
import { getSettings } from '../../src/database/queries/settings';
import { assertCanAddDocument, canAddTask } from '../../src/use-cases/plan/plan-limits';
import { createTestServices } from '../create-test-services';
import { insertDocument, insertTask } from '../insert-records';
import { advanceTimers, pressControl, renderApp } from '../render-app';

const BOUGHT_TITLE = 'The full version is yours';

async function renderWithStore(storeState = {}, url = '/upgrade') {
  const services = await createTestServices();
  Object.assign(services.purchases, storeState);
  await renderApp(services, url);
  return services;
}

describe('Restore', () => {
  it.each([
    ['/upgrade', 'Restore', BOUGHT_TITLE],
    ['/settings', /Restore purchase/, 'The full version is restored.'],
  ])(
    'check 12: Restore on %s lifts the limits without a sign-in prompt',
    async (url, controlName, confirmation) => {
      const services = await createTestServices();
      for (const id of ['first', 'second', 'third']) insertDocument(services, { id });
      insertTask(services, { documentId: 'first' });
      insertTask(services, { documentId: 'first' });
      // A store that answers at launch restores the purchase before any tap.
      Object.assign(services.purchases, { purchaseState: 'owned', isReachable: false });
      await renderApp(services, url);
      expect(getEntitlement(services.database).pro).toBe(false);

      services.purchases.isReachable = true;
      await pressControl(controlName);

      expect(screen.getByText(confirmation)).toBeOnTheScreen();
      expect(() => assertCanAddDocument(services.database)).not.toThrow();
      expect(canAddTask(services.database, 'first')).toBe(true);
      expect(services.purchases.signInPromptCount).toBe(0);
    },
  );

  it('offers sign-in as a second step when no purchase is found', async () => {
    const services = await renderWithStore({ purchaseState: 'uncached' });
    await pressControl('Restore');
    expect(services.purchases.signInPromptCount).toBe(0);

    await pressControl('Sign in to the App Store');

    expect(screen.getByText(BOUGHT_TITLE)).toBeOnTheScreen();
  });

  it.each([
    ['has no sign-in prompt', { canPromptForSignIn: false }, /open Google Play with the account/],
    ['is unreachable', { isReachable: false }, 'The store can’t be reached'],
    ['has a pending purchase', { purchaseState: 'pending' }, 'Waiting for approval'],
  ])('explains why nothing was restored when the store %s', async (_label, storeState, expectedText) => {
    await renderWithStore(storeState, '/settings');

    await pressControl(/Restore purchase/);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('Upgrade', () => {
  it.each([
    ['document_limit', /used your 3 free documents/],
    ['unknown', /whole household’s documents/],
  ])('explains the reason %s', async (reason, expectedText) => {
    await renderWithStore({}, `/upgrade?reason=${reason}`);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it("shows the store's price after a retry", async () => {
    const services = await renderWithStore({ isReachable: false });
    expect(screen.getByText('The store can’t be reached')).toBeOnTheScreen();

    services.purchases.isReachable = true;
    await pressControl('Try again');

    expect(screen.getByRole('button', { name: /Buy for .AED 36\.99/ })).toBeOnTheScreen();
  });

  it.each([
    ['declined', 1],
    ['cancelled', 0],
  ])('after a %s payment, shows %d failure notices', async (paymentResult, noticeCount) => {
    await renderWithStore({ paymentResult });

    await pressControl(/Buy for/);

    expect(screen.queryAllByText('The purchase didn’t go through')).toHaveLength(noticeCount);
  });

  it('unlocks when a pending purchase is approved', async () => {
    const services = await renderWithStore({ paymentResult: 'pending' });
    await pressControl(/Buy for/);
    expect(screen.getByText('Waiting for approval')).toBeOnTheScreen();

    act(() => services.purchases.approvePurchase());
    await advanceTimers();

    expect(screen.getByText(BOUGHT_TITLE)).toBeOnTheScreen();
  });
});

describe('AI analysis', () => {
  it('is switched on after the purchase that the switch led to', async () => {
    const services = await createTestServices();
    await renderApp(services, '/settings');

    await pressControl(/AI analysis/, 'switch');
    await pressControl(/Buy for/);
    await pressControl('Continue');

    expect(getSettings(services.database).aiEnabled).toBe(true);
  });

  it.each(['/settings', '/upgrade'])(
    'is shown on %s as not available on an ineligible device',
    async (url) => {
      const services = await createTestServices();
      services.analyzer.availability = 'unsupported';

      await renderApp(services, url);

      expect(screen.getByText('Not available on this device')).toBeOnTheScreen();
      expect(screen.queryByRole('switch', { name: /AI analysis/ })).toBeNull();
    },
  );
});
