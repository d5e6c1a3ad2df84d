import { CloudError } from '../../services/sync/cloud-store';
import { createCloudKitStore } from './cloudkit-store';

it('rejects with the code and the delay of a native error', async () => {
  const store = createCloudKitStore({
    fetchChanges: async () => ({ error: { code: 'busy', retryAfterSeconds: 2.5 } }),
  });

  await expect(store.fetchChanges(null)).rejects.toMatchObject({
    name: 'CloudError',
    code: 'busy',
    retryAfterMs: 2500,
  });
});

it('converts the error of each failed save', async () => {
  const value = [
    { status: 'saved', systemFields: 'tag' },
    { status: 'failed', error: { code: 'quota_exceeded', retryAfterSeconds: 0 } },
  ];
  const store = createCloudKitStore({ saveRecords: async () => ({ value }) });

  expect(await store.saveRecords([])).toEqual([
    value[0],
    { status: 'failed', error: new CloudError('quota_exceeded') },
  ]);
});

it('ends a background launch only after the listener resolves', async () => {
  const module = { addListener: jest.fn(), finishRemoteNotifications: jest.fn() };
  let finishSync;
  const syncPromise = new Promise((resolve) => (finishSync = resolve));
  createCloudKitStore(module).subscribe(() => syncPromise);
  const [, emitChange] = module.addListener.mock.calls[0];

  emitChange();
  expect(module.finishRemoteNotifications).not.toHaveBeenCalled();

  finishSync();
  await syncPromise;
  expect(module.finishRemoteNotifications).toHaveBeenCalledTimes(1);
});
