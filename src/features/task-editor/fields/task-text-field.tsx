import { type Control, Controller } from 'react-hook-form';

import { MAX_TITLE_LENGTH } from '../../../domain/document';
import { MAX_NOTE_LENGTH, TASK_INPUT_ERRORS, type TaskInput } from '../../../domain/task-input';
import { TextField, type TextFieldProps } from '../../../ui/controls/text-field';
import { useLocale } from '../../../ui/locale-scope';
import { getMaskingHint } from '../../shared/get-masking-hint';

interface TaskTextFieldProps extends Omit<TextFieldProps, 'label' | 'value'> {
  control: Control<TaskInput>;
  name: 'title' | 'note';
}

export function TaskTextField({ control, name, ...inputProps }: TaskTextFieldProps) {
  const { t } = useLocale();

  function translateError(message: string | undefined): string | undefined {
    const error = TASK_INPUT_ERRORS.find((candidate) => candidate === message);
    return (
      error &&
      t(`tasks.errors.${error}`, { maxTitleLength: MAX_TITLE_LENGTH, maxNoteLength: MAX_NOTE_LENGTH })
    );
  }

  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          {...inputProps}
          ref={field.ref}
          label={t(`tasks.editor.${name}`)}
          placeholder={t(`tasks.editor.${name}Placeholder`)}
          value={field.value}
          error={translateError(fieldState.error?.message)}
          hint={getMaskingHint(field.value, t)}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
        />
      )}
    />
  );
}
