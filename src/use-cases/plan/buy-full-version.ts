import type { Ownership } from '../../services/paid/purchases';
import type { Services } from '../../services/services';
import { deliverPurchase } from './deliver-purchase';

export type PurchaseResult = Ownership['status'] | 'failed';

/** Opens the store's payment sheet. Returns `none` when the user cancels. Only `owned` changes the plan. */
export async function buyFullVersion(services: Services): Promise<PurchaseResult> {
  try {
    const ownership = await services.purchases.requestPurchase();
    await deliverPurchase(services, ownership);
    return ownership.status;
  } catch (error) {
    services.logger.logError('buyFullVersion', error);
    return 'failed';
  }
}
