import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '../feedback/field-error';
import { Text } from '../text';
import { MIN_TARGET_SIZE, SPACING } from '../theme/tokens';
import { TextInput, type TextInputProps } from './text-input';

/** A form row for a Card: the label, the input beneath it, and the error beneath that. */
export function TextField({
  error,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextInputProps & { error?: string }) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="caption" color={isFocused ? 'accent' : 'textSecondary'}>
        {inputProps.label}
      </Text>
      <TextInput
        {...inputProps}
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
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  // The negative margin keeps the row compact while the input remains a full-size touch target.
  input: { minHeight: MIN_TARGET_SIZE, marginVertical: -SPACING.sm, paddingVertical: SPACING.sm },
});
