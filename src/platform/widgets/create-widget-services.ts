import type { WidgetServices } from '../../services/widgets/widget-services';

export function createPlatformWidgetServices(): WidgetServices {
  return {};
}
