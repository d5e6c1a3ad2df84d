import { FlexWidget } from 'react-native-android-widget';

import { getNextFilter, type WidgetPage } from '../widget-page';
import type { WidgetSnapshot } from '../widget-snapshot';
import { createSelectAction } from './click-actions';
import { CircledGlyph, Glyph, Label, Row, type WidgetTheme } from './primitives';

const TARGET_SIZE = 44;

export interface PageProps {
  theme: WidgetTheme;
  labels: WidgetSnapshot['labels'];
  page: WidgetPage;
}

/** Each tap selects the next filter. */
export function FilterChip({ theme, labels, page, hasCount }: PageProps & { hasCount: boolean }) {
  const labelWithCount = `${labels.filters[page.filter]} ${page.countLabel}`;
  return (
    <FlexWidget
      {...createSelectAction({ filter: getNextFilter(page.filter), pageIndex: 0 })}
      accessibilityLabel={`${labelWithCount}. ${labels.changeFilter}`}
      style={{
        height: TARGET_SIZE,
        justifyContent: 'center',
        paddingHorizontal: 6,
        borderRadius: TARGET_SIZE / 2,
      }}
    >
      <Row
        theme={theme}
        style={{
          height: 28,
          paddingHorizontal: 9,
          flexGap: 2,
          borderRadius: 14,
          backgroundColor: theme.colors.accentTint,
        }}
      >
        <Label
          theme={theme}
          text={hasCount ? labelWithCount : labels.filters[page.filter]}
          fontSize={12}
          color="accent"
          isBold
        />
        <Glyph theme={theme} name="chevronsUpDown" size={11} color="accent" />
      </Row>
    </FlexWidget>
  );
}

/** At the first or last page the button stays clickable, so that a tap on it does not open the app. */
function PageButton({ theme, labels, page, step }: PageProps & { step: -1 | 1 }) {
  const pageIndex = Math.min(Math.max(0, page.pageIndex + step), page.pageCount - 1);
  const pointsLeft = theme.isRightToLeft ? step === 1 : step === -1;
  return (
    <FlexWidget
      {...createSelectAction({ filter: page.filter, pageIndex })}
      accessibilityLabel={step === 1 ? labels.nextPage : labels.previousPage}
      style={{
        width: TARGET_SIZE,
        height: TARGET_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: TARGET_SIZE / 2,
      }}
    >
      <CircledGlyph
        theme={theme}
        name={pointsLeft ? 'chevronLeft' : 'chevronRight'}
        size={14}
        color="text"
        background="surfaceVariant"
        opacity={pageIndex === page.pageIndex ? 0.3 : 1}
      />
    </FlexWidget>
  );
}

export function Pager({ isFullWidth, ...pageProps }: PageProps & { isFullWidth: boolean }) {
  const { theme, page } = pageProps;
  return (
    <Row theme={theme} style={isFullWidth ? { width: 'match_parent', justifyContent: 'space-between' } : {}}>
      <PageButton {...pageProps} step={-1} />
      <Label theme={theme} text={page.pageLabel} fontSize={12} color="textSecondary" />
      <PageButton {...pageProps} step={1} />
    </Row>
  );
}
