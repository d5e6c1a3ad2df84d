import { createInMemoryWidgetStore } from '../../../dev/widgets/in-memory-widget-store';
import type { InMemoryFileSystem } from '../../../dev/files/in-memory-file-system';
import type { Clock } from '../../../src/domain/time';

export function createFakeWidgetServices(_options: { clock: Clock; fileSystem: InMemoryFileSystem }) {
  return { widgetStore: createInMemoryWidgetStore() };
}
