import { useLocalSearchParams } from 'expo-router';
import Check from 'lucide-react-native/icons/check';

import { UPGRADE_REASONS } from '../../domain/plan';
import { Button } from '../../ui/controls/button';
import { useLocale } from '../../ui/locale-scope';
import { goBack } from '../shared/go-back';
import { useIsPaid } from '../shared/use-database-query';
import { UpgradeLayout } from './upgrade-layout';
import { UpgradeOffer } from './upgrade-offer';

/** Going back with the paid plan continues the action that opened this screen: see `useAction`. */
export function UpgradeScreen() {
  const parameters = useLocalSearchParams();
  const isPaid = useIsPaid();
  const { t } = useLocale();
  if (!isPaid)
    return <UpgradeOffer reason={UPGRADE_REASONS.find((reason) => reason === parameters.reason)} />;
  return (
    <UpgradeLayout
      icon={Check}
      title={t('upgrade.bought.title')}
      message={t('upgrade.bought.message')}
      footer={<Button label={t('upgrade.bought.continue')} onPress={goBack} />}
    />
  );
}
