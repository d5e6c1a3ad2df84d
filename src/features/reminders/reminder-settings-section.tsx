import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';

import { Badge } from '../../ui/feedback/badge';
import { IconTile } from '../../ui/icon-tile';
import { ListCard } from '../../ui/layout/card';
import { ListRow } from '../../ui/layout/list-row';
import { Section } from '../../ui/layout/section';
import { useLocale } from '../../ui/locale-scope';
import { useAlarmRestrictions } from './use-alarm-restrictions';
import { useNotificationPermission } from './use-notification-permission';

export function ReminderSettingsSection() {
  const { t } = useLocale();
  const { permission, requestPermission } = useNotificationPermission();
  const { canScheduleExactAlarms, isExemptFromHibernation, openExactAlarmSettings, openHibernationSettings } =
    useAlarmRestrictions();
  if (permission === undefined) return null;

  return (
    <Section title={t('reminders.settings.section')}>
      <ListCard>
        <SystemSettingRow
          icon={permission === 'granted' ? Bell : BellOff}
          title={t('reminders.settings.notifications.title')}
          subtitle={t(`reminders.settings.notifications.${permission}`)}
          isOn={permission === 'granted'}
          onPress={requestPermission}
        />
        {canScheduleExactAlarms !== null && (
          <SystemSettingRow
            icon={AlarmClock}
            title={t('reminders.settings.exactAlarms.title')}
            subtitle={t(`reminders.settings.exactAlarms.${canScheduleExactAlarms ? 'on' : 'off'}`)}
            isOn={canScheduleExactAlarms}
            onPress={openExactAlarmSettings}
          />
        )}
        {isExemptFromHibernation !== null && (
          <SystemSettingRow
            icon={CalendarClock}
            title={t('reminders.settings.hibernation.title')}
            subtitle={t(`reminders.settings.hibernation.${isExemptFromHibernation ? 'on' : 'off'}`)}
            isOn={isExemptFromHibernation}
            onPress={openHibernationSettings}
          />
        )}
      </ListCard>
    </Section>
  );
}

interface SystemSettingRowProps {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  isOn: boolean;
  onPress: () => void;
}

function SystemSettingRow({ icon, isOn, ...rowProps }: SystemSettingRowProps) {
  const { t } = useLocale();
  const tone = isOn ? 'accent' : 'warning';
  return (
    <ListRow
      {...rowProps}
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={<Badge label={t(`reminders.settings.${isOn ? 'on' : 'off'}`)} tone={tone} />}
    />
  );
}
