import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Note, type NoteProps } from '../feedback/note';
import { Text } from '../text';
import { MIN_TARGET_SIZE, SPACING } from '../theme/tokens';
import { TextInput, type TextInputProps } from './text-input';

export type InputHint = Pick<NoteProps, 'icon' | 'color' | 'message'>;

export interface TextFieldProps extends TextInputProps {
  error?: string;
  /** Shown while there is no error. */
  hint?: InputHint | null;
  /** Buttons at the end of the input. */
  trailing?: ReactNode;
}

/** A form row for a Card: the label, the input beneath it, and the error or hint beneath that. */
export function TextField({ error, hint, trailing, onFocus, onBlur, style, ...inputProps }: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const focusColor = error === undefined ? 'accent' : 'danger';
  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <View style={styles.text}>
          <Text aria-hidden variant="caption" color={isFocused ? focusColor : 'textSecondary'}>
            {inputProps.label}
          </Text>
          <TextInput
            {...inputProps}
            accessibilityHint={error}
            style={[styles.input, style]}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
          />
        </View>
        {trailing ? <View style={[styles.row, styles.trailing]}>{trailing}</View> : null}
      </View>
      {error === undefined ? (
        hint && <Note {...hint} />
      ) : (
        <View accessible role="alert">
          <Note icon={CircleAlert} color="danger" message={error} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
  // The negative margins keep the row compact while the input and the buttons remain full-size touch targets.
  input: { minHeight: MIN_TARGET_SIZE, marginVertical: -SPACING.sm, paddingVertical: 10 },
  trailing: { marginEnd: -SPACING.md },
});
