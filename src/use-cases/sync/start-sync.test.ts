import { insertTask } from '../../../test/insert-records';
import { createDevicePair } from '../../../test/sync/devices';
import { findRecord } from '../../database/queries/records';
import { updateSettings } from '../../database/queries/settings';
import { startSync } from './start-sync';
import { syncNow } from './sync-now';

const HOUR_MS = 3_600_000;

let phone, tablet, getAccountId;

async function advanceTime(durationMs) {
  phone.clock.advanceTime(durationMs);
  await jest.advanceTimersByTimeAsync(durationMs);
}

beforeEach(async () => {
  ({ phone, tablet } = await createDevicePair());
  // A run without uploads makes this request once.
  getAccountId = jest.spyOn(phone.cloudStore, 'getAccountId');
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

it('delivers a change to another running device through the zone notice', async () => {
  startSync(phone);
  startSync(tablet);
  await advanceTime(0);

  const task = insertTask(phone);
  await advanceTime(1000);

  expect(findRecord(tablet.database, 'Task', task.id)).toEqual(task);
});

it('stops sending requests once both devices are up to date', async () => {
  insertTask(phone);
  insertTask(tablet);
  startSync(phone);
  startSync(tablet);
  await advanceTime(5000);
  getAccountId.mockClear();

  await advanceTime(HOUR_MS);

  expect(getAccountId).not.toHaveBeenCalled();
});

it('syncs when the app returns to the foreground', async () => {
  startSync(phone);
  await advanceTime(0);

  phone.lifecycle.setState('active');
  await advanceTime(0);

  expect(getAccountId).toHaveBeenCalledTimes(2);
});

it('serves simultaneous requests with one run', async () => {
  await Promise.all([syncNow(phone), syncNow(phone), syncNow(phone)]);

  expect(getAccountId).toHaveBeenCalledTimes(1);
});

it('retries after a delay that doubles up to five minutes', async () => {
  const startTime = Date.now();
  const attemptSeconds = [];
  getAccountId.mockImplementation(async () => {
    attemptSeconds.push((Date.now() - startTime) / 1000);
    throw new Error('Request failed');
  });

  startSync(phone);
  await advanceTime(1_000_000);

  expect(attemptSeconds).toEqual([0, 5, 15, 35, 75, 155, 315, 615, 915]);
});

it('sends nothing before the delay that the server requires, even after a change', async () => {
  phone.cloudStore.failRequests('busy', 60_000);
  startSync(phone);
  await advanceTime(0);

  insertTask(phone);
  await advanceTime(1000);
  await advanceTime(58_999);
  expect(getAccountId).toHaveBeenCalledTimes(1);

  await advanceTime(1);
  expect(getAccountId).toHaveBeenCalledTimes(2);
});

it('schedules nothing after it is stopped', async () => {
  phone.cloudStore.failRequests('offline');
  const stopSync = startSync(phone);
  await advanceTime(0);
  insertTask(phone);

  stopSync();

  expect(jest.getTimerCount()).toBe(0);
});

it('excludes the library from system backups at launch while sync is off', () => {
  updateSettings(phone, { syncEnabled: false });

  startSync(phone);

  expect(phone.systemBackup.isExcluded).toBe(true);
});
