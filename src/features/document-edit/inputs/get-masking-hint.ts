import EyeOff from 'lucide-react-native/icons/eye-off';

import { findCardNumbers } from '../../../domain/card-number';
import type { Translate } from '../../../i18n/translator';
import type { InputHint } from './input-frame';

/** Returns a warning when saving would mask a card number in `text`. */
export function getMaskingHint(text: string, t: Translate): InputHint | null {
  if (findCardNumbers(text).length === 0) return null;
  return { icon: EyeOff, color: 'warning', message: t('document.form.cardWillBeMasked') };
}
