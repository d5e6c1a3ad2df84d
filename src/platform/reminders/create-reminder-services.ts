import { Platform } from 'react-native';

import type { ReminderServices } from '../../services/reminders/reminder-services';
import { platformLogger } from '../platform-logger';
import { platformAlarmRestrictions } from './platform-alarm-restrictions';
import { createPlatformNotifications } from './platform-notifications';
import { platformSystemCalendar } from './platform-system-calendar';

export function createPlatformReminderServices(): ReminderServices {
  return {
    notifications: createPlatformNotifications({
      isAndroid: Platform.OS === 'android',
      alarmRestrictions: platformAlarmRestrictions,
      logger: platformLogger,
    }),
    alarmRestrictions: platformAlarmRestrictions,
    systemCalendar: platformSystemCalendar,
  };
}
