import { type ReactNode, useState } from 'react';

import { Button } from '../../ui/controls/button';
import { useLocale } from '../../ui/locale-scope';
import { Sheet } from '../../ui/overlays/sheet';
import type { PurchaseResult } from '../../use-cases/plan/buy-full-version';
import { refreshEntitlement } from '../../use-cases/plan/refresh-entitlement';
import { useServices } from '../shared/services-context';
import { useAction } from '../shared/use-action';

interface RestorePurchase {
  restorePurchase: () => void;
  isRestoring: boolean;
  /** The sheet that explains why nothing was restored. */
  overlay: ReactNode;
}

/** Restores without a prompt. Signing in to the store is a second step, offered when no purchase is found. */
export function useRestorePurchase(onRestored?: () => void): RestorePurchase {
  const services = useServices();
  const [result, setResult] = useState<RestoreFailure | null>(null);

  const restore = useAction(async (promptsForSignIn: boolean) => {
    setResult(null);
    const newResult = await refreshEntitlement(services, { promptsForSignIn });
    if (newResult === 'owned') onRestored?.();
    else setResult(newResult);
  });

  return {
    restorePurchase: () => restore.run(false),
    isRestoring: restore.isRunning,
    overlay: result && (
      <RestoreFailureSheet
        result={result}
        onRetry={() => restore.run(false)}
        onSignIn={() => restore.run(true)}
        onClose={() => setResult(null)}
      />
    ),
  };
}

type RestoreFailure = Exclude<PurchaseResult, 'owned'>;

interface RestoreFailureSheetProps {
  result: RestoreFailure;
  onRetry: () => void;
  onSignIn: () => void;
  onClose: () => void;
}

function RestoreFailureSheet({ result, onRetry, onSignIn, onClose }: RestoreFailureSheetProps) {
  const { canPromptForSignIn } = useServices().purchases;
  const { t } = useLocale();
  const retryButton = <Button label={t('common.actions.retry')} onPress={onRetry} />;

  switch (result) {
    case 'pending':
      return (
        <Sheet title={t('upgrade.pending.title')} message={t('upgrade.pending.message')} onClose={onClose}>
          <Button label={t('common.actions.done')} variant="neutral" onPress={onClose} />
        </Sheet>
      );
    case 'failed':
      return (
        <Sheet
          title={t('upgrade.unreachable.title')}
          message={t('upgrade.unreachable.message')}
          onClose={onClose}
        >
          {retryButton}
        </Sheet>
      );
    case 'none':
      return (
        <Sheet
          title={t('upgrade.notFound.title')}
          message={t(
            canPromptForSignIn ? 'upgrade.notFound.signInMessage' : 'upgrade.notFound.switchAccountMessage',
          )}
          onClose={onClose}
        >
          {canPromptForSignIn ? (
            <Button label={t('upgrade.notFound.signIn')} onPress={onSignIn} />
          ) : (
            retryButton
          )}
        </Sheet>
      );
  }
}
