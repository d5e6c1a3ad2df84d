import { createContext, type ReactNode, use, useCallback, useState } from 'react';

import { useLocale } from '../../ui/locale-scope';
import { ConfirmationSheet } from '../../ui/overlays/confirmation-sheet';
import { useCapture } from '../capture/use-capture';

/** Opens the offer. `onDismiss` runs when the user declines it. */
type OfferRenewal = (onDismiss: () => void) => void;

const RenewalOfferContext = createContext<OfferRenewal | null>(null);

export function useOfferRenewal(): OfferRenewal {
  const offerRenewal = use(RenewalOfferContext);
  if (!offerRenewal) throw new Error('useOfferRenewal must be called inside a RenewalOfferHost');
  return offerRenewal;
}

/** Offers to scan a renewed document. It lives above the screens, because a completed task's row unmounts. */
export function RenewalOfferHost({ children }: { children: ReactNode }) {
  const { t } = useLocale();
  const { startScan } = useCapture();
  const [offer, setOffer] = useState<{ onDismiss: () => void } | null>(null);
  const offerRenewal = useCallback<OfferRenewal>((onDismiss) => setOffer({ onDismiss }), []);

  function acceptOffer(): void {
    setOffer(null);
    startScan();
  }

  function dismissOffer(): void {
    setOffer(null);
    offer?.onDismiss();
  }

  return (
    <RenewalOfferContext value={offerRenewal}>
      {children}
      {offer && (
        <ConfirmationSheet
          title={t('tasks.renewal.title')}
          message={t('tasks.renewal.message')}
          confirmLabel={t('tasks.renewal.scan')}
          cancelLabel={t('tasks.renewal.dismiss')}
          onConfirm={acceptOffer}
          onCancel={dismissOffer}
        />
      )}
    </RenewalOfferContext>
  );
}
