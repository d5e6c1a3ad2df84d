import { useLocale } from '../../../ui/locale-scope';
import type { RowValues } from '../../../use-cases/documents/form/document-form-schema';
import { ReadingsInput } from '../inputs/readings-input';
import { AmountInput } from './amount-input';
import { CardNumberInput } from './card-number-input';
import { DateInput } from './date-input';
import type { RowInputProps } from './row-input-props';
import { VerbatimInput } from './verbatim-input';

/** The input that suits the kind of `row`. `subtype` is that of the document. */
export function RowInput({
  row,
  subtype,
  ...props
}: RowInputProps & { row: RowValues; subtype: string | null }) {
  const { t } = useLocale();
  const { index, label, autoFocus, removeButton } = props;
  const valueProps = {
    wrapsText: true,
    name: `rows.${index}.value`,
    placeholder: t('document.form.notSet'),
    autoFocus,
  } as const;
  switch (row.kind) {
    case 'date':
      return <DateInput {...props} fieldKey={row.key} hijriCalendar={row.hijriCalendar} />;
    case 'amount':
      return <AmountInput {...props} />;
    case 'card':
      return <CardNumberInput {...props} />;
    case 'verbatim':
      return <VerbatimInput {...props} fieldKey={row.key} subtype={subtype} />;
    case 'free_text':
      return <ReadingsInput {...valueProps} label={label} trailing={removeButton} />;
    case 'custom':
      return (
        <>
          <ReadingsInput
            name={`rows.${index}.label`}
            label={t('document.form.customLabel')}
            wrapsText
            placeholder={t('document.form.customLabelPlaceholder')}
            trailing={removeButton}
          />
          <ReadingsInput {...valueProps} label={t('document.form.customValue')} />
        </>
      );
  }
}
