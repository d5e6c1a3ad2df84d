import { getEntitlement, saveEntitlement } from '../../database/queries/entitlement';
import { FREE_ENTITLEMENT } from '../../domain/plan';
import type { Services } from '../../services/services';
import type { PurchaseResult } from './buy-full-version';
import { deliverPurchase } from './deliver-purchase';

async function downgradeIfRevoked(services: Services): Promise<void> {
  const { pro, transactionId } = getEntitlement(services.database);
  if (!pro || !(await services.purchases.isPurchaseRevoked())) return;
  const hasNewerPurchase = getEntitlement(services.database).transactionId !== transactionId;
  if (!hasNewerPurchase) saveEntitlement(services, FREE_ENTITLEMENT);
}

/**
 * Updates the stored entitlement from the store, without a prompt unless `promptsForSignIn` is set. The paid plan
 * ends only when the store confirms that the purchase is gone: an error or an empty answer leaves it in place.
 */
export async function refreshEntitlement(
  services: Services,
  { promptsForSignIn = false } = {},
): Promise<PurchaseResult> {
  try {
    if (promptsForSignIn) await services.purchases.promptForSignIn();
    const ownership = await services.purchases.getOwnership();
    if (ownership.status === 'none') await downgradeIfRevoked(services);
    else await deliverPurchase(services, ownership);
    return ownership.status;
  } catch (error) {
    services.logger.logError('refreshEntitlement', error);
    return 'failed';
  }
}
