import { useQuery } from '@tanstack/react-query';

import type { NotificationPermission } from '../../services/reminders/notifications';
import { enableNotifications } from '../../use-cases/reminders/notification-permission';
import { useServices } from '../shared/services-context';
import { useAction } from '../shared/use-action';

interface NotificationPermissionState {
  /** Undefined until the system has answered. */
  permission: NotificationPermission | undefined;
  requestPermission: () => void;
}

export function useNotificationPermission(): NotificationPermissionState {
  const services = useServices();
  const { data: permission, refetch } = useQuery({
    queryKey: ['notification-permission'],
    queryFn: () => services.notifications.getPermission(),
  });
  const request = useAction(async () => {
    await enableNotifications(services);
    await refetch();
  });
  return { permission, requestPermission: request.run };
}
