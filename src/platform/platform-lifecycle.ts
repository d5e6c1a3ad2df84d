import { AppState as NativeAppState, type AppStateStatus } from 'react-native';

import type { AppLifecycle, AppState } from '../services/device';

function toAppState(status: AppStateStatus): AppState {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export const platformLifecycle: AppLifecycle = {
  getState: () => toAppState(NativeAppState.currentState),
  subscribe(listener) {
    const subscription = NativeAppState.addEventListener('change', (status) => listener(toAppState(status)));
    return () => subscription.remove();
  },
};
