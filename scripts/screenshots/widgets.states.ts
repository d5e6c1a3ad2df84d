import path from 'node:path';

import { buildSync } from 'esbuild';

import { DEFAULT_SELECTION } from '../../src/widgets/widget-page';
import { WIDGET_FILTERS } from '../../src/widgets/widget-snapshot';
import { defineState } from './define-state';
import type { HomeScreenOptions } from './widgets/draw-home-screen';

function bundleHomeScreen(): string | undefined {
  return buildSync({
    entryPoints: [path.join(__dirname, 'widgets/draw-home-screen.ts')],
    bundle: true,
    write: false,
    jsx: 'automatic',
    // The library's ES module build names an export that react-native-web lacks.
    mainFields: ['browser', 'main'],
    alias: { 'react-native': 'react-native-web' },
    define: { global: 'globalThis' },
  }).outputFiles[0]?.text;
}

function defineWidgetState(name: string, url: string, options: Partial<HomeScreenOptions> = {}): void {
  defineState(`widgets-${name}`, {
    url,
    configure: (services) => {
      window.widgetPreviewServices = services;
    },
    async reach(page, _t, language) {
      await page.addScriptTag({ content: bundleHomeScreen() });
      await page.waitForFunction(() => window.widgetPreviewServices.widgetStore.readSnapshot());
      const allOptions = { selection: DEFAULT_SELECTION, hasSnapshot: true, language, ...options };
      await page.evaluate((pageOptions) => window.drawHomeScreen(pageOptions), allOptions);
    },
  });
}

for (const filter of WIDGET_FILTERS)
  defineWidgetState(filter, '/?samples', { selection: { filter, pageIndex: 0 } });
defineWidgetState('last-page', '/?samples', { selection: { filter: 'open', pageIndex: Infinity } });
defineWidgetState('empty', '/');
defineWidgetState('without-snapshot', '/', { hasSnapshot: false });
