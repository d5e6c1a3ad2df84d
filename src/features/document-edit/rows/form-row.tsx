import isEqual from 'fast-deep-equal';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { getFieldLabel } from '../../../analysis/describe-field';
import type { ExtractedField } from '../../../domain/extracted-field';
import { IconButton } from '../../../ui/controls/icon-button';
import { useLocale } from '../../../ui/locale-scope';
import { SPACING } from '../../../ui/theme/tokens';
import type { DocumentFormValues, RowValues } from '../../../use-cases/documents/form/document-form-schema';
import { type DocumentKind, isRowInUse } from '../../../use-cases/documents/form/offered-rows';
import { UnconfirmedBadge, UntranslatedBadge } from '../../document-detail/rows/field-badges';
import { RowInput } from './row-input';

interface FormRowProps {
  index: number;
  /** The row as it was when the list last changed. */
  row: RowValues;
  documentKind: DocumentKind;
  storedField?: ExtractedField;
  /** Shown while the stored value is flagged. */
  crop: ReactNode;
  autoFocus: boolean;
  onRemove: () => void;
}

export function FormRow({ index, row, documentKind, storedField, crop, autoFocus, onRemove }: FormRowProps) {
  const { t, language } = useLocale();
  const { control, formState } = useFormContext<DocumentFormValues>();
  // While a row is being removed, the form's values are one render ahead of the list.
  const currentRow: RowValues = useWatch({ control, name: `rows.${index}` }) ?? row;
  const initialRow = formState.defaultValues?.rows?.find(
    (candidate) => candidate?.fieldId === storedField?.id,
  );
  const isChanged = !isEqual(currentRow, initialRow);
  const label = getFieldLabel(row.key, documentKind.category, row.qualifier)[language];
  return (
    <View>
      <RowInput
        row={row}
        subtype={documentKind.subtype}
        index={index}
        label={label}
        autoFocus={autoFocus}
        isChanged={isChanged}
        removeButton={
          isRowInUse(currentRow) && (
            <IconButton
              icon={CircleMinus}
              variant="plain"
              label={t('document.form.removeRow', { label })}
              onPress={onRemove}
            />
          )
        }
      />
      {storedField && storedField.reviewReasons.length > 0 && (
        <View style={styles.review}>
          {!isChanged && <UnconfirmedBadge />}
          {crop}
        </View>
      )}
      {!isChanged && storedField?.untranslatedLanguages.includes(language) && (
        <View style={styles.review}>
          <UntranslatedBadge />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  review: {
    alignItems: 'flex-start',
    gap: SPACING.sm,
    marginTop: -SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
});
