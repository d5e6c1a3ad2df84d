import type { Services } from '../../services/services';
import { createSnapshot } from '../../widgets/create-snapshot';
import { getLocale } from '../settings/get-locale';

/** Never rejects: after a failure the widgets keep the previous snapshot until the next write. */
export async function writeWidgetSnapshot(services: Services): Promise<void> {
  try {
    const snapshot = createSnapshot(services.database, getLocale(services), services.clock.getNow());
    await services.widgetStore.writeSnapshot(JSON.stringify(snapshot));
  } catch (error) {
    services.logger.logError('writeWidgetSnapshot', error);
  }
}
