import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { toZonedTime } from '../../domain/time';
import { formatDayAndMonth, formatTime } from '../../i18n/format-date';
import type { NotificationResponse } from '../../services/reminders/notifications';
import { useLocale } from '../../ui/locale-scope';
import { useShowToast } from '../../ui/overlays/toast';
import { handleNotificationResponse } from '../../use-cases/reminders/handle-notification-response';
import { useServices } from '../shared/services-context';
import { useAction } from '../shared/use-action';
import { useAnnounceCompletion } from '../tasks/use-announce-completion';

/** Shows the result of a tap on a notification or on one of its actions, including the tap that launched the app. */
export function NotificationResponseHandler() {
  const services = useServices();
  const locale = useLocale();
  const showToast = useShowToast();
  const announceCompletion = useAnnounceCompletion();

  const handleResponse = useAction((response: NotificationResponse) => {
    const outcome = handleNotificationResponse(services, response);
    if (outcome.type === 'open') {
      router.push(
        outcome.documentId === null
          ? { pathname: '/task/[id]', params: { id: outcome.taskId } }
          : { pathname: '/document/[id]', params: { id: outcome.documentId } },
      );
    } else if (outcome.type === 'completed') {
      announceCompletion(outcome.completion);
    } else if (outcome.type === 'snoozed') {
      const snoozeEnd = toZonedTime(outcome.snoozedUntil, services.clock.getNow().timeZone);
      const values = {
        date: formatDayAndMonth(snoozeEnd.date, locale),
        time: formatTime(snoozeEnd, locale.language),
      };
      showToast({ message: locale.t('reminders.snoozed', values) });
    }
  });

  const onResponse = useEffectEvent(handleResponse.run);
  useEffect(
    () => services.notifications.subscribeToResponses((response) => onResponse(response)),
    [services],
  );
  return null;
}
