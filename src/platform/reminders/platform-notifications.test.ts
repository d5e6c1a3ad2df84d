import { createDevReminderServices } from '../../../dev/reminders/create-reminder-services';
import { createFakeClock } from '../../../test/fakes/fake-clock';
import { createFakeLogger } from '../../../test/fakes/fake-logger';
import { createPlatformNotifications } from './platform-notifications';

const mockRequests: object[] = [];
const mockGetPermissions = jest.fn<object, []>();
const mockGetChannel = jest.fn<object | null, []>();
const mockGetLastResponse = jest.fn<object | null, []>();

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  dismissNotificationAsync: async () => undefined,
  getPermissionsAsync: async () => mockGetPermissions(),
  getNotificationChannelAsync: async () => mockGetChannel(),
  getLastNotificationResponse: () => mockGetLastResponse(),
  getAllScheduledNotificationsAsync: async () => mockRequests,
  scheduleNotificationAsync: async (request: object) => mockRequests.push(request),
}));

const NOTIFICATION = {
  id: 'reminder',
  triggerAt: 1_800_000_000_000,
  title: 'Pay bill',
  body: 'Due tomorrow',
  target: { taskId: 'task', seriesId: null },
};

const { alarmRestrictions } = createDevReminderServices({ clock: createFakeClock() });

function startProcess(platform: 'ios' | 'android') {
  return createPlatformNotifications({
    isAndroid: platform === 'android',
    alarmRestrictions,
    logger: createFakeLogger(),
  });
}

beforeEach(() => {
  mockRequests.length = 0;
  alarmRestrictions.status.canScheduleExactAlarms = false;
});

it.each([
  [
    'requestable',
    'Android 13 before the first request',
    { status: 'denied', granted: false, canAskAgain: true },
    6,
  ],
  ['denied', 'a final refusal', { status: 'denied', granted: false, canAskAgain: false }, 6],
  ['denied', 'a blocked channel', { status: 'granted', granted: true, canAskAgain: true }, 2],
  ['granted', 'an allowed channel', { status: 'granted', granted: true, canAskAgain: true }, 6],
])('reports the permission %s for %s', async (expected, _label, permissions, importance) => {
  mockGetPermissions.mockReturnValue(permissions);
  mockGetChannel.mockReturnValue({ importance });

  expect(await startProcess('android').getPermission()).toBe(expected);
});

it('lists a notification as it was scheduled', async () => {
  const notifications = startProcess('android');

  await notifications.schedule(NOTIFICATION);

  expect(await notifications.listScheduled()).toEqual([{ ...NOTIFICATION, isStale: false }]);
});

it.each([
  [true, 'android'],
  [false, 'ios'],
] as const)('sets isStale to %s after a restart on %s', async (isStale, platform) => {
  await startProcess(platform).schedule(NOTIFICATION);

  expect(await startProcess(platform).listScheduled()).toMatchObject([{ isStale }]);
});

it('marks an inexact alarm as stale once exact alarms are allowed', async () => {
  const notifications = startProcess('android');
  await notifications.schedule(NOTIFICATION);

  alarmRestrictions.status.canScheduleExactAlarms = true;

  expect(await notifications.listScheduled()).toMatchObject([{ isStale: true }]);
});

it.each([
  ['open', 'expo.modules.notifications.actions.DEFAULT'],
  ['snooze', 'snooze'],
])('reports the %s response that launched the app', async (action, actionIdentifier) => {
  await startProcess('ios').schedule(NOTIFICATION);
  mockGetLastResponse.mockReturnValue({ actionIdentifier, notification: { request: mockRequests[0] } });
  const listener = jest.fn();

  startProcess('ios').subscribeToResponses(listener);

  expect(listener).toHaveBeenCalledWith({ action, notification: NOTIFICATION });
});
