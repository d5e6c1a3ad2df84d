import { applicationId } from 'expo-application';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';

import { alarmRestrictionsModule } from '../../../modules/alarm-restrictions';
import type { AlarmRestrictions } from '../../services/reminders/alarm-restrictions';

export const platformAlarmRestrictions: AlarmRestrictions = {
  getStatus: () => ({
    canScheduleExactAlarms: alarmRestrictionsModule?.canScheduleExactAlarms() ?? null,
    isExemptFromHibernation: alarmRestrictionsModule?.isExemptFromHibernation() ?? null,
  }),
  async openExactAlarmSettings() {
    await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
      data: `package:${String(applicationId)}`,
    });
  },
};
