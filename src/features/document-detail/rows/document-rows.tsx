import type { DocumentOverview } from '../../../database/queries/document-overview';
import { findKeyDateField } from '../../../domain/key-date';
import { ListCard } from '../../../ui/layout/card';
import { FieldRow } from './field-row';
import { KeyDateCard } from './key-date-card';

interface DocumentRowsProps {
  overview: DocumentOverview;
  onCopy: (fieldId: string) => void;
}

/** The key date and the other rows. A flagged key date stays an ordinary row, so it states no time left. */
export function DocumentRows({ overview, onCopy }: DocumentRowsProps) {
  const keyDateField = findKeyDateField(overview.document.category, overview.fields);
  const featuredField = keyDateField?.reviewReasons.length === 0 ? keyDateField : null;
  const otherFields = overview.fields.filter((field) => field !== featuredField);
  return (
    <>
      {featuredField && <KeyDateCard overview={overview} field={featuredField} onCopy={onCopy} />}
      {otherFields.length > 0 && (
        <ListCard>
          {otherFields.map((field) => (
            <FieldRow
              key={field.id}
              field={field}
              isProminent={field.key === 'amount' && field.qualifier === null}
              onCopy={onCopy}
            />
          ))}
        </ListCard>
      )}
    </>
  );
}
