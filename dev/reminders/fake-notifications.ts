import { createEventEmitter } from '../../src/domain/event-emitter';
import type { Clock } from '../../src/domain/time';
import type {
  NotificationLabels,
  NotificationPermission,
  NotificationResponse,
  Notifications,
  ScheduledNotification,
} from '../../src/services/reminders/notifications';

const MAX_PENDING_COUNT = 64;

interface FakeNotifications extends Notifications {
  permission: NotificationPermission;
  /** The user's answer to the system's prompt. */
  permissionAnswer: NotificationPermission;
  labels: NotificationLabels | null;
  /** Removes and returns the notifications whose time has come. */
  deliverDueNotifications(): ScheduledNotification[];
  /** Acts as a force stop does on Android. */
  dropAlarms(): void;
  /** Reports `response` to the current listeners and, as Android does, again to each later one. */
  sendResponse(response: NotificationResponse): void;
}

/** Enforces the limits of iOS: at most 64 pending notifications, no past trigger, and none without permission. */
export function createFakeNotifications(clock: Clock): FakeNotifications {
  const pendingById = new Map<string, ScheduledNotification>();
  const responses = createEventEmitter<NotificationResponse>();
  let lastResponse: NotificationResponse | null = null;
  const listPending = () => [...pendingById.values()].sort((left, right) => left.triggerAt - right.triggerAt);

  const notifications: FakeNotifications = {
    permission: 'granted',
    permissionAnswer: 'granted',
    labels: null,
    getPermission: async () => notifications.permission,
    async requestPermission() {
      if (notifications.permission === 'requestable')
        notifications.permission = notifications.permissionAnswer;
    },
    async setLabels(labels) {
      notifications.labels = labels;
    },
    listScheduled: async () => listPending(),
    async schedule(notification) {
      if (notifications.permission !== 'granted') {
        throw new Error(`permission must be granted, got ${notifications.permission}`);
      }
      if (notification.triggerAt <= clock.getNow().timestamp) {
        throw new RangeError(`triggerAt must be in the future, got ${notification.triggerAt}`);
      }
      if (!pendingById.has(notification.id) && pendingById.size >= MAX_PENDING_COUNT) {
        throw new RangeError(`At most ${MAX_PENDING_COUNT} notifications can be pending`);
      }
      pendingById.set(notification.id, { ...notification, isStale: false });
    },
    async cancel(id) {
      pendingById.delete(id);
    },
    subscribeToResponses(listener) {
      if (lastResponse) listener(lastResponse);
      return responses.subscribe(listener);
    },
    deliverDueNotifications() {
      const dueNotifications = listPending().filter(
        ({ triggerAt, isStale }) => !isStale && triggerAt <= clock.getNow().timestamp,
      );
      for (const { id } of dueNotifications) pendingById.delete(id);
      return dueNotifications;
    },
    dropAlarms() {
      for (const notification of pendingById.values()) notification.isStale = true;
    },
    sendResponse(response) {
      lastResponse = response;
      responses.emit(response);
    },
  };
  return notifications;
}
