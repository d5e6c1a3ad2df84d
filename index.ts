import { getPlatformServices } from './src/platform/platform-services';
import { registerBackgroundRefresh } from './src/platform/reminders/register-background-refresh';
import { registerApp } from './src/register-app';
import { reconcileReminders } from './src/use-cases/reminders/reconcile-reminders';

registerApp(getPlatformServices);

registerBackgroundRefresh(async () => {
  const services = await getPlatformServices();
  await reconcileReminders(services);
});
