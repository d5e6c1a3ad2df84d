import { setImmediate as flushPromises } from 'node:timers/promises';

import { createTestServices } from '../../../test/create-test-services';
import { getEntitlement } from '../../database/queries/entitlement';
import { buyFullVersion } from './buy-full-version';
import { refreshEntitlement } from './refresh-entitlement';
import { startEntitlementUpdates } from './start-entitlement-updates';

const isPaid = (services) => getEntitlement(services.database).pro;

describe('buyFullVersion', () => {
  it('stores the entitlement', async () => {
    const services = await createTestServices();

    await buyFullVersion(services);

    expect(getEntitlement(services.database)).toMatchObject({
      pro: true,
      transactionId: 'sample-transaction',
      verifiedAt: services.clock.getNow().timestamp,
    });
  });

  it('finishes the transaction', async () => {
    const services = await createTestServices();

    await buyFullVersion(services);

    expect(services.purchases.isTransactionFinished).toBe(true);
  });

  it.each([
    ['cancelled', 'none'],
    ['declined', 'failed'],
    ['pending', 'pending'],
  ] as const)('leaves the plan free when the payment is %s', async (paymentResult, expectedResult) => {
    const services = await createTestServices();
    services.purchases.paymentResult = paymentResult;

    expect(await buyFullVersion(services)).toBe(expectedResult);
    expect(isPaid(services)).toBe(false);
  });

  it('leaves the transaction unfinished when the entitlement cannot be stored', async () => {
    const services = await createTestServices();
    services.connection.run('PRAGMA query_only = ON');

    expect(await buyFullVersion(services)).toBe('failed');
    expect(services.purchases.isTransactionFinished).toBe(false);
  });

  it('succeeds when only finishing the transaction fails', async () => {
    const services = await createTestServices();
    services.changes.subscribe(() => (services.purchases.isReachable = false));

    expect(await buyFullVersion(services)).toBe('owned');
    expect(services.logger.errors).toMatchObject([{ operationName: 'finishTransaction' }]);
  });
});

describe('refreshEntitlement', () => {
  it('ends the paid plan when the store confirms a refund', async () => {
    const services = await createTestServices({ isPaid: true });
    services.purchases.purchaseState = 'refunded';

    await refreshEntitlement(services);

    expect(isPaid(services)).toBe(false);
  });

  it.each([
    ['is unreachable', { isReachable: false, purchaseState: 'refunded' }],
    ['answers from an empty cache', { purchaseState: 'uncached' }],
  ])('keeps the paid plan when the store %s', async (_label, storeState) => {
    const services = await createTestServices({ isPaid: true });
    Object.assign(services.purchases, storeState);

    await refreshEntitlement(services);

    expect(isPaid(services)).toBe(true);
  });

  it('keeps a purchase that completes while a refund is being confirmed', async () => {
    const services = await createTestServices({ isPaid: true });
    services.purchases.isPurchaseRevoked = async () => {
      await buyFullVersion(services);
      return true;
    };

    await refreshEntitlement(services);

    expect(isPaid(services)).toBe(true);
  });
});

describe('startEntitlementUpdates', () => {
  it('finishes at launch a transaction that an earlier run left unfinished', async () => {
    const services = await createTestServices();
    await buyFullVersion(services);
    services.purchases.isTransactionFinished = false;

    startEntitlementUpdates(services);
    await flushPromises();

    expect(services.purchases.isTransactionFinished).toBe(true);
  });

  it('grants a purchase that is approved while the app is open', async () => {
    const services = await createTestServices();
    startEntitlementUpdates(services);

    services.purchases.approvePurchase();

    expect(isPaid(services)).toBe(true);
  });

  it('detects a refund on foreground', async () => {
    const services = await createTestServices({ isPaid: true });
    startEntitlementUpdates(services);
    await flushPromises();

    services.purchases.purchaseState = 'refunded';
    services.lifecycle.setState('active');
    await flushPromises();

    expect(isPaid(services)).toBe(false);
  });
});
