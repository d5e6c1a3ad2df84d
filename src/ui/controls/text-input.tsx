import type { Ref } from 'react';
import {
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { useLocale } from '../locale-scope';
import { MAX_FONT_SCALE } from '../text';
import { getFontStyle } from '../theme/get-font-style';
import type { TextVariant } from '../theme/tokens';
import { useColors } from '../theme/use-colors';

export interface TextInputProps extends NativeTextInputProps {
  /** Read by screen readers. */
  label: string;
  value: string;
  variant?: TextVariant;
  ref?: Ref<NativeTextInput>;
}

export function TextInput({ label, variant = 'value', style, ...inputProps }: TextInputProps) {
  const colors = useColors();
  const { direction } = useLocale();
  // No line height: iOS misplaces the text of an input that has one.
  const { fontFamily, fontSize } = getFontStyle(
    inputProps.value || (inputProps.placeholder ?? label),
    variant,
    inputProps.value ? undefined : 'regular',
  );
  // Unlike Text, an input does not swap `left` and `right` in a right-to-left layout.
  const textAlign = direction === 'rtl' ? 'right' : 'left';
  return (
    <NativeTextInput
      aria-label={label}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      {...inputProps}
      style={[styles.input, { fontFamily, fontSize, textAlign, color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0 },
});
