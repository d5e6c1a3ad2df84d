import { localizeDigits } from '../../i18n/format-number';
import { LargeHeader } from '../../ui/layout/headers';
import { ScrollScreen } from '../../ui/layout/screen';
import { useLocale } from '../../ui/locale-scope';
import { Text } from '../../ui/text';
import { BackupSection } from '../backup/backup-section';
import { ReminderSettingsSection } from '../reminders/reminder-settings-section';
import { useServices } from '../shared/services-context';
import { SyncSection } from '../sync/sync-section';
import { PlanSection } from '../upgrade/plan-section';
import { LanguageSection } from './language-section';
import { PrivacySection } from './privacy-section';

export function SettingsScreen() {
  const { device } = useServices();
  const { t, language } = useLocale();
  return (
    <ScrollScreen header={<LargeHeader title={t('common.tabs.settings')} />}>
      <LanguageSection />
      <ReminderSettingsSection />
      <SyncSection />
      <BackupSection />
      <PlanSection />
      <PrivacySection />
      <Text variant="caption" color="textSecondary" centered>
        {t('settings.version', {
          appName: t('common.appName'),
          version: localizeDigits(device.appVersion, language),
        })}
      </Text>
    </ScrollScreen>
  );
}
