import assert from 'node:assert';

import type { Purchases } from '../../services/paid/purchases';

const PURCHASE = {
  id: 'order-1',
  productId: 'app.documentreminder.full_version',
  purchaseState: 'purchased',
};

const createStoreError = (code) => Object.assign(new Error(code), { code });

/** Loads the adapter for `platform` on a mock of expo-iap. */
function loadAdapter(platform = 'ios') {
  const iap = {
    ErrorCode: {
      UserCancelled: 'user-cancelled',
      DeferredPayment: 'deferred-payment',
      Pending: 'pending',
      AlreadyOwned: 'already-owned',
    },
    initConnection: jest.fn().mockResolvedValue(true),
    fetchProducts: jest.fn().mockResolvedValue([{ displayPrice: 'KWD 2.990' }]),
    getAvailablePurchases: jest.fn().mockResolvedValue([]),
    getAllTransactionsIOS: jest.fn(),
    requestPurchase: jest.fn(),
    finishTransaction: jest.fn(),
    restorePurchases: jest.fn(),
  };
  jest.resetModules();
  jest.doMock('expo-iap', () => iap);
  jest.doMock('react-native', () => ({ Platform: { OS: platform } }));
  const purchases: Purchases = jest.requireActual('./platform-purchases').platformPurchases;
  return { iap, purchases };
}

it("returns the store's formatted price", async () => {
  expect(await loadAdapter().purchases.getPrice()).toBe('KWD 2.990');
});

it('rejects when the store does not list the product', async () => {
  const { iap, purchases } = loadAdapter();
  iap.fetchProducts.mockResolvedValue([]);

  await expect(purchases.getPrice()).rejects.toThrow('no product');
});

it('reads the ownership without restorePurchases, which prompts for sign-in', async () => {
  const { iap, purchases } = loadAdapter();
  iap.getAvailablePurchases.mockResolvedValue([PURCHASE]);

  expect(await purchases.getOwnership()).toMatchObject({ status: 'owned', transactionId: 'order-1' });
  expect(iap.restorePurchases).not.toHaveBeenCalled();
});

it.each([
  ['one purchase', 'owned', PURCHASE],
  ['a list of purchases', 'owned', [PURCHASE]],
  ['a pending purchase', 'pending', [{ ...PURCHASE, purchaseState: 'pending' }]],
  ['a purchase of another product', 'none', [{ ...PURCHASE, productId: 'other' }]],
  ['no purchase', 'none', null],
])('maps %s to the status %s', async (_label, status, result) => {
  const { iap, purchases } = loadAdapter();
  iap.requestPurchase.mockResolvedValue(result);

  expect(await purchases.requestPurchase()).toMatchObject({ status });
});

it.each([
  ['user-cancelled', 'none'],
  ['deferred-payment', 'pending'],
  ['already-owned', 'owned'],
])('maps the purchase error %s to the status %s', async (code, status) => {
  const { iap, purchases } = loadAdapter();
  iap.requestPurchase.mockRejectedValue(createStoreError(code));
  iap.getAvailablePurchases.mockResolvedValue([PURCHASE]);

  expect(await purchases.requestPurchase()).toMatchObject({ status });
});

it('rejects on any other purchase error', async () => {
  const { iap, purchases } = loadAdapter();
  iap.requestPurchase.mockRejectedValue(createStoreError('network-error'));

  await expect(purchases.requestPurchase()).rejects.toThrow('network-error');
});

it.each([
  ['finishes a new purchase as non-consumable', PURCHASE, [[{ purchase: PURCHASE, isConsumable: false }]]],
  ['does not acknowledge a purchase twice', { ...PURCHASE, isAcknowledgedAndroid: true }, []],
])('%s', async (_label, purchase, expectedCalls) => {
  const { iap, purchases } = loadAdapter('android');
  iap.getAvailablePurchases.mockResolvedValue([purchase]);

  const ownership = await purchases.getOwnership();
  assert(ownership.status === 'owned');
  await ownership.finishTransaction();

  expect(iap.finishTransaction.mock.calls).toEqual(expectedCalls);
});

it.each([
  ['is empty', false, []],
  ['has only a refund', true, [{ ...PURCHASE, revocationDateIOS: 1 }]],
  ['has a refund and a new purchase', false, [{ ...PURCHASE, revocationDateIOS: 1 }, PURCHASE]],
])('when the App Store history %s, isPurchaseRevoked is %s', async (_label, expected, transactions) => {
  const { iap, purchases } = loadAdapter('ios');
  iap.getAllTransactionsIOS.mockResolvedValue(transactions);

  expect(await purchases.isPurchaseRevoked()).toBe(expected);
});

it('treats a purchase that a reachable Google Play omits as revoked', async () => {
  expect(await loadAdapter('android').purchases.isPurchaseRevoked()).toBe(true);
});

it('confirms no revocation while Google Play is unreachable', async () => {
  const { iap, purchases } = loadAdapter('android');
  iap.fetchProducts.mockRejectedValue(createStoreError('network-error'));

  await expect(purchases.isPurchaseRevoked()).rejects.toThrow('network-error');
});
