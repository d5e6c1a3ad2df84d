export const LANGUAGES = ['en', 'ar', 'fa'] as const;
export type Language = (typeof LANGUAGES)[number];

export type Direction = 'ltr' | 'rtl';

export function getDirection(language: Language): Direction {
  return language === 'en' ? 'ltr' : 'rtl';
}

/** Returns the result of `getValue` for each language. */
export function mapLanguages<Value>(getValue: (language: Language) => Value): Record<Language, Value> {
  return { en: getValue('en'), ar: getValue('ar'), fa: getValue('fa') };
}
