import { updateSettings } from '../../database/queries/settings';
import { getTranslator } from '../../i18n/translator';
import type { AuthenticationResult } from '../../services/authenticator';
import type { Services } from '../../services/services';
import { getLocale } from './get-locale';

function authenticateUser(services: Services): Promise<AuthenticationResult> {
  const t = getTranslator(getLocale(services).language);
  return services.authenticator.authenticate(t('launch.lock.prompt'));
}

/**
 * Returns true when the app may unlock. It also does on a device whose screen lock was removed: removing it
 * required the passcode, and the documents would otherwise be unreachable.
 */
export async function requestUnlock(services: Services): Promise<boolean> {
  return (await authenticateUser(services)) !== 'rejected';
}

/** Changes the setting after the user authenticates. The lock cannot be enabled without a screen lock. */
export async function setAppLockEnabled(
  services: Services,
  appLockEnabled: boolean,
): Promise<'changed' | 'rejected' | 'unavailable'> {
  const result = await authenticateUser(services);
  if (result === 'rejected' || (result === 'unavailable' && appLockEnabled)) return result;
  updateSettings(services, { appLockEnabled });
  return 'changed';
}
