import { randomUUID } from 'node:crypto';

import { createFakeAuthenticator } from '../dev/fake-authenticator';
import { createInMemoryFileSystem } from '../dev/files/in-memory-file-system';
import { createInMemoryImageStore } from '../dev/files/in-memory-image-store';
import { createInMemoryTemporaryFiles } from '../dev/files/in-memory-temporary-files';
import { createDevReminderServices } from '../dev/reminders/create-reminder-services';
import { createInMemoryWidgetStore } from '../dev/widgets/in-memory-widget-store';
import type { ChangeEvent } from '../src/database/database';
import { saveEntitlement } from '../src/database/queries/entitlement';
import { updateSettings } from '../src/database/queries/settings';
import { createEventEmitter } from '../src/domain/event-emitter';
import type { Settings } from '../src/domain/settings';
import type { Services } from '../src/services/services';
import { createFakeCaptureServices } from './fakes/capture/create-capture-services';
import { createFakeClock } from './fakes/fake-clock';
import { createFakeDevice, createFakeLifecycle } from './fakes/fake-device';
import { createFakeFileDialogs } from './fakes/fake-file-dialogs';
import { createFakeLogger } from './fakes/fake-logger';
import { createFakePaidServices } from './fakes/paid/create-paid-services';
import { createFakeRecognitionServices } from './fakes/recognition/create-recognition-services';
import { createFakeSyncServices } from './fakes/sync/create-sync-services';
import { openTestDatabase } from './open-test-database';

interface TestServicesOptions {
  isPaid?: boolean;
  settings?: Partial<Settings>;
  /** An existing SQLite file to open. */
  databaseBytes?: Uint8Array;
}

export type TestServices = Awaited<ReturnType<typeof createTestServices>>;

/** Returns the services of one device: real SQLite, and a fake for each platform capability. */
export async function createTestServices({
  isPaid = false,
  settings,
  databaseBytes,
}: TestServicesOptions = {}) {
  const { database, connection } = await openTestDatabase(databaseBytes);
  const clock = createFakeClock();
  const fileSystem = createInMemoryFileSystem(
    (fileName) => `file:///${randomUUID()}/${encodeURIComponent(fileName)}`,
  );
  const imageStore = createInMemoryImageStore(fileSystem);
  const environment = { clock, fileSystem };
  const services = {
    database,
    clock,
    changes: createEventEmitter<ChangeEvent>(),
    generateId: (): string => randomUUID(),
    logger: createFakeLogger(),
    device: createFakeDevice(),
    lifecycle: createFakeLifecycle(),
    authenticator: createFakeAuthenticator(),
    imageStore,
    temporaryFiles: createInMemoryTemporaryFiles(fileSystem, imageStore),
    fileDialogs: createFakeFileDialogs(fileSystem),
    ...createFakeCaptureServices(environment),
    ...createFakeRecognitionServices(),
    ...createDevReminderServices(environment),
    widgetStore: createInMemoryWidgetStore(),
    ...createFakePaidServices(environment),
    ...createFakeSyncServices(environment),
  } satisfies Services;

  if (settings) updateSettings(services, settings);
  if (isPaid)
    saveEntitlement(services, {
      pro: true,
      transactionId: 'test-transaction',
      verifiedAt: clock.getNow().timestamp,
    });
  return { ...services, fileSystem, connection };
}
