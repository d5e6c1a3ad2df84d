import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';

import type { Language } from '../../domain/language';
import { selectLanguage } from '../../domain/settings';
import type { Services } from '../../services/services';
import { getLocale } from '../../use-cases/settings/get-locale';
import { useServices } from '../shared/services-context';
import { RecoveryScreen } from './recovery-screen';

/** Returns the app language, or the device's when the database is what failed. */
function getRecoveryLanguage(services: Services): Language {
  try {
    return getLocale(services).language;
  } catch {
    return selectLanguage(services.device.getLanguageCodes());
  }
}

export function RenderErrorBoundary({ error, retry }: ErrorBoundaryProps) {
  const services = useServices();
  useEffect(() => services.logger.logError('render', error), [services, error]);
  return (
    <RecoveryScreen cause="render" language={getRecoveryLanguage(services)} onRetry={() => void retry()} />
  );
}
