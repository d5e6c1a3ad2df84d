import { type IsoDate, type Timestamp, toTimestamp, toZonedTime } from '../../src/domain/time';
import type { LocalNotification, NotificationAction } from '../../src/services/reminders/notifications';
import { processDocument } from '../../src/use-cases/processing/process-document';
import { archiveRenewedDocument } from '../../src/use-cases/processing/related/archive-renewed-document';
import { handleNotificationResponse } from '../../src/use-cases/reminders/handle-notification-response';
import { createTestServices, type TestServices } from '../create-test-services';
import { importDraft } from '../import-document';
import { runAppSession } from './run-app-session';

interface PhoneOptions {
  timeZone: string;
  languageCode: string;
  isPaid?: boolean;
  isAndroid?: boolean;
}

/** The user opens the app in the evening, after that day's reminders. */
const SESSION_TIME = { hour: 20, minute: 0 };
const BIDIRECTIONAL_ISOLATES = /[\u2066-\u2069]/g;

/** Returns a phone on which the app runs only while the user acts. Its background task never runs. */
export async function createSimulatedPhone({ timeZone, languageCode, isPaid, isAndroid }: PhoneOptions) {
  const device = await createTestServices({ isPaid });
  device.clock.setTimeZone(timeZone);
  device.device.languageCodes = [languageCode];
  if (isAndroid) Object.assign(device, { cloudStore: null });
  const deliveredNotifications: LocalNotification[] = [];

  function formatLocalTime(timestamp: Timestamp): string {
    const { date, hour, minute } = toZonedTime(timestamp, timeZone);
    return `${date} ${[hour, minute].map((value) => String(value).padStart(2, '0')).join(':')}`;
  }

  function advanceToDate(date: IsoDate): void {
    device.clock.advanceTime(toTimestamp(date, SESSION_TIME, timeZone) - device.clock.getNow().timestamp);
    deliveredNotifications.push(...device.notifications.deliverDueNotifications());
  }

  function openApp<Result>(date: IsoDate, action?: (services: TestServices) => Result) {
    advanceToDate(date);
    return runAppSession(device, action);
  }

  return {
    device,
    advanceToDate,
    openApp,

    /** Scans one page and returns the draft's id. The user discards a duplicate and replaces a renewed document. */
    scanPage: (date: IsoDate, lines: string[]) =>
      openApp(date, async (services) => {
        const documentId = await importDraft(services, [lines]);
        const outcome = await processDocument(services, documentId, {
          shouldKeepDuplicate: async () => false,
        });
        if (outcome.status === 'saved' && outcome.followUp?.kind === 'replace') {
          archiveRenewedDocument(services, outcome.followUp.olderDocumentId);
        }
        return documentId;
      }),

    /** Presses `action` on the latest delivered notification with `title`. */
    pressAction: (date: IsoDate, title: string, action: NotificationAction) =>
      openApp(date, (services) => {
        const notification = deliveredNotifications.findLast((delivered) => delivered.title === title);
        if (!notification) throw new Error(`No notification with title ${title} was delivered by ${date}`);
        handleNotificationResponse(services, { action, notification });
      }),

    /** Returns `time | body lines` for each delivered notification with `title`. The time is in `timeZone`. */
    listDelivered: (title: string) =>
      deliveredNotifications
        .filter((notification) => notification.title === title)
        .map((notification) =>
          [formatLocalTime(notification.triggerAt), ...notification.body.split('\n')]
            .join(' | ')
            .replace(BIDIRECTIONAL_ISOLATES, ''),
        ),
  };
}
