import { useQuery } from '@tanstack/react-query';

import type { AlarmRestrictionStatus } from '../../services/reminders/alarm-restrictions';
import { useServices } from '../shared/services-context';
import { useAction } from '../shared/use-action';

interface AlarmRestrictionState extends AlarmRestrictionStatus {
  openExactAlarmSettings: () => void;
  openHibernationSettings: () => void;
}

export function useAlarmRestrictions(): AlarmRestrictionState {
  const { alarmRestrictions, device } = useServices();
  const getStatus = () => alarmRestrictions.getStatus();
  const { data: status } = useQuery({
    queryKey: ['alarm-restrictions'],
    queryFn: getStatus,
    initialData: getStatus,
  });
  return {
    ...status,
    openExactAlarmSettings: useAction(() => alarmRestrictions.openExactAlarmSettings()).run,
    // The hibernation switch is on the app's own page of the system settings.
    openHibernationSettings: useAction(() => device.openSystemSettings()).run,
  };
}
