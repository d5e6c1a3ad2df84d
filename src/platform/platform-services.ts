import { randomUUID } from 'expo-crypto';

import { createEventEmitter } from '../domain/event-emitter';
import type { Services } from '../services/services';
import { createPlatformCaptureServices } from './capture/create-capture-services';
import { platformFileDialogs } from './files/platform-file-dialogs';
import { createPlatformImageStore } from './files/platform-image-store';
import { platformTemporaryFiles } from './files/platform-temporary-files';
import { openDatabase } from './open-database';
import { createPlatformPaidServices } from './paid/create-paid-services';
import { platformAuthenticator } from './platform-authenticator';
import { platformDevice } from './platform-device';
import { platformLifecycle } from './platform-lifecycle';
import { platformLogger } from './platform-logger';
import { createPlatformRecognitionServices } from './recognition/create-recognition-services';
import { createPlatformReminderServices } from './reminders/create-reminder-services';
import { createPlatformSyncServices } from './sync/create-sync-services';
import { systemClock } from './system-clock';
import { createPlatformWidgetServices } from './widgets/create-widget-services';

async function createPlatformServices(): Promise<Services> {
  return {
    database: await openDatabase(),
    changes: createEventEmitter(),
    clock: systemClock,
    generateId: randomUUID,
    logger: platformLogger,
    device: platformDevice,
    lifecycle: platformLifecycle,
    authenticator: platformAuthenticator,
    imageStore: createPlatformImageStore(),
    temporaryFiles: platformTemporaryFiles,
    fileDialogs: platformFileDialogs,
    ...createPlatformCaptureServices(),
    ...createPlatformRecognitionServices(),
    ...createPlatformReminderServices(),
    ...createPlatformWidgetServices(),
    ...createPlatformPaidServices(),
    ...createPlatformSyncServices(),
  };
}

let servicesPromise: Promise<Services> | null = null;

/** Returns the one instance that the screens and the background handlers share. A failure is not cached. */
export function getPlatformServices(): Promise<Services> {
  servicesPromise ??= createPlatformServices().catch((error: unknown) => {
    servicesPromise = null;
    platformLogger.logError('createPlatformServices', error);
    throw error;
  });
  return servicesPromise;
}
