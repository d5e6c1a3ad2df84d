import { combineSubscriptions, type Unsubscribe } from '../../domain/event-emitter';
import type { Services } from '../../services/services';
import { startImageCleanup } from '../images/start-image-cleanup';
import { startEntitlementUpdates } from '../plan/start-entitlement-updates';
import { recoverDrafts } from '../processing/recover-drafts';
import { startReminders } from '../reminders/start-reminders';
import { startSync } from '../sync/start-sync';
import { startWidgetUpdates } from '../widgets/start-widget-updates';

/** A failure, such as a full disk, must not keep the app from opening: the next launch tries again. */
function recoverInterruptedWork(services: Services): void {
  try {
    services.temporaryFiles.deleteStaleFiles();
    recoverDrafts(services);
  } catch (error) {
    services.logger.logError('recoverInterruptedWork', error);
  }
}

function startAppSwitcherProtection({ device, logger }: Services): Unsubscribe {
  const setProtection = (isEnabled: boolean) => {
    device
      .setAppSwitcherProtection(isEnabled)
      .catch((error: unknown) => logger.logError('setAppSwitcherProtection', error));
  };
  setProtection(true);
  return () => setProtection(false);
}

/** Starts the work that runs for as long as the app is open. Returns a function that stops it. */
export function startApp(services: Services): Unsubscribe {
  recoverInterruptedWork(services);
  return combineSubscriptions(
    startAppSwitcherProtection(services),
    startImageCleanup(services),
    startReminders(services),
    startWidgetUpdates(services),
    startSync(services),
    startEntitlementUpdates(services),
  );
}
