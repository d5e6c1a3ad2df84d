import type { JSX } from 'react';

import { getDirection, type Language } from '../../domain/language';
import type { ZonedTime } from '../../domain/time';
import { getTranslator } from '../../i18n/translator';
import { getWidgetPage, type WidgetSelection, type WidgetSize } from '../widget-page';
import type { WidgetSnapshot } from '../widget-snapshot';
import type { WidgetTheme } from './primitives';
import { TaskWidget, UnavailableWidget } from './task-widget';

export interface WidgetInput {
  snapshot: WidgetSnapshot | null;
  size: WidgetSize;
  selection: WidgetSelection;
  now: ZonedTime;
  /** Used only when `snapshot` is null. */
  deviceLanguage: Language;
}

export function renderWidget(
  { snapshot, size, selection, now, deviceLanguage }: WidgetInput,
  colors: WidgetTheme['colors'],
): JSX.Element {
  if (!snapshot) {
    const theme = { colors, isRightToLeft: getDirection(deviceLanguage) === 'rtl' };
    return <UnavailableWidget theme={theme} message={getTranslator(deviceLanguage)('widgets.unavailable')} />;
  }
  const { isRightToLeft, labels } = snapshot;
  return (
    <TaskWidget
      theme={{ colors, isRightToLeft }}
      labels={labels}
      page={getWidgetPage(snapshot, size, selection, now)}
      size={size}
    />
  );
}
