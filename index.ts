import { getPlatformServices } from './src/platform/platform-services';
import { registerBackgroundRefresh } from './src/platform/reminders/register-background-refresh';
import { registerAndroidWidgets } from './src/platform/widgets/android-widgets';
import { registerApp } from './src/register-app';
import { reconcileReminders } from './src/use-cases/reminders/reconcile-reminders';
import { writeWidgetSnapshot } from './src/use-cases/widgets/write-widget-snapshot';

registerApp(getPlatformServices);
registerAndroidWidgets();

registerBackgroundRefresh(async () => {
  const services = await getPlatformServices();
  await reconcileReminders(services);
  await writeWidgetSnapshot(services);
});
