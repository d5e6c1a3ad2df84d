import type { TextStyle } from 'react-native';

import { type FontWeight, TEXT_VARIANTS, type TextVariant } from './tokens';

const ARABIC_SCRIPT = /[\u0600-\u06FF]/;
const MIN_DISPLAY_FONT_SIZE = 24;

export function hasArabicScript(text: string): boolean {
  return ARABIC_SCRIPT.test(text);
}

/** Returns the typeface and metrics for `text`, chosen by its script rather than by the app language. */
export function getFontStyle(
  text: string,
  variant: TextVariant,
  weight: FontWeight = TEXT_VARIANTS[variant].weight,
) {
  const { fontSize } = TEXT_VARIANTS[variant];
  if (hasArabicScript(text)) {
    return {
      fontFamily: `Vazirmatn-${weight}`,
      fontSize,
      lineHeight: Math.round(fontSize * 1.55),
    } satisfies TextStyle;
  }
  const isDisplaySize = fontSize >= MIN_DISPLAY_FONT_SIZE;
  return {
    fontFamily: `Inter-${weight}`,
    fontSize,
    lineHeight: Math.round(fontSize * (isDisplaySize ? 1.22 : 1.36)),
    letterSpacing: fontSize * (isDisplaySize ? -0.022 : -0.006),
  } satisfies TextStyle;
}
