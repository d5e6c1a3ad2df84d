import { type Language, mapLanguages } from './language';

/** Generated text, present in every language. */
export type LocalizedText = Record<Language, string>;

/** Stored text. `userEdited` marks the languages that analysis must not overwrite. */
export interface Trilingual extends Record<Language, string | null> {
  userEdited: Record<Language, boolean>;
}

export const EMPTY_TRILINGUAL: Trilingual = {
  ...mapLanguages(() => null),
  userEdited: mapLanguages(() => false),
};

export function createTrilingual(text: LocalizedText): Trilingual {
  return { ...EMPTY_TRILINGUAL, ...text };
}

/** Returns `text` in `language`, or in the first language that has a value. */
export function getText(text: Trilingual, language: Language): string {
  return text[language] ?? text.en ?? text.ar ?? text.fa ?? '';
}

/** Returns `text` with the user's `value` in `language`. */
export function editText(text: Trilingual, language: Language, value: string): Trilingual {
  return { ...text, [language]: value, userEdited: { ...text.userEdited, [language]: true } };
}

/** Returns `stored` with `generated` in each language that the user has not edited. */
export function mergeGeneratedText(stored: Trilingual, generated: LocalizedText): Trilingual {
  return {
    ...mapLanguages((language) => (stored.userEdited[language] ? stored[language] : generated[language])),
    userEdited: stored.userEdited,
  };
}
