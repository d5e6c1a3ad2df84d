import { useSyncExternalStore } from 'react';

import type { AppState } from '../../services/device';
import { useServices } from './services-context';

export function useAppState(): AppState {
  const { lifecycle } = useServices();
  return useSyncExternalStore(lifecycle.subscribe, lifecycle.getState);
}
