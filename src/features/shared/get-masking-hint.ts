import EyeOff from 'lucide-react-native/icons/eye-off';

import { cleanTypedText, trimTypedText } from '../../domain/clean-typed-text';
import type { Translate } from '../../i18n/translator';
import type { InputHint } from '../../ui/controls/text-field';

/** Returns a warning when saving would mask a card number or a security code in `text`. */
export function getMaskingHint(text: string, t: Translate): InputHint | null {
  if (cleanTypedText(text) === trimTypedText(text)) return null;
  return { icon: EyeOff, color: 'warning', message: t('common.cardWillBeMasked') };
}
