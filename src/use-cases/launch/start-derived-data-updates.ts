import { combineSubscriptions, type Unsubscribe } from '../../domain/event-emitter';
import type { Services } from '../../services/services';

/**
 * Calls `requestUpdate` now, after every write of records or settings, and on foreground, which follows any change
 * of permission, device language or time zone.
 */
export function startDerivedDataUpdates(
  { changes, lifecycle }: Services,
  requestUpdate: () => void,
): Unsubscribe {
  requestUpdate();
  return combineSubscriptions(
    changes.subscribe(({ subject }) => {
      if (subject === 'records' || subject === 'settings') requestUpdate();
    }),
    lifecycle.subscribe((state) => {
      if (state === 'active') requestUpdate();
    }),
  );
}
