import { use } from 'react';
import { Platform, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { isolateGroupedNumbers } from '../i18n/bidi';
import { useLocale } from './locale-scope';
import { MaxFontScaleContext } from './theme/font-scale';
import { getFontStyle, hasArabicScript } from './theme/get-font-style';
import type { ColorName, FontWeight, TextVariant } from './theme/tokens';
import { useColors } from './theme/use-colors';

interface TextProps extends NativeTextProps {
  children: string;
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  centered?: boolean;
}

/** Android aligns to the layout direction by default. iOS does so only for `left`, which it swaps under RTL. */
const START_ALIGNMENT = Platform.OS === 'ios' ? 'left' : 'auto';

/** Text in the typeface of its script, aligned to the start, with grouped numbers kept in printed order. */
export function Text({
  children,
  variant = 'body',
  weight,
  color = 'text',
  centered,
  style,
  ...textProps
}: TextProps) {
  const colors = useColors();
  const { direction } = useLocale();
  const isBidirectional = direction === 'rtl' || hasArabicScript(children);
  return (
    <NativeText
      maxFontSizeMultiplier={use(MaxFontScaleContext)}
      {...textProps}
      style={[
        getFontStyle(children, variant, weight),
        {
          color: colors[color],
          textAlign: centered ? 'center' : START_ALIGNMENT,
          writingDirection: direction,
        },
        style,
      ]}
    >
      {isBidirectional ? isolateGroupedNumbers(children) : children}
    </NativeText>
  );
}
