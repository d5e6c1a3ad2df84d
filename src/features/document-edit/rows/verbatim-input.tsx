import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';

import type { FieldKey } from '../../../domain/extracted-field';
import { TextField } from '../../../ui/controls/text-field';
import { Icon } from '../../../ui/icon';
import { useLocale } from '../../../ui/locale-scope';
import { MIN_TARGET_SIZE, SPACING } from '../../../ui/theme/tokens';
import { keepsFullNumber } from '../../../use-cases/documents/form/clean-typed-text';
import { getMaskingHint } from '../inputs/get-masking-hint';
import { InputFrame } from '../inputs/input-frame';
import type { RowInputProps } from './row-input-props';
import { NUMBER_INPUT_STYLE, useRowText } from './use-row-text';

interface VerbatimInputProps extends RowInputProps {
  fieldKey: FieldKey;
  subtype: string | null;
}

/** A name, number or code, locked to one value in all languages. */
export function VerbatimInput({ fieldKey, subtype, ...props }: VerbatimInputProps) {
  const { t } = useLocale();
  const { text, error, inputProps } = useRowText(props);
  const isCode = fieldKey === 'document_number' || fieldKey === 'reference';
  const trailing = (
    <>
      {text !== '' && (
        <View style={styles.lock}>
          <Icon icon={Lock} size={15} color="textSecondary" />
        </View>
      )}
      {props.removeButton}
    </>
  );
  return (
    <InputFrame
      error={error}
      hint={keepsFullNumber(fieldKey, subtype) ? null : getMaskingHint(text, t)}
      trailing={trailing}
    >
      <TextField
        {...inputProps}
        placeholder={t('document.form.notSet')}
        autoCapitalize={isCode ? 'characters' : 'words'}
        style={isCode && NUMBER_INPUT_STYLE}
      />
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  // Centred like a button, in the input's end padding.
  lock: { width: MIN_TARGET_SIZE, alignItems: 'center', marginStart: -SPACING.xxl, pointerEvents: 'none' },
});
