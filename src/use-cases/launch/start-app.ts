import { combineSubscriptions, type Unsubscribe } from '../../domain/event-emitter';
import type { Services } from '../../services/services';

/** Starts the work that runs for as long as the app is open. Returns a function that stops it. */
export function startApp(services: Services): Unsubscribe {
  services.temporaryFiles.deleteStaleFiles();
  return combineSubscriptions();
}
