import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAllTransactionsIOS,
  getAvailablePurchases,
  initConnection,
  type Purchase,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from 'expo-iap';
import { Platform } from 'react-native';

import type { Ownership, Purchases } from '../../services/paid/purchases';
import { getErrorCode } from '../get-error-code';

/** The same id in App Store Connect and in the Play Console. */
const PRODUCT_ID = 'app.documentreminder.full_version';

function toOwnership(purchases: readonly Purchase[]): Ownership {
  const productPurchases = purchases.filter(({ productId }) => productId === PRODUCT_ID);
  const purchase = productPurchases.find(({ purchaseState }) => purchaseState === 'purchased');
  if (!purchase) {
    const isPending = productPurchases.some(({ purchaseState }) => purchaseState === 'pending');
    return { status: isPending ? 'pending' : 'none' };
  }
  return {
    status: 'owned',
    transactionId: purchase.id,
    async finishTransaction() {
      if ('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid) return;
      await finishTransaction({ purchase, isConsumable: false });
    },
  };
}

/** Precedes every request, because Google Play drops idle connections. An open connection is reused. */
async function connectToStore(): Promise<void> {
  await initConnection();
}

async function getPrice(): Promise<string> {
  await connectToStore();
  const product = (await fetchProducts({ skus: [PRODUCT_ID], type: 'in-app' }))?.[0];
  if (!product) throw new Error(`The store returned no product for productId ${PRODUCT_ID}`);
  return product.displayPrice;
}

async function getOwnership(): Promise<Ownership> {
  await connectToStore();
  return toOwnership(await getAvailablePurchases());
}

/** The App Store keeps a refunded transaction in the history, with a revocation date. */
async function isRevokedInAppStore(): Promise<boolean> {
  await connectToStore();
  const transactions = (await getAllTransactionsIOS()).filter(({ productId }) => productId === PRODUCT_ID);
  return transactions.length > 0 && transactions.every(({ revocationDateIOS }) => Boolean(revocationDateIOS));
}

/** Google Play only omits a refunded purchase, so its absence counts once a product request has succeeded. */
async function isRevokedInGooglePlay(): Promise<boolean> {
  await getPrice();
  return (await getOwnership()).status === 'none';
}

export const platformPurchases: Purchases = {
  getPrice,
  getOwnership,
  isPurchaseRevoked: Platform.OS === 'ios' ? isRevokedInAppStore : isRevokedInGooglePlay,
  canPromptForSignIn: Platform.OS === 'ios',

  async requestPurchase() {
    await connectToStore();
    try {
      const result = await requestPurchase({
        type: 'in-app',
        request: { apple: { sku: PRODUCT_ID }, google: { skus: [PRODUCT_ID] } },
      });
      // iOS returns one purchase and Android a list.
      return toOwnership([result ?? []].flat());
    } catch (error) {
      switch (getErrorCode(error)) {
        case ErrorCode.UserCancelled:
          return { status: 'none' };
        case ErrorCode.DeferredPayment:
        case ErrorCode.Pending:
          return { status: 'pending' };
        case ErrorCode.AlreadyOwned:
          return getOwnership();
        default:
          throw error;
      }
    }
  },

  async promptForSignIn() {
    await connectToStore();
    try {
      await restorePurchases();
    } catch (error) {
      if (getErrorCode(error) !== ErrorCode.UserCancelled) throw error;
    }
  },

  subscribe(listener) {
    const subscription = purchaseUpdatedListener((purchase) => listener(toOwnership([purchase])));
    return () => subscription.remove();
  },
};
