import '@expo/metro-runtime';

import { registerApp } from '../src/register-app';
import { createDevServices } from './create-dev-services';

registerApp(createDevServices);
