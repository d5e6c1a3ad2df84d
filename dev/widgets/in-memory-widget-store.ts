import type { WidgetStore } from '../../src/services/widgets/widget-services';

interface InMemoryWidgetStore extends WidgetStore {
  readSnapshot(): string | null;
}

export function createInMemoryWidgetStore(): InMemoryWidgetStore {
  let snapshotJson: string | null = null;
  return {
    readSnapshot: () => snapshotJson,
    writeSnapshot(json) {
      snapshotJson = json;
      return Promise.resolve();
    },
  };
}
