import { useState } from 'react';
import { useController } from 'react-hook-form';

import { listPersonNames } from '../../../database/queries/people';
import { getPersonKey, isSamePerson } from '../../../domain/person';
import { TextField } from '../../../ui/controls/text-field';
import { useLocale } from '../../../ui/locale-scope';
import type { DocumentFormValues } from '../../../use-cases/documents/form/document-form-schema';
import { useDatabaseQuery } from '../../shared/use-database-query';
import { Suggestions } from './suggestions';
import { translateError } from './translate-error';

/** Returns the names that complete `typedName`, or all the others once it is a known name. */
function suggestNames(knownNames: string[], typedName: string): string[] {
  const otherNames = knownNames.filter((name) => !isSamePerson(name, typedName));
  if (otherNames.length < knownNames.length) return otherNames;
  return otherNames.filter((name) => getPersonKey(name).includes(getPersonKey(typedName)));
}

export function PersonInput() {
  const { t } = useLocale();
  const knownNames = useDatabaseQuery(['person-names'], listPersonNames);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController<DocumentFormValues, 'personName'>({ name: 'personName' });
  const [wasFocused, setWasFocused] = useState(false);
  const suggestedNames =
    wasFocused || fieldState.isDirty || value === '' ? suggestNames(knownNames, value) : [];
  return (
    <>
      <TextField
        ref={ref}
        label={t('document.form.person')}
        placeholder={t('document.form.personPlaceholder')}
        value={value}
        wrapsText
        autoCapitalize="words"
        autoCorrect={false}
        onChangeText={onChange}
        onFocus={() => setWasFocused(true)}
        onBlur={onBlur}
        error={translateError(fieldState.error, t)}
      />
      <Suggestions
        options={suggestedNames.map((name) => ({ label: name, text: name }))}
        onSelect={onChange}
      />
    </>
  );
}
