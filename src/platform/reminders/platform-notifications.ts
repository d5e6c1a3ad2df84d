import * as ExpoNotifications from 'expo-notifications';
import { z } from 'zod';

import type { Logger } from '../../services/logger';
import type { AlarmRestrictions } from '../../services/reminders/alarm-restrictions';
import type {
  LocalNotification,
  NotificationAction,
  Notifications,
} from '../../services/reminders/notifications';

const CHANNEL_ID = 'reminders';
const CATEGORY_ID = 'reminder';
/** With the app closed, an action reaches a listener only if it opens the app. */
const ACTION_OPTIONS = { opensAppToForeground: true };

/** iOS converts a date trigger to an interval, so `triggerAt` is stored in the notification's data. */
const dataSchema = z
  .object({
    triggerAt: z.number(),
    target: z
      .object({ taskId: z.string(), seriesId: z.string().nullable().default(null) })
      .nullable()
      .default(null),
  })
  .catch({ triggerAt: 0, target: null });

/** Omits null values, because iOS stores the data as a property list, which has none. */
function toData({ triggerAt, target }: LocalNotification): Record<string, unknown> {
  if (!target) return { triggerAt };
  return { triggerAt, target: target.seriesId === null ? { taskId: target.taskId } : target };
}

function toLocalNotification({
  identifier,
  content,
}: ExpoNotifications.NotificationRequest): LocalNotification {
  return {
    id: identifier,
    title: content.title ?? '',
    body: content.body ?? '',
    ...dataSchema.parse(content.data),
  };
}

function toAction(actionIdentifier: string): NotificationAction {
  return actionIdentifier === 'done' || actionIdentifier === 'snooze' ? actionIdentifier : 'open';
}

interface PlatformNotificationOptions {
  isAndroid: boolean;
  alarmRestrictions: AlarmRestrictions;
  logger: Logger;
}

export function createPlatformNotifications({
  isAndroid,
  alarmRestrictions,
  logger,
}: PlatformNotificationOptions): Notifications {
  /**
   * Whether exact alarms were allowed when this process scheduled each notification. Android drops all alarms on a
   * force stop or on hibernation while the library keeps listing them, so only these alarms are known to exist.
   */
  const exactnessById = new Map<string, boolean | null>();
  let currentLabelsJson: string | null = null;

  ExpoNotifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    async getPermission() {
      const { status, granted, canAskAgain } = await ExpoNotifications.getPermissionsAsync();
      // Android 13 reports the status `denied` before the first request too.
      if (!granted && canAskAgain) return 'requestable';
      const channel = isAndroid ? await ExpoNotifications.getNotificationChannelAsync(CHANNEL_ID) : null;
      const isChannelBlocked = channel?.importance === ExpoNotifications.AndroidImportance.NONE;
      return status === ExpoNotifications.PermissionStatus.GRANTED && !isChannelBlocked
        ? 'granted'
        : 'denied';
    },

    async requestPermission() {
      await ExpoNotifications.requestPermissionsAsync();
    },

    async setLabels(labels) {
      const labelsJson = JSON.stringify(labels);
      if (labelsJson === currentLabelsJson) return;
      if (isAndroid) {
        await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
          name: labels.channelName,
          importance: ExpoNotifications.AndroidImportance.HIGH,
        });
      }
      await ExpoNotifications.setNotificationCategoryAsync(CATEGORY_ID, [
        { identifier: 'done', buttonTitle: labels.doneAction, options: ACTION_OPTIONS },
        { identifier: 'snooze', buttonTitle: labels.snoozeAction, options: ACTION_OPTIONS },
      ]);
      currentLabelsJson = labelsJson;
    },

    async listScheduled() {
      const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
      const { canScheduleExactAlarms } = alarmRestrictions.getStatus();
      return requests.map((request) => ({
        ...toLocalNotification(request),
        isStale: isAndroid && exactnessById.get(request.identifier) !== canScheduleExactAlarms,
      }));
    },

    async schedule(notification) {
      const { id, triggerAt, title, body, target } = notification;
      await ExpoNotifications.scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          sound: true,
          data: toData(notification),
          ...(target && { categoryIdentifier: CATEGORY_ID }),
        },
        trigger: {
          type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
          date: triggerAt,
          channelId: CHANNEL_ID,
        },
      });
      exactnessById.set(id, alarmRestrictions.getStatus().canScheduleExactAlarms);
    },

    async cancel(id) {
      await ExpoNotifications.cancelScheduledNotificationAsync(id);
      exactnessById.delete(id);
    },

    subscribeToResponses(listener) {
      function reportResponse({
        actionIdentifier,
        notification,
      }: ExpoNotifications.NotificationResponse): void {
        // Android leaves a notification in the tray after one of its actions is pressed.
        ExpoNotifications.dismissNotificationAsync(notification.request.identifier).catch((error: unknown) =>
          logger.logError('dismissNotification', error),
        );
        listener({
          action: toAction(actionIdentifier),
          notification: toLocalNotification(notification.request),
        });
      }

      const subscription = ExpoNotifications.addNotificationResponseReceivedListener(reportResponse);
      const launchResponse = ExpoNotifications.getLastNotificationResponse();
      if (launchResponse) reportResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
