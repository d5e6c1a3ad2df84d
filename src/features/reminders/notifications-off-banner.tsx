import BellOff from 'lucide-react-native/icons/bell-off';

import { Banner } from '../../ui/feedback/banner';
import { useLocale } from '../../ui/locale-scope';
import { useNotificationPermission } from './use-notification-permission';

/** Renders nothing while notifications are allowed. */
export function NotificationsOffBanner() {
  const { t } = useLocale();
  const { permission, requestPermission } = useNotificationPermission();
  if (permission === undefined || permission === 'granted') return null;
  return (
    <Banner
      icon={BellOff}
      tone="warning"
      title={t('reminders.warnings.permission.title')}
      message={t('reminders.warnings.permission.message')}
      action={{
        label: permission === 'denied' ? t('common.actions.openSettings') : t('reminders.prompt.allow'),
        onPress: requestPermission,
      }}
    />
  );
}
