import type { Unsubscribe } from '../../domain/event-emitter';
import type { Timestamp } from '../../domain/time';

/** `requestable` means that the system would still show its prompt. `denied` needs the system settings. */
export type NotificationPermission = 'granted' | 'requestable' | 'denied';

export interface ReminderTarget {
  /** A stored task, or a later occurrence of the series `seriesId` that is not stored yet. */
  taskId: string;
  seriesId: string | null;
}

export interface LocalNotification {
  id: string;
  triggerAt: Timestamp;
  title: string;
  body: string;
  /** Only a notification with a target has the Done and Snooze actions. */
  target: ReminderTarget | null;
}

export interface ScheduledNotification extends LocalNotification {
  /** True when the system may have dropped its alarm, or set it before exact alarms were allowed. */
  isStale: boolean;
}

export type NotificationAction = 'open' | 'done' | 'snooze';

export interface NotificationResponse {
  action: NotificationAction;
  notification: LocalNotification;
}

export interface NotificationLabels {
  channelName: string;
  doneAction: string;
  snoozeAction: string;
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<void>;
  /** Creates or renames the Android channel and the actions. It must precede `requestPermission` and `schedule`. */
  setLabels(labels: NotificationLabels): Promise<void>;
  listScheduled(): Promise<ScheduledNotification[]>;
  /** Replaces any notification with the same id. `notification.triggerAt` must be in the future. */
  schedule(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Also reports the response that launched the app. Android can report one response more than once. */
  subscribeToResponses(listener: (response: NotificationResponse) => void): Unsubscribe;
}
