import Lock from 'lucide-react-native/icons/lock';
import type { UseFieldArrayReturn } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { DocumentOverview } from '../../../database/queries/document-overview';
import { Note } from '../../../ui/feedback/note';
import { ListCard } from '../../../ui/layout/card';
import { Section } from '../../../ui/layout/section';
import { LocaleScope, useLocale } from '../../../ui/locale-scope';
import { SPACING } from '../../../ui/theme/tokens';
import {
  createEmptyRow,
  EMPTY_CUSTOM_ROW,
  type RowDefaults,
} from '../../../use-cases/documents/form/create-form-values';
import type { DocumentFormValues } from '../../../use-cases/documents/form/document-form-schema';
import { type DocumentKind, listAddableRows } from '../../../use-cases/documents/form/offered-rows';
import { PageCrop } from '../../document-detail/pages/page-crop';
import type { Reading } from '../../document-detail/use-reading';
import type { Reveal } from '../../document-detail/use-reveal';
import { AddRowButtons } from './add-row-buttons';
import { FormRow } from './form-row';

interface RowsSectionProps {
  rows: UseFieldArrayReturn<DocumentFormValues, 'rows'>;
  stored: Pick<DocumentOverview, 'pages' | 'fields'>;
  documentKind: DocumentKind;
  defaults: RowDefaults;
  reading: Reading;
  reveal: Reveal;
  focusedFieldId?: string;
}

export function RowsSection({
  rows,
  stored,
  documentKind,
  defaults,
  reading,
  reveal,
  focusedFieldId,
}: RowsSectionProps) {
  const { t } = useLocale();
  return (
    <>
      <Section title={t('document.form.details')}>
        <LocaleScope {...reading.locale}>
          <ListCard>
            {rows.fields.map((row, index) => {
              const storedField = stored.fields.find((field) => field.id === row.fieldId);
              return (
                <FormRow
                  key={row.id}
                  index={index}
                  row={row}
                  documentKind={documentKind}
                  storedField={storedField}
                  crop={storedField && <PageCrop field={storedField} pages={stored.pages} reveal={reveal} />}
                  autoFocus={row.fieldId === focusedFieldId}
                  onRemove={() => rows.remove(index)}
                />
              );
            })}
          </ListCard>
        </LocaleScope>
        <Note icon={Lock} message={t('document.form.verbatim')} style={styles.footnote} />
      </Section>
      <AddRowButtons
        category={documentKind.category}
        addableRows={listAddableRows(rows.fields, documentKind)}
        onAddRow={(identity) => rows.append(createEmptyRow(identity, defaults))}
        onAddCustomRow={() => rows.append(EMPTY_CUSTOM_ROW)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
