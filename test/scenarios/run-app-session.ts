import type { ChangeEvent } from '../../src/database/database';
import { createEventEmitter } from '../../src/domain/event-emitter';
import { startApp } from '../../src/use-cases/launch/start-app';
import type { TestServices } from '../create-test-services';

/** Resolves once the fakes have answered every pending call. */
const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

/** Launches the app on the database and files of `device`, runs `action`, and ends the process. */
export async function runAppSession<Result>(
  device: TestServices,
  action?: (services: TestServices) => Result,
): Promise<Awaited<Result> | undefined> {
  const services = { ...device, changes: createEventEmitter<ChangeEvent>() };
  const stopApp = startApp(services);
  try {
    await flushPromises();
    return await action?.(services);
  } finally {
    await flushPromises();
    stopApp();
  }
}
