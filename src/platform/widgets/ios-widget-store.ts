import { ExtensionStorage } from '@bacons/apple-targets';

import type { WidgetStore } from '../../services/widgets/widget-services';

// `targets/widget/SharedStorage.swift` reads the same key of the same suite.
const APP_GROUP = 'group.app.documentreminder';
const SNAPSHOT_KEY = 'snapshot';

export const iosWidgetStore: WidgetStore = {
  writeSnapshot(json) {
    new ExtensionStorage(APP_GROUP).set(SNAPSHOT_KEY, json);
    ExtensionStorage.reloadWidget();
    return Promise.resolve();
  },
};
