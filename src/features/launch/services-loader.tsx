import { loadAsync as loadFonts } from 'expo-font';
import { getLocales } from 'expo-localization';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { selectLanguage } from '../../domain/settings';
import type { Services } from '../../services/services';
import { FONT_ASSETS } from '../../ui/theme/fonts';
import { ServicesContext } from '../shared/services-context';
import { RecoveryScreen } from './recovery-screen';

interface ServicesLoaderProps {
  createServices: () => Promise<Services>;
  children: ReactNode;
}

/** Keeps the splash screen up while the services and fonts load, then provides the services to `children`. */
export function ServicesLoader({ createServices, children }: ServicesLoaderProps) {
  const [result, setResult] = useState<PromiseSettledResult<Services> | null>(null);

  const loadServices = useCallback(() => {
    // A font that fails to load is replaced by the system font, so only the services decide the result.
    void Promise.allSettled([createServices(), loadFonts(FONT_ASSETS)]).then(([servicesResult]) =>
      setResult(servicesResult),
    );
  }, [createServices]);

  useEffect(loadServices, [loadServices]);
  useEffect(() => {
    if (result) hideSplashScreen();
  }, [result]);

  if (!result) return null;
  if (result.status === 'fulfilled')
    return <ServicesContext value={result.value}>{children}</ServicesContext>;

  const language = selectLanguage(getLocales().flatMap(({ languageCode }) => languageCode ?? []));
  return (
    <SafeAreaProvider>
      <RecoveryScreen cause="database" language={language} onRetry={loadServices} />
    </SafeAreaProvider>
  );
}
