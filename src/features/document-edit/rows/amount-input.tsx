import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { formatAmount } from '../../../i18n/format-amount';
import { SwitchRow } from '../../../ui/controls/switch-row';
import { type InputHint, TextField } from '../../../ui/controls/text-field';
import { useLocale } from '../../../ui/locale-scope';
import type { DocumentFormValues } from '../../../use-cases/documents/form/document-form-schema';
import { parseTypedAmount } from '../../../use-cases/documents/form/parse-typed-amount';
import { CurrencyButton } from './currency-button';
import type { RowInputProps } from './row-input-props';
import { NUMBER_INPUT_STYLE, useRowText } from './use-row-text';

/** An amount with its currency. A typed amount is never negative, so a credit that analysis found has a switch. */
export function AmountInput(props: RowInputProps) {
  const { t, language } = useLocale();
  const { control, trigger } = useFormContext<DocumentFormValues>();
  const { text, inputProps } = useRowText(props);
  const rowPath = `rows.${props.index}` as const;
  const { value: currency, onChange: setCurrency } = useController({
    control,
    name: `${rowPath}.currency`,
  }).field;
  const { value: isCredit, onChange: setIsCredit } = useController({
    control,
    name: `${rowPath}.isCredit`,
  }).field;
  const [hasCreditSwitch] = useState(isCredit);

  function changeCurrency(selectedCurrency: string | null): void {
    setCurrency(selectedCurrency);
    // The currency decides how many decimals are valid.
    void trigger(`${rowPath}.text`);
  }

  function getHint(): InputHint | null {
    const amount = parseTypedAmount(text, currency);
    if (!props.isChanged || 'error' in amount) return null;
    const value = formatAmount(amount.amountMinor, amount.currency, language);
    return { icon: Check, color: 'accent', message: t('document.form.understoodAs', { value }) };
  }

  const trailing = (
    <>
      <CurrencyButton value={currency} onChange={changeCurrency} />
      {props.removeButton}
    </>
  );
  return (
    <>
      <TextField
        {...inputProps}
        placeholder={t('document.form.notSet')}
        inputMode="decimal"
        style={NUMBER_INPUT_STYLE}
        hint={getHint()}
        trailing={trailing}
      />
      {hasCreditSwitch && (
        <SwitchRow
          title={t('document.form.credit')}
          subtitle={t('document.form.creditHint')}
          value={isCredit}
          onChange={setIsCredit}
        />
      )}
    </>
  );
}
