import { setImmediate as flushPromises } from 'node:timers/promises';

import { createTestServices } from '../../../test/create-test-services';
import { insertTask } from '../../../test/insert-records';
import { updateSettings } from '../../database/queries/settings';
import { parseSnapshot } from '../../widgets/widget-snapshot';
import { startWidgetUpdates } from './start-widget-updates';

let services;
beforeEach(async () => {
  services = await createTestServices();
  startWidgetUpdates(services);
  await flushPromises();
});

async function readSnapshot() {
  await flushPromises();
  return parseSnapshot(services.widgetStore.readSnapshot());
}

it('writes one snapshot for a burst of changes', async () => {
  const writeSnapshot = jest.spyOn(services.widgetStore, 'writeSnapshot');

  insertTask(services);
  insertTask(services);

  expect((await readSnapshot()).openTasks).toHaveLength(2);
  expect(writeSnapshot).toHaveBeenCalledTimes(1);
});

it('rewrites the snapshot when the language changes', async () => {
  updateSettings(services, { language: 'ar' });

  expect((await readSnapshot()).isRightToLeft).toBe(true);
});

it('logs a failed write and repeats it on foreground', async () => {
  jest.spyOn(services.widgetStore, 'writeSnapshot').mockRejectedValueOnce(new Error('Disk full'));
  insertTask(services);
  await flushPromises();

  services.lifecycle.setState('background');
  services.lifecycle.setState('active');

  expect((await readSnapshot()).openTasks).toHaveLength(1);
  expect(services.logger.errors).toMatchObject([{ operationName: 'writeWidgetSnapshot' }]);
});
