import { useLocale } from '../../../ui/locale-scope';
import type { Readings } from '../../../use-cases/documents/form/readings';
import { ReadingsInput } from './readings-input';

/** A reading that had a title must keep one. A new document needs a title in only one reading. */
export function TitleInput({ initialTitle }: { initialTitle: Readings }) {
  const { t, language } = useLocale();
  return (
    <ReadingsInput
      wrapsText
      name="title"
      label={t('document.form.title')}
      placeholder={t('document.form.titlePlaceholder')}
      emptyValue={initialTitle[language] === null ? null : ''}
    />
  );
}
