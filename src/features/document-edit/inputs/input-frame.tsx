import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { FieldError as FormError } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { MAX_TITLE_LENGTH } from '../../../domain/document';
import { FieldError } from '../../../ui/feedback/field-error';
import { Icon } from '../../../ui/icon';
import { useLocale } from '../../../ui/locale-scope';
import { Text } from '../../../ui/text';
import { type ColorName, SPACING } from '../../../ui/theme/tokens';
import {
  DOCUMENT_FORM_ERRORS,
  MAX_TEXT_LENGTH,
} from '../../../use-cases/documents/form/document-form-schema';

export interface InputHint {
  icon: LucideIcon;
  color: ColorName;
  message: string;
}

interface InputFrameProps {
  /** The TextField. */
  children: ReactNode;
  /** Buttons at the end of the input. */
  trailing?: ReactNode;
  error?: FormError;
  /** Shown while there is no error. */
  hint?: InputHint | null;
}

/** Lays out an input with its buttons, and its error or hint at full width beneath them. */
export function InputFrame({ children, trailing, error, hint }: InputFrameProps) {
  const { t } = useLocale();
  const errorCode = DOCUMENT_FORM_ERRORS.find((code) => code === error?.message);
  const limits = { maxLineLength: MAX_TITLE_LENGTH, maxTextLength: MAX_TEXT_LENGTH };
  return (
    <View>
      <View style={styles.row}>
        <View style={styles.fill}>{children}</View>
        {trailing}
      </View>
      {errorCode && (
        <View style={styles.note}>
          <FieldError message={t(`document.errors.${errorCode}`, limits)} />
        </View>
      )}
      {!errorCode && hint && (
        <View style={[styles.note, styles.hint]}>
          <Icon icon={hint.icon} size={15} color={hint.color} />
          <Text aria-live="polite" variant="caption" color={hint.color} style={styles.fill}>
            {hint.message}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: SPACING.xs },
  fill: { flex: 1 },
  note: { marginTop: -SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  hint: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.xs },
});
