import { getLocalTimeZone } from '@internationalized/date';
import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import type { ChangeEvent } from '../src/database/database';
import { migrateDatabase } from '../src/database/migrate-database';
import { createEventEmitter } from '../src/domain/event-emitter';
import { toZonedTime } from '../src/domain/time';
import type { Services } from '../src/services/services';
import { applyLaunchOptions } from './apply-launch-options';
import { browserDevice, browserLifecycle } from './browser-device';
import { createDevCaptureServices } from './capture/create-capture-services';
import { createFakeAuthenticator } from './fake-authenticator';
import { createBrowserFileDialogs } from './files/browser-file-dialogs';
import { createInMemoryFileSystem } from './files/in-memory-file-system';
import { createInMemoryImageStore } from './files/in-memory-image-store';
import { createInMemoryTemporaryFiles } from './files/in-memory-temporary-files';
import { createDevPaidServices } from './paid/create-paid-services';
import { createDevRecognitionServices } from './recognition/create-recognition-services';
import { createDevReminderServices } from './reminders/create-reminder-services';
import { createDevSyncServices } from './sync/create-sync-services';
import { createInMemoryWidgetStore } from './widgets/in-memory-widget-store';

export type DevServices = Awaited<ReturnType<typeof createStandIns>>;

declare global {
  interface Window {
    /** The running app's services, for the browser console and the screenshot script. */
    devServices: DevServices;
    /** Defined by the screenshot script to put the stand-ins in a state before the first render. */
    configureDevServices?: (services: DevServices) => void | Promise<void>;
  }
}

async function createStandIns() {
  const { Database } = await initSqlJs();
  const database = drizzle(new Database());
  await migrateDatabase(database);
  const clock = { getNow: () => toZonedTime(Date.now(), getLocalTimeZone()) };
  const fileSystem = createInMemoryFileSystem((_fileName, bytes) => URL.createObjectURL(new Blob([bytes])));
  const imageStore = createInMemoryImageStore(fileSystem);
  const environment = { clock, fileSystem };
  const services = {
    database,
    clock,
    changes: createEventEmitter<ChangeEvent>(),
    generateId: (): string => crypto.randomUUID(),
    logger: { logError: (operationName, error) => console.warn(`${operationName} failed`, error) },
    device: browserDevice,
    lifecycle: browserLifecycle,
    authenticator: createFakeAuthenticator(),
    imageStore,
    temporaryFiles: createInMemoryTemporaryFiles(fileSystem, imageStore),
    fileDialogs: createBrowserFileDialogs(fileSystem),
    ...createDevCaptureServices(environment),
    ...createDevRecognitionServices(),
    ...createDevReminderServices(environment),
    widgetStore: createInMemoryWidgetStore(),
    ...createDevPaidServices(environment),
    ...createDevSyncServices(environment),
  } satisfies Services;
  return { ...services, fileSystem };
}

export async function createDevServices(): Promise<DevServices> {
  const services = await createStandIns();
  await applyLaunchOptions(services);
  window.devServices = services;
  await window.configureDevServices?.(services);
  return services;
}
