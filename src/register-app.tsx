import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { ServicesLoader } from './features/launch/services-loader';
import type { Services } from './services/services';

/** Registers the app's root component, which runs on the services that `createServices` returns. */
export function registerApp(createServices: () => Promise<Services>): void {
  const routes = require.context('./app');
  void preventAutoHideAsync();
  registerRootComponent(function App() {
    return (
      <ServicesLoader createServices={createServices}>
        <ExpoRoot context={routes} />
      </ServicesLoader>
    );
  });
}
