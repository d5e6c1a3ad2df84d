import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';

import { Banner } from '../../ui/feedback/banner';
import { useLocale } from '../../ui/locale-scope';
import { NotificationsOffBanner } from './notifications-off-banner';
import { useAlarmRestrictions } from './use-alarm-restrictions';
import { useNotificationPermission } from './use-notification-permission';

/** Android's default period without use before it hibernates an app. */
const HIBERNATION_DAY_COUNT = 90;

interface DeliveryWarningProps {
  isTimed: boolean;
  daysUntilReminder: number;
}

/** Shows the most serious system setting that can stop or delay one reminder, if there is any. */
export function DeliveryWarning({ isTimed, daysUntilReminder }: DeliveryWarningProps) {
  const { t } = useLocale();
  const { permission } = useNotificationPermission();
  const restrictions = useAlarmRestrictions();

  function renderWarning(name: 'hibernation' | 'exactAlarms', icon: LucideIcon, openSettings: () => void) {
    return (
      <Banner
        icon={icon}
        tone="warning"
        title={t(`reminders.warnings.${name}.title`)}
        message={t(`reminders.warnings.${name}.message`)}
        action={{ label: t('common.actions.openSettings'), onPress: openSettings }}
      />
    );
  }

  if (permission !== 'granted') return <NotificationsOffBanner />;
  if (restrictions.isExemptFromHibernation === false && daysUntilReminder >= HIBERNATION_DAY_COUNT) {
    return renderWarning('hibernation', CalendarClock, restrictions.openHibernationSettings);
  }
  if (restrictions.canScheduleExactAlarms === false && isTimed) {
    return renderWarning('exactAlarms', AlarmClock, restrictions.openExactAlarmSettings);
  }
  return null;
}
