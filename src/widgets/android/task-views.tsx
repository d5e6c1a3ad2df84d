import { FlexWidget } from 'react-native-android-widget';

import type { RowStatus, WidgetRow } from '../widget-page';
import { createOpenUrlAction } from './click-actions';
import { FillingColumn, Label, Row, type WidgetColorName, type WidgetTheme } from './primitives';

const STATUS_COLORS: Record<RowStatus, WidgetColorName> = {
  late: 'danger',
  dueSoon: 'warning',
  upcoming: 'textSecondary',
  undated: 'textSecondary',
  completed: 'accent',
};

/** An equal share of the height that the controls leave. */
export const ROW_FRAME = {
  flex: 1,
  height: 0,
  width: 'match_parent',
  paddingHorizontal: 8,
  borderRadius: 12,
} as const;

interface TaskViewProps {
  theme: WidgetTheme;
  row: WidgetRow;
}

function getLinkProps({ url, title, subtitle, detail }: WidgetRow) {
  return {
    ...createOpenUrlAction(url),
    accessibilityLabel: [title, subtitle, detail].filter(Boolean).join('. '),
  };
}

/** `isStacked` puts the subtitle under the title rather than after it. */
export function TaskRow({ theme, row, isStacked }: TaskViewProps & { isStacked: boolean }) {
  const color = STATUS_COLORS[row.status];
  const title = <Label theme={theme} text={row.title} fontSize={14} />;
  const subtitle = row.subtitle !== null && (
    <Label theme={theme} text={row.subtitle} fontSize={12} color="textSecondary" />
  );
  return (
    <Row theme={theme} {...getLinkProps(row)} style={{ ...ROW_FRAME, flexGap: 8 }}>
      <FlexWidget
        style={{
          width: 4,
          height: isStacked ? 28 : 18,
          borderRadius: 2,
          backgroundColor: theme.colors[color],
        }}
      />
      {isStacked ? (
        <FillingColumn theme={theme}>
          {title}
          {subtitle}
        </FillingColumn>
      ) : (
        <Row theme={theme} style={{ flex: 1, width: 0, flexGap: 6 }}>
          {title}
          <FillingColumn theme={theme}>{subtitle}</FillingColumn>
        </Row>
      )}
      <Label theme={theme} text={row.detail} fontSize={12} color={color} isBold />
    </Row>
  );
}

/** The one task of the small widget. */
export function TaskSummary({ theme, row }: TaskViewProps) {
  return (
    <FlexWidget
      {...getLinkProps(row)}
      style={{
        ...ROW_FRAME,
        justifyContent: 'center',
        alignItems: theme.isRightToLeft ? 'flex-end' : 'flex-start',
      }}
    >
      <Label theme={theme} text={row.title} fontSize={14} isBold maxLines={row.subtitle === null ? 2 : 1} />
      {row.subtitle !== null && (
        <Label theme={theme} text={row.subtitle} fontSize={12} color="textSecondary" />
      )}
      <Label theme={theme} text={row.detail} fontSize={12} color={STATUS_COLORS[row.status]} isBold />
    </FlexWidget>
  );
}
