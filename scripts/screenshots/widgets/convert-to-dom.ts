/** Approximates with CSS the LinearLayouts that react-native-android-widget builds. */
import type { JSX } from 'react';
import {
  FlexWidget,
  type FlexWidgetStyle,
  SvgWidget,
  TextWidget,
  type TextWidgetProps,
} from 'react-native-android-widget';

interface WidgetProps {
  style?: FlexWidgetStyle;
  children?: JSX.Element | false | (JSX.Element | JSX.Element[] | false)[];
  svg?: string;
}

function toCssLength(length: FlexWidgetStyle['width']): string | undefined {
  if (length === 'match_parent') return '100%';
  return typeof length === 'number' ? `${length}px` : undefined;
}

function createBox(style: FlexWidgetStyle = {}): HTMLElement {
  const box = document.createElement('div');
  Object.assign(box.style, {
    display: 'flex',
    overflow: 'hidden',
    boxSizing: 'border-box',
    flex: style.flex ?? 'none',
    flexDirection: style.flexDirection ?? 'column',
    alignItems: style.alignItems ?? 'flex-start',
    justifyContent: style.justifyContent,
    gap: toCssLength(style.flexGap),
    width: toCssLength(style.width),
    maxWidth: '100%',
    height: toCssLength(style.height),
    paddingInline: toCssLength(style.paddingHorizontal),
    paddingTop: toCssLength(style.paddingVertical),
    paddingBottom: toCssLength(style.paddingBottom ?? style.paddingVertical),
    borderRadius: toCssLength(style.borderRadius),
    backgroundColor: style.backgroundColor,
  });
  return box;
}

function createText({ text, maxLines, style = {} }: TextWidgetProps): HTMLElement {
  const box = createBox();
  const isBold = style.fontWeight === '700' || style.fontFamily?.endsWith('Bold');
  box.dir = 'auto';
  box.textContent = text;
  Object.assign(box.style, {
    display: '-webkit-box',
    webkitBoxOrient: 'vertical',
    webkitLineClamp: maxLines,
    wordBreak: maxLines === 1 ? 'break-all' : 'normal',
    // The app's fonts are already loaded. Inter stands in for the system font.
    fontFamily: `${style.fontFamily ? 'Vazirmatn' : 'Inter'}-${isBold ? 'bold' : 'medium'}, Vazirmatn-medium`,
    fontSize: toCssLength(style.fontSize),
    color: style.color,
    textAlign: style.textAlign,
  });
  return box;
}

export function convertToDom(element: JSX.Element): HTMLElement {
  const props = element.props as WidgetProps;
  if (element.type === TextWidget) return createText(element.props as TextWidgetProps);
  if (element.type !== FlexWidget && element.type !== SvgWidget) {
    const renderComponent = element.type as (props: WidgetProps) => JSX.Element;
    return convertToDom(renderComponent(props));
  }
  const box = createBox(props.style);
  box.innerHTML = props.svg ?? '';
  for (const child of [props.children].flat(2)) if (child) box.append(convertToDom(child));
  return box;
}
