import { saveEntitlement } from '../src/database/queries/entitlement';
import { updateSettings } from '../src/database/queries/settings';
import { selectLanguage } from '../src/domain/settings';
import type { Services } from '../src/services/services';
import { insertSampleLibrary } from './samples/insert-sample-library';

/** Applies the preview's URL options: `?samples&paid&language=fa`. */
export async function applyLaunchOptions(services: Services): Promise<void> {
  const options = new URLSearchParams(location.search);
  const language = options.get('language');
  if (language !== null) updateSettings(services, { language: selectLanguage([language]) });
  if (options.has('samples')) await insertSampleLibrary(services);
  if (options.has('paid'))
    saveEntitlement(services, { pro: true, transactionId: 'preview', verifiedAt: Date.now() });
}
