import { NavigationHeader } from '../../ui/layout/headers';
import { ScrollScreen } from '../../ui/layout/screen';
import { useLocale } from '../../ui/locale-scope';
import { BackupSection } from '../backup/backup-section';
import { goBack } from '../shared/go-back';
import { SyncCard } from './sync-card';

/** The sync and backup part of Settings, which the Dashboard's warning opens. */
export function SyncScreen() {
  const { t } = useLocale();
  return (
    <ScrollScreen header={<NavigationHeader title={t('sync.section')} onBack={goBack} />}>
      <SyncCard />
      <BackupSection />
    </ScrollScreen>
  );
}
