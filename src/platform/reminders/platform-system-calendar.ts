// Only the legacy entry point opens the form without a calendar object, which would need a permission.
import { createEventInCalendarAsync } from 'expo-calendar/legacy';

import type { SystemCalendar } from '../../services/reminders/system-calendar';

export const platformSystemCalendar: SystemCalendar = {
  async openEventForm({ title, notes, startsAt, endsAt, isAllDay, alarmOffsetsMin }) {
    await createEventInCalendarAsync({
      title,
      notes,
      startDate: new Date(startsAt),
      endDate: new Date(endsAt),
      allDay: isAllDay,
      alarms: alarmOffsetsMin.map((offsetMin) => ({ relativeOffset: -offsetMin })),
    });
  },
};
