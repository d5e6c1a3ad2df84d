import type { Language } from '../../domain/language';
import { getText, type Trilingual } from '../../domain/trilingual';
import { splitDetails } from '../../i18n/join-details';

/** Splits a generated title into the document's name and its details, such as the issuer. A typed title stays whole. */
export function splitTitle(title: Trilingual, language: Language): { name: string; details: string[] } {
  const text = getText(title, language);
  const [name = text, ...details] = title.userEdited[language] ? [text] : splitDetails(text, language);
  return { name, details };
}
