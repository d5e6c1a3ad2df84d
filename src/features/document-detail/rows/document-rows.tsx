import type { DocumentOverview } from '../../../database/queries/document-overview';
import type { ExtractedField } from '../../../domain/extracted-field';
import { findKeyDateField } from '../../../domain/key-date';
import { ListCard } from '../../../ui/layout/card';
import { FieldRow } from './field-row';
import { KeyDateCard } from './key-date-card';

interface DocumentRowsProps {
  overview: DocumentOverview;
  onCopy: (fieldId: string) => void;
}

function isMainAmount(field: ExtractedField): boolean {
  return field.key === 'amount' && field.qualifier === null;
}

/** The key date, the amount and the other rows. A flagged key date is an ordinary row, without time left. */
export function DocumentRows({ overview, onCopy }: DocumentRowsProps) {
  const keyDateField = findKeyDateField(overview.document.category, overview.fields);
  const featuredField = keyDateField?.reviewReasons.length === 0 ? keyDateField : null;
  const otherFields = overview.fields
    .filter((field) => field !== featuredField)
    .sort((left, right) => Number(isMainAmount(right)) - Number(isMainAmount(left)));
  return (
    <>
      {featuredField && <KeyDateCard overview={overview} field={featuredField} onCopy={onCopy} />}
      {otherFields.length > 0 && (
        <ListCard>
          {otherFields.map((field) => (
            <FieldRow key={field.id} field={field} isProminent={isMainAmount(field)} onCopy={onCopy} />
          ))}
        </ListCard>
      )}
    </>
  );
}
