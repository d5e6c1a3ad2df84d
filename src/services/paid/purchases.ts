import type { Unsubscribe } from '../../domain/event-emitter';

/** Whether the device's store account has the product. `pending` awaits a payment or a parent's approval. */
export type Ownership =
  | { status: 'none' | 'pending' }
  | {
      status: 'owned';
      transactionId: string;
      /** Tells the store that the product was delivered. Idempotent. Google Play refunds after three days without it. */
      finishTransaction(): Promise<void>;
    };

/** The store's one non-consumable product. Every call rejects when the store cannot answer. */
export interface Purchases {
  /** Returns the price as the store formats it. */
  getPrice(): Promise<string>;
  /** Opens the payment sheet. The status is `none` when the user cancels. */
  requestPurchase(): Promise<Ownership>;
  /** Reads the current entitlements without a prompt. Offline, `none` can come from an empty cache. */
  getOwnership(): Promise<Ownership>;
  /** Returns whether the store confirms that an earlier purchase is gone, as after a refund. */
  isPurchaseRevoked(): Promise<boolean>;
  /** False where the store has no sign-in prompt that an app can open. */
  canPromptForSignIn: boolean;
  /** Asks for the store account's credentials and downloads its purchases. Also resolves when the user cancels. */
  promptForSignIn(): Promise<void>;
  /** Reports each purchase as it completes, including a pending one and one made outside the app. */
  subscribe(listener: (ownership: Ownership) => void): Unsubscribe;
}
