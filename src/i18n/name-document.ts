import type { Language } from '../domain/language';
import { getText, type Trilingual } from '../domain/trilingual';
import { isolateText } from './bidi';
import { splitDetails } from './join-details';

interface DocumentName {
  /** `Emirates ID` */
  kind: string | null;
  /** The person, or else the issuer that the title names. */
  owner: string | null;
}

/** Returns the short name of a task's document. In right-to-left text, each part is isolated from its neighbours. */
export function nameDocument(
  title: Trilingual | null,
  personName: string | null,
  language: Language,
): DocumentName {
  const [kind = null, issuer = null] = title ? splitDetails(getText(title, language), language) : [];
  const isolatePart = (part: string | null) => (part && language !== 'en' ? isolateText(part) : part);
  return { kind: isolatePart(kind), owner: isolatePart(personName ?? issuer) };
}
