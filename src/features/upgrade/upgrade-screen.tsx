import { NavigationHeader } from '../../ui/layout/headers';
import { ScrollScreen } from '../../ui/layout/screen';
import { useLocale } from '../../ui/locale-scope';
import { Text } from '../../ui/text';
import { goBack } from '../shared/go-back';

export function UpgradeScreen() {
  const { t } = useLocale();
  return (
    <ScrollScreen header={<NavigationHeader onBack={goBack} />}>
      <Text role="heading" variant="screenTitle" centered>
        {t('upgrade.title')}
      </Text>
    </ScrollScreen>
  );
}
