import { createContext, use, useMemo } from 'react';
import type { ViewProps } from 'react-native';

import { type Direction, getDirection } from '../domain/language';
import type { Locale } from '../domain/settings';
import { getTranslator, type Translate } from '../i18n/translator';
import { DirectionView } from './layout/direction-view';

interface LocaleContextValue extends Locale {
  direction: Direction;
  t: Translate;
}

const LocaleContext = createContext<LocaleContextValue | null>(null);

/** Sets the language, calendar and layout direction of its children. Scopes nest, as for the reading switch. */
export function LocaleScope({ language, calendar, ...viewProps }: Locale & ViewProps) {
  const locale = useMemo(
    () => ({ language, calendar, direction: getDirection(language), t: getTranslator(language) }),
    [language, calendar],
  );
  return (
    <LocaleContext value={locale}>
      <DirectionView direction={locale.direction} {...viewProps} />
    </LocaleContext>
  );
}

export function useLocale(): LocaleContextValue {
  const locale = use(LocaleContext);
  if (!locale) throw new Error('useLocale must be called inside a LocaleScope');
  return locale;
}
