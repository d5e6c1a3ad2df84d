import type { AlarmRestrictions } from './alarm-restrictions';
import type { Notifications } from './notifications';
import type { SystemCalendar } from './system-calendar';

export interface ReminderServices {
  notifications: Notifications;
  alarmRestrictions: AlarmRestrictions;
  systemCalendar: SystemCalendar;
}
