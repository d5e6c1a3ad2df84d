import type { FieldReviewReason } from '../../domain/extracted-field';
import type { LocalizedText } from '../../domain/trilingual';
import type { AmountReading } from '../amounts/read-amount';
import type { ResolvedDate } from '../dates/read-date';
import type { FieldRule } from '../document-types/document-type';
import type { Span } from '../layout/span';
import type { ScriptQualifier } from '../wording/field-labels';

export type FieldContent =
  | ({ type: 'date' } & Omit<ResolvedDate, 'reviewReasons'>)
  | ({ type: 'amount' } & Omit<AmountReading, 'isAmbiguous'>)
  /** A name, number or code, which is the same in every language. */
  | { type: 'verbatim'; text: string }
  | { type: 'free_text'; text: string; translation?: LocalizedText };

/** The value that extraction chose for one rule, before it is labelled and translated. */
export interface FoundValue<Content extends FieldContent = FieldContent> {
  rule: FieldRule;
  /** Set on the second row of a name that is printed in two scripts. */
  scriptQualifier?: ScriptQualifier;
  content: Content;
  span: Span;
  /** Replaces the text of `span` as the field's printed text. */
  printedText?: string;
  reviewReasons: FieldReviewReason[];
}

export type FoundDate = FoundValue<Extract<FieldContent, { type: 'date' }>>;
export type FoundText = FoundValue<Extract<FieldContent, { type: 'verbatim' }>>;

const MIN_CONFIDENCE = 0.5;

/** Returns the doubts that recognition reported about the digits in `span`. A checksum overrules them. */
export function getRecognitionDoubts({ line: { source } }: Span): FieldReviewReason[] {
  if (source.hasUnverifiedDigits) return ['unverified_digits'];
  return source.confidence < MIN_CONFIDENCE ? ['low_confidence'] : [];
}

/** Returns the reasons whose condition is true. */
export function listReasons(conditions: Partial<Record<FieldReviewReason, boolean>>): FieldReviewReason[] {
  return (Object.keys(conditions) as FieldReviewReason[]).filter((reason) => conditions[reason]);
}
