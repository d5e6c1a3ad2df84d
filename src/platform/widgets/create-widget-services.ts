import { Platform } from 'react-native';

import type { WidgetServices } from '../../services/widgets/widget-services';
import { androidWidgetStore } from './android-widgets';
import { iosWidgetStore } from './ios-widget-store';

export function createPlatformWidgetServices(): WidgetServices {
  return { widgetStore: Platform.OS === 'ios' ? iosWidgetStore : androidWidgetStore };
}
