import { useState } from 'react';

import type { Language } from '../../domain/language';
import { getDefaultCalendar, type Locale } from '../../domain/settings';
import { useLocale } from '../../ui/locale-scope';
import { useSettings } from '../shared/use-database-query';

export interface Reading {
  locale: Locale;
  /** The app language, then the other reading. */
  languages: Language[];
  select: (language: Language) => void;
}

/** The language in which a document is shown. It is the app language unless `initialLanguage` names the other reading. */
export function useReading(initialLanguage?: string): Reading {
  const appLanguage = useLocale().language;
  const { secondaryReading, calendar } = useSettings();
  const [selectedLanguage, select] = useState(initialLanguage);
  const languages: Language[] = [appLanguage, appLanguage === 'en' ? secondaryReading : 'en'];
  const language = languages.find((candidate) => candidate === selectedLanguage) ?? appLanguage;
  return { locale: { language, calendar: calendar ?? getDefaultCalendar(language) }, languages, select };
}
