import type { Ref } from 'react';
import {
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { useLocale } from '../locale-scope';
import { MAX_FONT_SCALE } from '../theme/font-scale';
import { getFontStyle } from '../theme/get-font-style';
import type { TextVariant } from '../theme/tokens';
import { useColors } from '../theme/use-colors';

const WRAPPING_PROPS = { multiline: true, submitBehavior: 'blurAndSubmit', returnKeyType: 'done' } as const;
/** They can still be pasted. */
const LINE_BREAKS = /[\r\n]+/g;

export interface TextInputProps extends NativeTextInputProps {
  /** Read by screen readers. */
  label: string;
  value: string;
  variant?: TextVariant;
  /** For a value without line breaks: long text wraps, and the return key closes the keyboard. */
  wrapsText?: boolean;
  ref?: Ref<NativeTextInput>;
}

export function TextInput({
  label,
  variant = 'value',
  wrapsText,
  onChangeText,
  style,
  ...inputProps
}: TextInputProps) {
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
      {...(wrapsText && WRAPPING_PROPS)}
      {...inputProps}
      onChangeText={(text) => onChangeText?.(wrapsText ? text.replace(LINE_BREAKS, ' ') : text)}
      style={[styles.input, { fontFamily, fontSize, textAlign, color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0 },
});
