import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useController, type UseControllerProps } from 'react-hook-form';

import { IconButton } from '../../ui/controls/icon-button';
import { TextField } from '../../ui/controls/text-field';
import type { TextInputProps } from '../../ui/controls/text-input';
import { useLocale } from '../../ui/locale-scope';

interface PassphraseFieldProps<Values extends Record<string, string>>
  extends Pick<UseControllerProps<Values>, 'control' | 'name' | 'rules'>, Omit<TextInputProps, 'value'> {
  /** Shown when `rules` report no error. */
  error?: string;
}

/** The text can be shown, also because iOS restricts the keyboards of a secure field. */
export function PassphraseField<Values extends Record<string, string>>({
  control,
  name,
  rules,
  error,
  ...inputProps
}: PassphraseFieldProps<Values>) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name, rules });
  const { t } = useLocale();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      {...inputProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      error={fieldState.error?.message ?? error}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={t(isVisible ? 'backup.passphrase.hide' : 'backup.passphrase.show')}
          variant="plain"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
