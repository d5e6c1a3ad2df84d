import { createInMemoryWidgetStore } from './in-memory-widget-store';
import type { InMemoryFileSystem } from '../files/in-memory-file-system';
import type { Clock } from '../../src/domain/time';

export function createDevWidgetServices(_options: { clock: Clock; fileSystem: InMemoryFileSystem }) {
  return { widgetStore: createInMemoryWidgetStore() };
}
