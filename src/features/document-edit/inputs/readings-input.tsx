import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { TextField } from '../../../ui/controls/text-field';
import type { TextInputProps } from '../../../ui/controls/text-input';
import { useLocale } from '../../../ui/locale-scope';
import type { DocumentFormValues } from '../../../use-cases/documents/form/document-form-schema';
import { getMaskingHint } from './get-masking-hint';
import { InputFrame, type InputHint } from './input-frame';

type ReadingsPath = 'title' | 'summary' | `rows.${number}.${'label' | 'value'}`;

interface ReadingsInputProps extends Omit<TextInputProps, 'value'> {
  name: ReadingsPath;
  /** The form value of the reading once its text is deleted. */
  emptyValue?: '' | null;
  hint?: InputHint | null;
  trailing?: ReactNode;
}

/** Edits the reading of the enclosing LocaleScope. */
export function ReadingsInput(props: ReadingsInputProps) {
  const { language } = useLocale();
  // A controller is bound to one form value, so each language has its own.
  return <ReadingInput key={language} {...props} />;
}

function ReadingInput({ name, emptyValue = '', hint, trailing, ...inputProps }: ReadingsInputProps) {
  const { t, language } = useLocale();
  const { control } = useFormContext<DocumentFormValues>();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: `${name}.${language}`, rules: { deps: name } });
  const text = value ?? '';
  return (
    <InputFrame error={fieldState.error} hint={getMaskingHint(text, t) ?? hint} trailing={trailing}>
      <TextField
        {...inputProps}
        ref={ref}
        value={text}
        onChangeText={(typedText) => onChange(typedText || emptyValue)}
        onBlur={onBlur}
      />
    </InputFrame>
  );
}
