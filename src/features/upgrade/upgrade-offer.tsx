import { useQuery } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileClock from 'lucide-react-native/icons/file-clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';

import { FREE_DOCUMENT_LIMIT, FREE_TASKS_PER_DOCUMENT_LIMIT, type UpgradeReason } from '../../domain/plan';
import { isolateText } from '../../i18n/bidi';
import { Button } from '../../ui/controls/button';
import { Banner } from '../../ui/feedback/banner';
import { useLocale } from '../../ui/locale-scope';
import { Text } from '../../ui/text';
import { buyFullVersion, type PurchaseResult } from '../../use-cases/plan/buy-full-version';
import { useServices } from '../shared/services-context';
import { useAction } from '../shared/use-action';
import { UpgradeLayout } from './upgrade-layout';
import { useRestorePurchase } from './use-restore-purchase';

const FREE_LIMITS = { documentLimit: FREE_DOCUMENT_LIMIT, taskLimit: FREE_TASKS_PER_DOCUMENT_LIMIT };

const NOTICES = {
  unreachable: { icon: WifiOff, tone: 'warning' },
  pending: { icon: Hourglass, tone: 'blue' },
  failed: { icon: CircleAlert, tone: 'danger' },
} as const;

function selectNotice(
  result: PurchaseResult | undefined,
  isStoreUnreachable: boolean,
): keyof typeof NOTICES | null {
  if (result === 'pending') return 'pending';
  if (isStoreUnreachable) return 'unreachable';
  return result === 'failed' ? 'failed' : null;
}

export function UpgradeOffer({ reason }: { reason: UpgradeReason | undefined }) {
  const services = useServices();
  const { t } = useLocale();
  const price = useQuery({ queryKey: ['price'], queryFn: () => services.purchases.getPrice() });
  // Reports a payment that is still pending from an earlier visit.
  const ownership = useQuery({ queryKey: ['ownership'], queryFn: () => services.purchases.getOwnership() });
  const [purchaseResult, setPurchaseResult] = useState<PurchaseResult | null>(null);
  const { restorePurchase, isRestoring, overlay } = useRestorePurchase();

  const buy = useAction(async () => {
    setPurchaseResult(null);
    const result = await buyFullVersion(services);
    if (result === 'owned') services.device.playHaptic('success');
    if (result === 'failed') services.device.playHaptic('error');
    setPurchaseResult(result);
  });

  function renderMainButton() {
    if (buy.isRunning) return <Button label={t('upgrade.buying')} onPress={buy.run} isBusy />;
    if (price.data !== undefined) {
      const label = t('upgrade.buy', { price: isolateText(price.data) });
      return <Button label={label} onPress={buy.run} disabled={isRestoring} />;
    }
    const label = t(price.isFetching ? 'upgrade.loadingPrice' : 'common.actions.retry');
    return <Button label={label} onPress={() => void price.refetch()} isBusy={price.isFetching} />;
  }

  const notice = selectNotice(purchaseResult ?? ownership.data?.status, price.isLoadingError);
  return (
    <UpgradeLayout
      // Resets the scroll position, so that a new notice is in view.
      key={notice}
      icon={FileClock}
      title={t('upgrade.title')}
      message={reason ? t(`upgrade.reasons.${reason}`, FREE_LIMITS) : t('upgrade.introduction')}
      footer={
        <>
          <Text variant="caption" color="textSecondary" centered>
            {t('upgrade.terms')}
          </Text>
          {renderMainButton()}
          <Button
            label={t('upgrade.restore')}
            variant="plain"
            onPress={restorePurchase}
            isBusy={isRestoring}
            disabled={buy.isRunning}
          />
        </>
      }
    >
      {notice && (
        <Banner
          {...NOTICES[notice]}
          title={t(`upgrade.${notice}.title`)}
          message={t(`upgrade.${notice}.message`)}
        />
      )}
      {overlay}
    </UpgradeLayout>
  );
}
