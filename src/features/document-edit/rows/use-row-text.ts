import { useController } from 'react-hook-form';
import type { TextStyle } from 'react-native';

import { useLocale } from '../../../ui/locale-scope';
import type { DocumentFormValues } from '../../../use-cases/documents/form/document-form-schema';
import { translateError } from '../inputs/translate-error';
import type { RowInputProps } from './row-input-props';

/** Keeps the groups of a number in their typed order inside a right-to-left form. */
export const NUMBER_INPUT_STYLE: TextStyle = { direction: 'ltr', writingDirection: 'ltr' };

/** Binds a TextField to the row's single text, which all readings share. */
export function useRowText({ index, label, autoFocus }: RowInputProps) {
  const { t } = useLocale();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController<DocumentFormValues, `rows.${number}.text`>({ name: `rows.${index}.text` });
  const setText: (text: string) => void = onChange;
  return {
    text: value,
    setText,
    inputProps: {
      ref,
      label,
      value,
      error: translateError(fieldState.error, t),
      autoFocus,
      autoCorrect: false,
      onChangeText: setText,
      onBlur,
    },
  };
}
