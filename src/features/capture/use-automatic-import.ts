import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useAppState } from '../shared/use-app-state';
import type { CaptureFlow } from './use-capture-flow';

export type CaptureStart = 'choices' | 'camera' | 'photos' | 'shared';

/** Calls `action` each time that `condition` becomes true. */
function useTrigger(condition: boolean, action: () => void): void {
  const runAction = useEffectEvent(action);
  useEffect(() => {
    if (!condition) return;
    // On a cold start, the root's effect deletes stale temporary files after this one runs, so the import waits.
    const timeoutId = setTimeout(() => runAction(), 0);
    return () => clearTimeout(timeoutId);
  }, [condition]);
}

/** Starts the import that `start` asks for. A second share returns to the same screen, so each return checks for one. */
export function useAutomaticImport(start: CaptureStart, flow: CaptureFlow): void {
  const isFocused = useIsFocused();
  const appState = useAppState();
  useTrigger(start === 'photos', flow.importPhotos);
  useTrigger(start === 'shared' && isFocused && appState === 'active', flow.importSharedFiles);
}
