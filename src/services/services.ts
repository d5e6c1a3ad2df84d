import type { DatabaseServices } from '../database/database';
import type { Authenticator } from './authenticator';
import type { CaptureServices } from './capture/capture-services';
import type { AppLifecycle, Device } from './device';
import type { FileDialogs, TemporaryFiles } from './files';
import type { ImageStore } from './image-store';
import type { Logger } from './logger';
import type { PaidServices } from './paid/paid-services';
import type { RecognitionServices } from './recognition/recognition-services';
import type { ReminderServices } from './reminders/reminder-services';
import type { SyncServices } from './sync/sync-services';
import type { WidgetServices } from './widgets/widget-services';

/** Everything that the app needs from its environment. Each entry point builds one and hands it in. */
export interface Services
  extends
    DatabaseServices,
    CaptureServices,
    RecognitionServices,
    ReminderServices,
    WidgetServices,
    PaidServices,
    SyncServices {
  /** Returns a random UUID. */
  generateId(): string;
  logger: Logger;
  device: Device;
  lifecycle: AppLifecycle;
  authenticator: Authenticator;
  imageStore: ImageStore;
  temporaryFiles: TemporaryFiles;
  fileDialogs: FileDialogs;
}
