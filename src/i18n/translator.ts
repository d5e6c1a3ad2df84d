// Hermes lacks Intl.PluralRules. The polyfill is forced so that tests use the same rules as the phone.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/ar.js';
import '@formatjs/intl-pluralrules/locale-data/fa.js';

import { createInstance } from 'i18next';

import { type Language, mapLanguages } from '../domain/language';
import type { MessagePath } from './catalog-types';
import { CATALOGS } from './catalogs';
import { formatNumber } from './format-number';

export type MessageKey = MessagePath<{ [Name in keyof typeof CATALOGS]: (typeof CATALOGS)[Name]['en'] }>;

/** Returns the message `key`. Numbers in `values` are localized, and `values.count` selects the plural form. */
export type Translate = (key: MessageKey, values?: Record<string, string | number>) => string;

const i18next = createInstance();

void i18next.init({
  initAsync: false,
  lng: 'en',
  fallbackLng: 'en',
  interpolation: { escapeValue: false },
  resources: mapLanguages((language) => ({
    translation: Object.fromEntries(
      Object.entries(CATALOGS).map(([name, catalog]) => [name, catalog[language]]),
    ),
  })),
});

function formatMessage(language: Language, key: MessageKey, values: Record<string, string | number>): string {
  const replacements = Object.entries(values).map(
    ([name, value]) => [name, typeof value === 'number' ? formatNumber(value, language) : value] as const,
  );
  const count = typeof values.count === 'number' ? values.count : undefined;
  return i18next.t(key, { lng: language, count, replace: Object.fromEntries(replacements) });
}

function createTranslator(language: Language): Translate {
  // Messages without values are cached, because each list row and widget row looks up the same few.
  const constantMessages = new Map<MessageKey, string>();
  return (key, values) => {
    if (values) return formatMessage(language, key, values);
    const message = constantMessages.get(key) ?? formatMessage(language, key, {});
    constantMessages.set(key, message);
    return message;
  };
}

const translators = mapLanguages(createTranslator);

export function getTranslator(language: Language): Translate {
  return translators[language];
}
