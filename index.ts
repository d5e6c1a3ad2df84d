import { getPlatformServices } from './src/platform/platform-services';
import { registerApp } from './src/register-app';

registerApp(getPlatformServices);
