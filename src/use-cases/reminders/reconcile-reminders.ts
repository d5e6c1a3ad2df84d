/**
 * Pending notifications are derived from the database and never edited in step with it. A run schedules and cancels
 * only the difference, runs never overlap, and one failed call does not stop the others.
 */
import { serializeRuns } from '../../domain/serialize-runs';
import { getTranslator } from '../../i18n/translator';
import type {
  LocalNotification,
  Notifications,
  ScheduledNotification,
} from '../../services/reminders/notifications';
import type { Services } from '../../services/services';
import { getLocale } from '../settings/get-locale';
import { planNotifications } from './plan-notifications';

const MAX_ATTEMPT_COUNT = 2;

type ReconciliationServices = Pick<Services, 'database' | 'clock' | 'device' | 'logger' | 'notifications'>;

function isUpToDate(pending: ScheduledNotification | undefined, planned: LocalNotification): boolean {
  return (
    pending?.triggerAt === planned.triggerAt &&
    pending.title === planned.title &&
    pending.body === planned.body &&
    !pending.isStale
  );
}

/** Makes the pending notifications equal to the plan. Returns the error of each call that failed. */
async function applyPlan(services: ReconciliationServices): Promise<unknown[]> {
  const { database, clock, notifications } = services;
  const locale = getLocale(services);
  const t = getTranslator(locale.language);
  await notifications.setLabels({
    channelName: t('reminders.channelName'),
    doneAction: t('reminders.actions.done'),
    snoozeAction: t('reminders.actions.snooze'),
  });
  const isPermitted = (await notifications.getPermission()) === 'granted';
  const pendingById = new Map((await notifications.listScheduled()).map((pending) => [pending.id, pending]));

  const now = clock.getNow();
  const plan = planNotifications(database, now, locale, new Set(pendingById.keys()));
  const plannedIds = new Set(plan.map(({ id }) => id));
  const obsoleteIds = [...pendingById.keys()].filter((id) => !plannedIds.has(id));
  const changedNotifications = plan.filter(
    (planned) =>
      isPermitted && planned.triggerAt > now.timestamp && !isUpToDate(pendingById.get(planned.id), planned),
  );

  // Cancelling first keeps the count within the system's limit.
  const results = [
    ...(await Promise.allSettled(obsoleteIds.map((id) => notifications.cancel(id)))),
    ...(await Promise.allSettled(
      changedNotifications.map((notification) => notifications.schedule(notification)),
    )),
  ];
  return results.filter((result) => result.status === 'rejected').map((result): unknown => result.reason);
}

async function applyPlanWithRetry(services: ReconciliationServices): Promise<void> {
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex++) {
    const errors = await applyPlan(services).catch((error: unknown) => [error]);
    if (errors.length === 0) return;
    services.logger.logError('reconcileReminders', errors[0]);
  }
}

/** One queue for each scheduler, shared by the screens and the background task. */
const queuesByScheduler = new WeakMap<Notifications, () => Promise<void>>();

/** Brings the pending notifications in line with the database. It logs its errors and never rejects. */
export function reconcileReminders(services: ReconciliationServices): Promise<void> {
  const enqueueRun =
    queuesByScheduler.get(services.notifications) ?? serializeRuns(() => applyPlanWithRetry(services));
  queuesByScheduler.set(services.notifications, enqueueRun);
  return enqueueRun();
}
