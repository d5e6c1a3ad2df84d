import { combineSubscriptions, type Unsubscribe } from '../../domain/event-emitter';
import type { Services } from '../../services/services';
import { deliverPurchase } from './deliver-purchase';
import { refreshEntitlement } from './refresh-entitlement';

/** Delivers purchases as they complete. No event reports a refund, so it also refreshes now and on foreground. */
export function startEntitlementUpdates(services: Services): Unsubscribe {
  const { purchases, lifecycle, logger } = services;
  const unsubscribe = combineSubscriptions(
    purchases.subscribe((ownership) => {
      deliverPurchase(services, ownership).catch((error: unknown) =>
        logger.logError('deliverPurchase', error),
      );
    }),
    lifecycle.subscribe((state) => {
      if (state === 'active') void refreshEntitlement(services);
    }),
  );
  void refreshEntitlement(services);
  return unsubscribe;
}
