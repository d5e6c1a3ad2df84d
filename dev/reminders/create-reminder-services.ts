import type { Clock } from '../../src/domain/time';
import type {
  AlarmRestrictions,
  AlarmRestrictionStatus,
} from '../../src/services/reminders/alarm-restrictions';
import type { CalendarEvent, SystemCalendar } from '../../src/services/reminders/system-calendar';
import { createFakeNotifications } from './fake-notifications';

/** Starts without restrictions, as on iOS. Opening the exact alarm settings allows exact alarms. */
function createFakeAlarmRestrictions(): AlarmRestrictions & { status: AlarmRestrictionStatus } {
  const status: AlarmRestrictionStatus = { canScheduleExactAlarms: null, isExemptFromHibernation: null };
  return {
    status,
    getStatus: () => ({ ...status }),
    async openExactAlarmSettings() {
      status.canScheduleExactAlarms = true;
    },
  };
}

function createFakeSystemCalendar(): SystemCalendar & { openedEvents: CalendarEvent[] } {
  const openedEvents: CalendarEvent[] = [];
  return {
    openedEvents,
    async openEventForm(event) {
      openedEvents.push(event);
    },
  };
}

/** The preview and the tests share these fakes. */
export function createDevReminderServices({ clock }: { clock: Clock }) {
  return {
    notifications: createFakeNotifications(clock),
    alarmRestrictions: createFakeAlarmRestrictions(),
    systemCalendar: createFakeSystemCalendar(),
  };
}
