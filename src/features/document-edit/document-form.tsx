import { type FieldErrors, FormProvider, get } from 'react-hook-form';

import type { DocumentOverview } from '../../database/queries/document-overview';
import type { Language } from '../../domain/language';
import { Card, ListCard } from '../../ui/layout/card';
import { FormHeader } from '../../ui/layout/headers';
import { ScrollScreen } from '../../ui/layout/screen';
import { LocaleScope } from '../../ui/locale-scope';
import type { DocumentFormValues } from '../../use-cases/documents/form/document-form-schema';
import { PageCarousel } from '../document-detail/pages/page-carousel';
import { ReadingSwitch } from '../document-detail/reading-switch';
import { useReading } from '../document-detail/use-reading';
import { useReveal } from '../document-detail/use-reveal';
import { useDiscardPrompt } from '../shared/discard-prompt';
import { goBack } from '../shared/go-back';
import { useServices } from '../shared/services-context';
import { useAction } from '../shared/use-action';
import { CategoryInput } from './inputs/category-input';
import { PersonInput } from './inputs/person-input';
import { SummaryInput } from './inputs/summary-input';
import { TitleInput } from './inputs/title-input';
import { RowsSection } from './rows/rows-section';
import { useDocumentForm } from './use-document-form';

interface DocumentFormProps {
  title: string;
  stored: Omit<DocumentOverview, 'tasks'>;
  initialReading?: string;
  focusedFieldId?: string;
  /** Stores the values and returns the document's id. */
  save: (values: DocumentFormValues, initialValues: DocumentFormValues) => string;
  onSaved: (documentId: string) => void;
}

function hasErrorInReading(
  errors: FieldErrors<DocumentFormValues>,
  rowCount: number,
  language: Language,
): boolean {
  const rowPaths = Array.from({ length: rowCount }, (_, index) => [
    `rows.${index}.label`,
    `rows.${index}.value`,
  ]);
  return ['title', 'summary', ...rowPaths.flat()].some((path) => get(errors, `${path}.${language}`));
}

export function DocumentForm({
  title,
  stored,
  initialReading,
  focusedFieldId,
  save,
  onSaved,
}: DocumentFormProps) {
  const { device } = useServices();
  const reading = useReading(initialReading);
  const reveal = useReveal(stored.document.sensitive);
  const { form, rows, defaults, initialValues, documentKind, selectCategory } = useDocumentForm(
    stored,
    reading.locale,
  );
  const { isDirty, isSubmitSuccessful } = form.formState;
  const { prompt, leaveWithoutPrompt } = useDiscardPrompt(isDirty);

  function saveAndLeave(values: DocumentFormValues): void {
    const documentId = save(values, initialValues);
    leaveWithoutPrompt(() => onSaved(documentId));
  }

  function showErrors(errors: FieldErrors<DocumentFormValues>): void {
    device.playHaptic('error');
    const invalidLanguage = [reading.locale.language, ...reading.languages].find((language) =>
      hasErrorInReading(errors, rows.fields.length, language),
    );
    if (invalidLanguage) reading.select(invalidLanguage);
  }

  const submit = useAction(async () => {
    // The button still takes taps while the screen slides away.
    if (!isSubmitSuccessful) await form.handleSubmit(saveAndLeave, showErrors)();
  });

  return (
    <FormProvider {...form}>
      <ScrollScreen header={<FormHeader title={title} onCancel={goBack} onSave={submit.run} />}>
        {stored.pages.length > 0 && <PageCarousel pages={stored.pages} reveal={reveal} />}
        <ReadingSwitch reading={reading} />
        <LocaleScope {...reading.locale}>
          <ListCard>
            <TitleInput initialTitle={initialValues.title} />
            <CategoryInput value={documentKind.category} onChange={selectCategory} />
            <PersonInput />
          </ListCard>
        </LocaleScope>
        <RowsSection
          rows={rows}
          stored={stored}
          documentKind={documentKind}
          defaults={defaults}
          reading={reading}
          reveal={reveal}
          focusedFieldId={focusedFieldId}
        />
        <LocaleScope {...reading.locale}>
          <Card>
            <SummaryInput storedSummary={stored.document.summary} />
          </Card>
        </LocaleScope>
        {prompt}
      </ScrollScreen>
    </FormProvider>
  );
}
