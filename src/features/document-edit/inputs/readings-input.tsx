import { useController, useFormContext } from 'react-hook-form';

import { TextField, type TextFieldProps } from '../../../ui/controls/text-field';
import { useLocale } from '../../../ui/locale-scope';
import type { DocumentFormValues } from '../../../use-cases/documents/form/document-form-schema';
import { getMaskingHint } from '../../shared/get-masking-hint';
import { translateError } from './translate-error';

type ReadingsPath = 'title' | 'summary' | `rows.${number}.${'label' | 'value'}`;

interface ReadingsInputProps extends Omit<TextFieldProps, 'value'> {
  name: ReadingsPath;
  /** The form value of the reading once its text is deleted. */
  emptyValue?: '' | null;
}

/** Edits the reading of the enclosing LocaleScope. */
export function ReadingsInput(props: ReadingsInputProps) {
  const { language } = useLocale();
  // A controller is bound to one form value, so each language has its own.
  return <ReadingInput key={language} {...props} />;
}

function ReadingInput({ name, emptyValue = '', hint, ...inputProps }: ReadingsInputProps) {
  const { t, language } = useLocale();
  const { control } = useFormContext<DocumentFormValues>();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: `${name}.${language}`, rules: { deps: name } });
  const text = value ?? '';
  return (
    <TextField
      {...inputProps}
      ref={ref}
      value={text}
      onChangeText={(typedText) => onChange(typedText || emptyValue)}
      onBlur={onBlur}
      error={translateError(fieldState.error, t)}
      hint={getMaskingHint(text, t) ?? hint}
    />
  );
}
