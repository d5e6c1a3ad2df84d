import type { Unsubscribe } from '../../domain/event-emitter';
import { serializeRuns } from '../../domain/serialize-runs';
import type { Services } from '../../services/services';
import { startDerivedDataUpdates } from '../launch/start-derived-data-updates';
import { writeWidgetSnapshot } from './write-widget-snapshot';

export function startWidgetUpdates(services: Services): Unsubscribe {
  const requestWrite = serializeRuns(() => writeWidgetSnapshot(services));
  return startDerivedDataUpdates(services, () => void requestWrite());
}
