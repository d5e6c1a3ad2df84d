import { getEntitlement, saveEntitlement } from '../../database/queries/entitlement';
import type { Ownership } from '../../services/paid/purchases';
import type { Services } from '../../services/services';

/** Stores the entitlement for an owned product, and only then finishes its transaction. */
export async function deliverPurchase(services: Services, ownership: Ownership): Promise<void> {
  if (ownership.status !== 'owned') return;
  const { transactionId } = ownership;
  if (getEntitlement(services.database).transactionId !== transactionId) {
    saveEntitlement(services, { pro: true, transactionId, verifiedAt: services.clock.getNow().timestamp });
  }
  try {
    await ownership.finishTransaction();
  } catch (error) {
    // The purchase itself succeeded. The next refresh finishes the transaction.
    services.logger.logError('finishTransaction', error);
  }
}
