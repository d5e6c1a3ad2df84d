import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { SwitchRow } from '../../ui/controls/switch-row';
import { IconTile } from '../../ui/icon-tile';
import { ListCard } from '../../ui/layout/card';
import { ListRow } from '../../ui/layout/list-row';
import { Section } from '../../ui/layout/section';
import { useLocale } from '../../ui/locale-scope';
import { useShowToast } from '../../ui/overlays/toast';
import { setAppLockEnabled } from '../../use-cases/settings/app-lock';
import { useServices } from '../shared/services-context';
import { useAction } from '../shared/use-action';
import { useSettings } from '../shared/use-database-query';

export function PrivacySection() {
  const services = useServices();
  const { appLockEnabled } = useSettings();
  const { t } = useLocale();
  const showToast = useShowToast();

  const changeAppLock = useAction(async (isEnabled: boolean) => {
    const result = await setAppLockEnabled(services, isEnabled);
    if (result === 'unavailable') showToast({ message: t('settings.appLock.unavailable') });
  });

  return (
    <Section title={t('settings.privacy.section')}>
      <ListCard>
        <SwitchRow
          title={t('settings.appLock.title')}
          subtitle={t('settings.appLock.description')}
          leading={<IconTile icon={LockKeyhole} tone="violet" />}
          value={appLockEnabled}
          onChange={changeAppLock.run}
        />
        <ListRow
          title={t('settings.privacy.title')}
          subtitle={t('settings.privacy.statement')}
          leading={<IconTile icon={ShieldCheck} tone="accent" />}
        />
      </ListCard>
    </Section>
  );
}
