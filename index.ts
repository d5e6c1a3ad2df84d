import { getPlatformServices } from './src/platform/platform-services';
import { registerBackgroundRefresh } from './src/platform/reminders/register-background-refresh';
import { registerAndroidWidgets } from './src/platform/widgets/android-widgets';
import { registerApp } from './src/register-app';
import { refreshInBackground } from './src/use-cases/launch/refresh-in-background';

registerApp(getPlatformServices);
registerAndroidWidgets();
registerBackgroundRefresh(async () => refreshInBackground(await getPlatformServices()));
