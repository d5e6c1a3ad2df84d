import type { Document } from '../../domain/document';
import { type Language, LANGUAGES, mapLanguages } from '../../domain/language';
import { type LocalizedText, mergeGeneratedText, type Trilingual } from '../../domain/trilingual';

/** Returns `text` with the user's `edits`. An empty edit removes that reading, so that it is generated again. */
export function editReadings(text: Trilingual, edits: Record<Language, string | null>): Trilingual {
  return {
    ...mapLanguages((language) => (edits[language] ?? text[language]) || null),
    userEdited: mapLanguages((language) =>
      edits[language] === null ? text.userEdited[language] : edits[language] !== '',
    ),
  };
}

/** Copies the user's text into the readings that the user has not written, because it cannot be translated. */
export function copyToUneditedReadings(text: Trilingual): Trilingual {
  const typedLanguage = LANGUAGES.find((language) => text.userEdited[language]);
  const typedText = typedLanguage && text[typedLanguage];
  return typedText
    ? mergeGeneratedText(
        text,
        mapLanguages(() => typedText),
      )
    : text;
}

/** A manual document shows its typed title in every reading, because a generated one would say less. */
export function mergeGeneratedTitle({ source, title }: Document, generated: LocalizedText): Trilingual {
  return source === 'manual' ? copyToUneditedReadings(title) : mergeGeneratedText(title, generated);
}
