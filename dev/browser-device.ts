import packageJson from '../package.json';
import type { AppLifecycle, AppState, Device } from '../src/services/device';

export const browserDevice: Device = {
  appVersion: packageJson.version,
  getLanguageCodes: () => navigator.languages.map((tag) => tag.slice(0, 2)),
  openSystemSettings: async () => window.alert('On a phone, this opens the system settings.'),
  playHaptic: () => undefined,
  setAppSwitcherProtection: async () => undefined,
};

const getState = (): AppState => (document.hidden ? 'background' : 'active');

export const browserLifecycle: AppLifecycle = {
  getState,
  subscribe(listener) {
    const notifyListener = () => listener(getState());
    document.addEventListener('visibilitychange', notifyListener);
    return () => document.removeEventListener('visibilitychange', notifyListener);
  },
};
