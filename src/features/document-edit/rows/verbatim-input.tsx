import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';

import type { FieldKey } from '../../../domain/extracted-field';
import { TextField } from '../../../ui/controls/text-field';
import { Icon } from '../../../ui/icon';
import { useLocale } from '../../../ui/locale-scope';
import { MIN_TARGET_SIZE, SPACING } from '../../../ui/theme/tokens';
import { keepsFullNumber } from '../../../use-cases/documents/form/keeps-full-number';
import { getMaskingHint } from '../../shared/get-masking-hint';
import type { RowInputProps } from './row-input-props';
import { NUMBER_INPUT_STYLE, useRowText } from './use-row-text';

const LOCK_SIZE = 15;

interface VerbatimInputProps extends RowInputProps {
  fieldKey: FieldKey;
  subtype: string | null;
}

/** A name, number or code, locked to one value in all languages. */
export function VerbatimInput({ fieldKey, subtype, ...props }: VerbatimInputProps) {
  const { t } = useLocale();
  const { text, inputProps } = useRowText(props);
  const isCode = fieldKey === 'document_number' || fieldKey === 'reference';
  const trailing = (
    <>
      {text !== '' && (
        <View style={styles.lock}>
          <Icon icon={Lock} size={LOCK_SIZE} color="textSecondary" />
        </View>
      )}
      {props.removeButton}
    </>
  );
  return (
    <TextField
      {...inputProps}
      wrapsText
      placeholder={t('document.form.notSet')}
      autoCapitalize={isCode ? 'characters' : 'words'}
      style={isCode && NUMBER_INPUT_STYLE}

      hint={keepsFullNumber(fieldKey, subtype) ? null : getMaskingHint(text, t)}
      trailing={trailing}
    />
  );
}

const styles = StyleSheet.create({
  // Aligned with the buttons of other rows, but narrower, to leave room for the text.
  lock: { paddingStart: SPACING.xs, paddingEnd: (MIN_TARGET_SIZE - LOCK_SIZE) / 2 },
});
