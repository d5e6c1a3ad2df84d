/** Runs in the preview's page, and covers it with the three Android widgets drawn from the app's own snapshot. */
import type { DevServices } from '../../../dev/create-dev-services';
import type { Language } from '../../../src/domain/language';
import { COLORS } from '../../../src/ui/theme/tokens';
import { renderWidget } from '../../../src/widgets/android/render-widget';
import type { WidgetSelection } from '../../../src/widgets/widget-page';
import { parseSnapshot } from '../../../src/widgets/widget-snapshot';
import { convertToDom } from './convert-to-dom';

export interface HomeScreenOptions {
  selection: WidgetSelection;
  hasSnapshot: boolean;
  language: Language;
}

declare global {
  interface Window {
    widgetPreviewServices: DevServices;
    drawHomeScreen(options: HomeScreenOptions): void;
  }
}

const WIDGET_FRAMES = [
  { size: 'small', cssText: 'width: 170px; height: 176px' },
  { size: 'medium', cssText: 'max-width: 350px; height: 176px' },
  { size: 'large', cssText: 'max-width: 350px; height: 372px' },
] as const;

window.drawHomeScreen = ({ selection, hasSnapshot, language }) => {
  const { widgetStore, clock } = window.widgetPreviewServices;
  const snapshot = hasSnapshot ? parseSnapshot(widgetStore.readSnapshot()) : null;
  const darkSchemeQuery = matchMedia('(prefers-color-scheme: dark)');
  const homeScreen = document.body.appendChild(document.createElement('div'));
  homeScreen.style.cssText =
    'position: fixed; inset: 0; display: grid; align-content: start; gap: 20px; padding: 40px 20px; direction: ltr; background: linear-gradient(160deg, #9CC9C0, #E9D9B8)';

  function drawWidgets(): void {
    const colors = darkSchemeQuery.matches ? COLORS.dark : COLORS.light;
    const frames = WIDGET_FRAMES.map(({ size, cssText }) => {
      const frame = document.createElement('div');
      frame.style.cssText = cssText;
      frame.append(
        convertToDom(
          renderWidget({ snapshot, size, selection, now: clock.getNow(), deviceLanguage: language }, colors),
        ),
      );
      return frame;
    });
    homeScreen.replaceChildren(...frames);
  }
  darkSchemeQuery.addEventListener('change', drawWidgets);
  drawWidgets();
};
