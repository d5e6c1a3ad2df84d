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

  if (permission !== 'granted') return <NotificationsOffBanner />;
  if (restrictions.isExemptFromHibernation === false && daysUntilReminder >= HIBERNATION_DAY_COUNT) {
    return (
      <Banner
        icon={CalendarClock}
        tone="warning"
        title={t('reminders.warnings.hibernation.title')}
        message={t('reminders.warnings.hibernation.message')}
        action={{ label: t('common.actions.openSettings'), onPress: restrictions.openHibernationSettings }}
      />
    );
  }
  if (restrictions.canScheduleExactAlarms === false && isTimed) {
    return (
      <Banner
        icon={AlarmClock}
        tone="warning"
        title={t('reminders.warnings.exactAlarms.title')}
        message={t('reminders.warnings.exactAlarms.message')}
        action={{ label: t('common.actions.openSettings'), onPress: restrictions.openExactAlarmSettings }}
      />
    );
  }
  return null;
}
