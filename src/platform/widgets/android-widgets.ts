import Storage from 'expo-sqlite/kv-store';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import { selectLanguage } from '../../domain/settings';
import type { WidgetStore } from '../../services/widgets/widget-services';
import { COLORS } from '../../ui/theme/tokens';
import { parseSelection, SELECT_ACTION } from '../../widgets/android/click-actions';
import { renderWidget, type WidgetInput } from '../../widgets/android/render-widget';
import type { WidgetSize } from '../../widgets/widget-page';
import { parseSnapshot } from '../../widgets/widget-snapshot';
import { platformDevice } from '../platform-device';
import { systemClock } from '../system-clock';

const SNAPSHOT_KEY = 'widget-snapshot';

/** The names are those of the widgets in `app.json`. */
const SIZE_BY_WIDGET_NAME: Record<string, WidgetSize> = {
  SmallTasks: 'small',
  MediumTasks: 'medium',
  LargeTasks: 'large',
};

function getSelectionKey(widgetId: number): string {
  return `widget-selection-${widgetId}`;
}

function renderStoredWidget({ widgetId, widgetName }: WidgetInfo): WidgetRepresentation {
  const input: WidgetInput = {
    snapshot: parseSnapshot(Storage.getItemSync(SNAPSHOT_KEY)),
    size: SIZE_BY_WIDGET_NAME[widgetName] ?? 'medium',
    selection: parseSelection(JSON.parse(Storage.getItemSync(getSelectionKey(widgetId)) ?? 'null')),
    now: systemClock.getNow(),
    deviceLanguage: selectLanguage(platformDevice.getLanguageCodes()),
  };
  return { light: renderWidget(input, COLORS.light), dark: renderWidget(input, COLORS.dark) };
}

export const androidWidgetStore: WidgetStore = {
  async writeSnapshot(json) {
    Storage.setItemSync(SNAPSHOT_KEY, json);
    await Promise.all(
      Object.keys(SIZE_BY_WIDGET_NAME).map((widgetName) =>
        requestWidgetUpdate({ widgetName, renderWidget: renderStoredWidget }),
      ),
    );
  },
};

/** Handles the launcher's events: taps, resizing and the periodic update. It runs without the app's screens or database. */
export function registerAndroidWidgets(): void {
  registerWidgetTaskHandler((event) => {
    const selectionKey = getSelectionKey(event.widgetInfo.widgetId);
    if (event.clickAction === SELECT_ACTION)
      Storage.setItemSync(selectionKey, JSON.stringify(event.clickActionData));
    if (event.widgetAction === 'WIDGET_DELETED') Storage.removeItemSync(selectionKey);
    else event.renderWidget(renderStoredWidget(event.widgetInfo));
    return Promise.resolve();
  });
}
