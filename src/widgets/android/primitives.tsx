/**
 * The library calls components as plain functions, so there are no hooks, context or fragments. It lays out its
 * views detached from any window and therefore always left to right, so these primitives mirror themselves.
 */
import type { JSX } from 'react';
import {
  FlexWidget,
  type FlexWidgetProps,
  type HexColor,
  SvgWidget,
  TextWidget,
} from 'react-native-android-widget';

export type WidgetColorName =
  'surface' | 'surfaceVariant' | 'text' | 'textSecondary' | 'accent' | 'accentTint' | 'danger' | 'warning';

export interface WidgetTheme {
  colors: Record<WidgetColorName, HexColor>;
  isRightToLeft: boolean;
}

/** The outlines of the Lucide icons, on a 24 by 24 grid. */
const ICON_PATHS = {
  check: 'M20 6 9 17l-5-5',
  chevronLeft: 'm15 18-6-6 6-6',
  chevronRight: 'm9 18 6-6-6-6',
  chevronsUpDown: 'm7 15 5 5 5-5M7 9l5-5 5 5',
  listChecks: 'M13 5h8M13 12h8M13 19h8M3 17l2 2 4-4M3 7l2 2 4-4',
};

export type WidgetIconName = keyof typeof ICON_PATHS;

interface RowProps extends Omit<FlexWidgetProps, 'children'> {
  theme: WidgetTheme;
  /** From start to end. */
  children: (JSX.Element | false)[];
}

export function Row({ theme, children, style, ...clickProps }: RowProps) {
  return (
    <FlexWidget {...clickProps} style={{ flexDirection: 'row', alignItems: 'center', ...style }}>
      {theme.isRightToLeft ? [...children].reverse() : children}
    </FlexWidget>
  );
}

/** Takes the remaining width of a Row, and stacks its children at the start edge. */
export function FillingColumn({
  theme,
  children,
}: {
  theme: WidgetTheme;
  children?: JSX.Element | (JSX.Element | false)[] | false;
}) {
  return (
    <FlexWidget style={{ flex: 1, width: 0, alignItems: theme.isRightToLeft ? 'flex-end' : 'flex-start' }}>
      {children}
    </FlexWidget>
  );
}

interface LabelProps {
  theme: WidgetTheme;
  text: string;
  fontSize: number;
  color?: WidgetColorName;
  isBold?: boolean;
  isCentered?: boolean;
  maxLines?: number;
}

export function Label({
  theme,
  text,
  fontSize,
  color = 'text',
  isBold,
  isCentered,
  maxLines = 1,
}: LabelProps) {
  const font = theme.isRightToLeft
    ? { fontFamily: isBold ? 'Vazirmatn_700Bold' : 'Vazirmatn_500Medium' }
    : ({ fontWeight: isBold ? '700' : '500' } as const);
  const startAlignment = theme.isRightToLeft ? 'right' : 'left';
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      // A widget has a fixed size and a fixed number of rows, so larger text would be clipped.
      allowFontScaling={false}
      style={{
        ...font,
        fontSize,
        color: theme.colors[color],
        textAlign: isCentered ? 'center' : startAlignment,
      }}
    />
  );
}

interface GlyphProps {
  theme: WidgetTheme;
  name: WidgetIconName;
  size: number;
  color: WidgetColorName;
  opacity?: number;
}

export function Glyph({ theme, name, size, color, opacity = 1 }: GlyphProps) {
  const path = `<path d="${ICON_PATHS[name]}" fill="none" stroke="${theme.colors[color]}" stroke-opacity="${opacity}" stroke-width="2.5" stroke-linecap="round" stroke-linejoin="round"/>`;
  return (
    <SvgWidget
      svg={`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24">${path}</svg>`}
      style={{ width: size, height: size }}
    />
  );
}

/** A Glyph on a disc of twice its size. */
export function CircledGlyph({ background, ...glyphProps }: GlyphProps & { background: WidgetColorName }) {
  const { theme, size } = glyphProps;
  return (
    <FlexWidget
      style={{
        width: size * 2,
        height: size * 2,
        borderRadius: size,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: theme.colors[background],
      }}
    >
      <Glyph {...glyphProps} />
    </FlexWidget>
  );
}
