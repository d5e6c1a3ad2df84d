import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

export const MAX_FONT_SCALE = 2;

/** The limit for text in a bar or a grid, which cannot wrap or scroll. */
export const MAX_COMPACT_FONT_SCALE = 1.3;

/** The largest of the standard text sizes of iOS. Its accessibility sizes are above it. */
const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.36;

/** Limits how much the system's text size enlarges each Text beneath the provider. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Returns the factor by which a Text in the calling component is enlarged. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, use(MaxFontScaleContext));
}

/** Returns true when text is too large for layouts that put several texts side by side. */
export function useIsLargeText(): boolean {
  return useFontScale() > MAX_SIDE_BY_SIDE_FONT_SCALE;
}
