import type { Category } from '../../domain/document';
import type { DateFieldKey, FieldKey } from '../../domain/extracted-field';
import type { LocalizedText } from '../../domain/trilingual';
import type { NumberFormat, RegionalCountryCode } from '../identifiers/number-formats';
import type { LabelRole } from '../labels/label-roles';
import type { Qualifier } from '../wording/field-labels';

export interface FieldRule {
  key: FieldKey;
  qualifier?: Qualifier;
  /** The roles of the labels that can supply the value, best first. */
  roles: readonly LabelRole[];
  /** True for a date or amount that every document of the type has. */
  isRequired?: boolean;
  /**
   * True for an amount that most documents of the type have, so that an unlabelled one is proposed for
   * review.
   */
  isUsual?: boolean;
  format?: NumberFormat;
}

export interface TaskRule {
  action: string;
  title: LocalizedText;
  dateKey: DateFieldKey;
  dateQualifier?: Qualifier;
  earlyReminderDays?: readonly number[];
  /**
   * `dated`: whenever the date is known. `upcoming`: only until the date has passed.
   * `payable`: with or without a date, unless the amount is zero or a credit.
   */
  condition: 'dated' | 'upcoming' | 'payable';
}

/** `titles`, `cues` and `topics` are phrase lists (see `expandPhrases`). */
export interface DocumentType {
  category: Category;
  /** Null for the general type of `category`. */
  subtype: string | null;
  name: LocalizedText;
  /** Headings that name the document. */
  titles?: string;
  /** Phrases that are typical of the document anywhere in its text. */
  cues?: string;
  /** Phrases that select this subtype once the category is known, and say nothing about the category. */
  topics?: string;
  /** The only country that issues this subtype. */
  country?: RegionalCountryCode;
  /** Whose name tells two documents of the type apart. An unlabelled issuer is read from the letterhead. */
  namedAfter: 'holder' | 'issuer';
  /** A longer time from the start or issue date to the expiry suggests a misread year. */
  maxTermYears?: number;
  /** In display order. */
  fields: readonly FieldRule[];
  tasks: readonly TaskRule[];
}

type SubtypeDefinition = Partial<DocumentType> & { subtype: string; name: LocalizedText };

/** Returns a subtype that has the fields and tasks of `generalType` unless `definition` replaces them. */
export function defineSubtype(generalType: DocumentType, definition: SubtypeDefinition): DocumentType {
  const { category, namedAfter, maxTermYears, fields, tasks } = generalType;
  return { category, namedAfter, maxTermYears, fields, tasks, ...definition };
}
