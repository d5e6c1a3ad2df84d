import { createEventEmitter } from '../../src/domain/event-emitter';
import type { Ownership, Purchases } from '../../src/services/paid/purchases';

export interface FakePurchases extends Purchases {
  isReachable: boolean;
  /** The account's purchase. The device does not see an `uncached` one until the user signs in. */
  purchaseState: 'none' | 'pending' | 'owned' | 'uncached' | 'refunded';
  /** How the next payment sheet ends. */
  paymentResult: 'paid' | 'pending' | 'cancelled' | 'declined';
  isTransactionFinished: boolean;
  signInPromptCount: number;
  /** Completes a purchase outside the app, as a parent's approval does. */
  approvePurchase(): void;
}

export function createFakePurchases(): FakePurchases {
  const updates = createEventEmitter<Ownership>();

  function assertReachable(): void {
    if (!store.isReachable) throw new Error('The store is unreachable');
  }

  function readOwnership(): Ownership {
    if (store.purchaseState !== 'owned')
      return { status: store.purchaseState === 'pending' ? 'pending' : 'none' };
    return {
      status: 'owned',
      transactionId: 'sample-transaction',
      async finishTransaction() {
        assertReachable();
        store.isTransactionFinished = true;
      },
    };
  }

  const store: FakePurchases = {
    isReachable: true,
    purchaseState: 'none',
    paymentResult: 'paid',
    isTransactionFinished: false,
    signInPromptCount: 0,
    canPromptForSignIn: true,
    subscribe: (listener) => updates.subscribe(listener),
    async getPrice() {
      assertReachable();
      return 'AED 36.99';
    },
    async requestPurchase() {
      assertReachable();
      if (store.paymentResult === 'declined') throw new Error('The payment was declined');
      if (store.paymentResult === 'paid') store.purchaseState = 'owned';
      if (store.paymentResult === 'pending') store.purchaseState = 'pending';
      return readOwnership();
    },
    async getOwnership() {
      assertReachable();
      return readOwnership();
    },
    async isPurchaseRevoked() {
      assertReachable();
      return store.purchaseState === 'refunded';
    },
    async promptForSignIn() {
      store.signInPromptCount += 1;
      if (store.purchaseState === 'uncached') store.purchaseState = 'owned';
    },
    approvePurchase() {
      store.purchaseState = 'owned';
      updates.emit(readOwnership());
    },
  };
  return store;
}
