import Eye from 'lucide-react-native/icons/eye';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { formatMaskedCardNumber, isValidCardNumber } from '../../../domain/card-number';
import { extractDigits } from '../../../domain/digits';
import { IconButton } from '../../../ui/controls/icon-button';
import { type InputHint, TextField } from '../../../ui/controls/text-field';
import { useLocale } from '../../../ui/locale-scope';
import { useReveal } from '../../document-detail/use-reveal';
import type { RowInputProps } from './row-input-props';
import { NUMBER_INPUT_STYLE, useRowText } from './use-row-text';

/** A shorter number may still be incomplete, so its checksum says nothing. */
const USUAL_DIGIT_COUNT = 16;

/** A card number that is masked and read-only until the user reveals it, and again when the input loses focus. */
export function CardNumberInput(props: RowInputProps) {
  const { t } = useLocale();
  const { text, setText, inputProps } = useRowText(props);
  const { isHidden, show, hide } = useReveal(text !== '');
  const digits = extractDigits(text);
  const failsChecksum = digits.length >= USUAL_DIGIT_COUNT && !isValidCardNumber(digits);
  const checksumHint: InputHint = {
    icon: TriangleAlert,
    color: 'warning',
    message: t('document.form.cardChecksum'),
  };
  const trailing = (
    <>
      {isHidden && <IconButton icon={Eye} variant="accent" label={t('document.card.show')} onPress={show} />}
      {props.removeButton}
    </>
  );
  return (
    <TextField
      {...inputProps}
      value={isHidden ? formatMaskedCardNumber(text) : text}
      readOnly={isHidden}
      placeholder={t('document.form.notSet')}
      inputMode="numeric"
      autoComplete="off"
      style={NUMBER_INPUT_STYLE}
      onChangeText={(typedText) => {
        show();
        setText(typedText);
      }}
      onBlur={() => {
        hide();
        inputProps.onBlur();
      }}
      hint={failsChecksum ? checksumHint : null}
      trailing={trailing}
    />
  );
}
