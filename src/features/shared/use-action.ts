import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import { getEntitlement } from '../../database/queries/entitlement';
import { UpgradeRequiredError } from '../../domain/plan';
import { useLocale } from '../../ui/locale-scope';
import { useShowToast } from '../../ui/overlays/toast';
import { useServices } from './services-context';

interface Action<Args extends unknown[]> {
  run: (...args: Args) => void;
  isRunning: boolean;
}

/**
 * Wraps the handler of a user action. A call during a run is ignored. `UpgradeRequiredError` opens Upgrade, and
 * the handler runs again when the user returns with the paid plan. Any other error is logged and shown in a toast.
 * Call it in the screen, not inside a sheet's content, which unmounts while Upgrade is open.
 */
export function useAction<Args extends unknown[]>(handler: (...args: Args) => unknown): Action<Args> {
  const { database, device, logger } = useServices();
  const { t } = useLocale();
  const showToast = useShowToast();
  const [isRunning, setIsRunning] = useState(false);
  const isRunningRef = useRef(false);
  const retryAfterUpgradeRef = useRef<(() => Promise<void>) | null>(null);

  useFocusEffect(
    useCallback(() => {
      const retry = retryAfterUpgradeRef.current;
      retryAfterUpgradeRef.current = null;
      if (retry && getEntitlement(database).pro) void retry();
    }, [database]),
  );

  async function runHandler(...args: Args): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    try {
      const result = handler(...args);
      if (result instanceof Promise) {
        setIsRunning(true);
        await result;
      }
    } catch (error) {
      if (error instanceof UpgradeRequiredError) {
        retryAfterUpgradeRef.current = () => runHandler(...args);
        router.navigate({ pathname: '/upgrade', params: { reason: error.reason } });
      } else {
        logger.logError('useAction', error);
        device.playHaptic('error');
        showToast({ message: t('common.actionFailed') });
      }
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run: (...args) => void runHandler(...args), isRunning };
}
