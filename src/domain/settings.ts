import { type Language, LANGUAGES } from './language';
import type { Calendar } from './time';

export interface Settings {
  language: Language | 'system';
  /** The reading offered beside English while the app language is English. */
  secondaryReading: Exclude<Language, 'en'>;
  /** Null until the user chooses a calendar; the language's default applies until then. */
  calendar: Calendar | null;
  syncEnabled: boolean;
  aiEnabled: boolean;
  appLockEnabled: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  language: 'system',
  secondaryReading: 'ar',
  calendar: null,
  syncEnabled: true,
  aiEnabled: false,
  appLockEnabled: false,
};

/** The language and calendar in effect. */
export interface Locale {
  language: Language;
  calendar: Calendar;
}

export function getDefaultCalendar(language: Language): Calendar {
  return language === 'fa' ? 'solar_hijri' : 'gregorian';
}

/** Returns the first supported language of `languageCodes` (ISO 639, in order of preference), or English. */
export function selectLanguage(languageCodes: readonly string[]): Language {
  return (
    languageCodes.find((code): code is Language => LANGUAGES.some((language) => language === code)) ?? 'en'
  );
}

export function resolveLocale(settings: Settings, deviceLanguageCodes: readonly string[]): Locale {
  const language = settings.language === 'system' ? selectLanguage(deviceLanguageCodes) : settings.language;
  return { language, calendar: settings.calendar ?? getDefaultCalendar(language) };
}
