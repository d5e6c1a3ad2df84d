import { getFieldLabel } from '../../analysis/describe-field';
import { findField } from '../../analysis/document-facts';
import type { Database } from '../../database/database';
import type { DocumentContents } from '../../database/queries/document-contents';
import { findRecord } from '../../database/queries/records';
import { formatMaskedCardNumber } from '../../domain/card-number';
import { deriveId } from '../../domain/derive-id';
import { deriveFieldId } from '../../domain/derive-record-ids';
import { extractDigits } from '../../domain/digits';
import type { Category } from '../../domain/document';
import type { AnalyzedField, DocumentAnalysis } from '../../domain/document-analysis';
import type { ExtractedField } from '../../domain/extracted-field';
import { EMPTY_FIELD } from '../../domain/records';
import { getText, mergeGeneratedText } from '../../domain/trilingual';

/** Returns the id of the row that `analyzed` updates or creates. */
function resolveFieldId({ document, fields }: DocumentContents, analyzed: AnalyzedField): string {
  const derivedId = deriveFieldId(document.id, analyzed);
  const candidates = fields.filter((field) => field.key === analyzed.key && !field.isCustom);
  if (analyzed.key !== 'card_number')
    return findField(candidates, analyzed.key, analyzed.qualifier)?.id ?? derivedId;

  // Stored pages are redacted, so a card on an added page takes the qualifier that an earlier card already has.
  const digits = extractDigits(analyzed.value.en);
  const sameCard = candidates.find((field) => extractDigits(getText(field.value, 'en')) === digits);
  return sameCard?.id ?? deriveId(derivedId, formatMaskedCardNumber(digits));
}

/** Returns whether `field` stays when an analysis does not find it. */
function isRetained(field: ExtractedField): boolean {
  const hasEditedReading = Object.values(field.value.userEdited).includes(true);
  return field.valueEdited || hasEditedReading || field.isCustom || field.key === 'card_number';
}

/** Returns the rows of a document of `category` after `analysis`, with every hand edit and removal intact. */
export function mergeAnalyzedFields(
  database: Database,
  contents: DocumentContents,
  analysis: DocumentAnalysis,
  category: Category,
): ExtractedField[] {
  const analyzedFields = analysis.fields.flatMap((analyzed, order): ExtractedField[] => {
    const id = resolveFieldId(contents, analyzed);
    const stored = findRecord(database, 'ExtractedField', id) ?? {
      ...EMPTY_FIELD,
      id,
      documentId: contents.document.id,
    };
    if (stored.valueEdited) return stored.deleted ? [] : [stored];

    const { pageIndex, label, value, ...values } = analyzed;
    const categoryLabel =
      category === analysis.category ? label : getFieldLabel(values.key, category, values.qualifier);
    return [
      {
        ...stored,
        ...values,
        order,
        label: mergeGeneratedText(stored.label, categoryLabel),
        value: mergeGeneratedText(stored.value, value),
        untranslatedLanguages: values.untranslatedLanguages.filter(
          (language) => !stored.value.userEdited[language],
        ),
        sourcePageId: pageIndex === null ? null : (contents.pages[pageIndex]?.id ?? null),
        deleted: false,
      },
    ];
  });
  const analyzedIds = new Set(analyzedFields.map((field) => field.id));
  return [
    ...analyzedFields,
    ...contents.fields.filter((field) => isRetained(field) && !analyzedIds.has(field.id)),
  ];
}
