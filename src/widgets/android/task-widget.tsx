import { FlexWidget, type FlexWidgetProps } from 'react-native-android-widget';

import { ROWS_PER_PAGE, type WidgetSize } from '../widget-page';
import { createOpenUrlAction } from './click-actions';
import { FilterChip, type PageProps, Pager } from './controls';
import { CircledGlyph, FillingColumn, Label, Row, type WidgetIconName, type WidgetTheme } from './primitives';
import { ROW_FRAME, TaskRow, TaskSummary } from './task-views';

function Surface({ theme, ...flexProps }: FlexWidgetProps & { theme: WidgetTheme }) {
  return (
    <FlexWidget
      {...flexProps}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        paddingHorizontal: 8,
        paddingVertical: 6,
        borderRadius: 22,
        backgroundColor: theme.colors.surface,
      }}
    />
  );
}

function EmptyState({ theme, icon, message }: { theme: WidgetTheme; icon: WidgetIconName; message: string }) {
  return (
    <FlexWidget
      style={{ ...ROW_FRAME, alignItems: 'center', justifyContent: 'center', flexGap: 6, paddingBottom: 8 }}
    >
      <CircledGlyph theme={theme} name={icon} size={20} color="accent" background="accentTint" />
      <Label theme={theme} text={message} fontSize={13} color="textSecondary" maxLines={3} isCentered />
    </FlexWidget>
  );
}

function getTaskListLink({ labels, page }: PageProps) {
  return { ...createOpenUrlAction(page.taskListUrl), accessibilityLabel: labels.filters[page.filter] };
}

function SmallWidget(props: PageProps) {
  const { theme, labels, page } = props;
  const [row] = page.rows;
  return (
    <Surface theme={theme} {...getTaskListLink(props)}>
      <Row theme={theme} style={{ width: 'match_parent' }}>
        <FillingColumn theme={theme}>
          <FilterChip {...props} hasCount={false} />
        </FillingColumn>
        <Label theme={theme} text={page.countLabel} fontSize={page.countLabel.length > 2 ? 16 : 26} isBold />
        <FlexWidget style={{ width: 8 }} />
      </Row>
      {row ? (
        <TaskSummary theme={theme} row={row} />
      ) : (
        <EmptyState theme={theme} icon="check" message={labels.empty} />
      )}
      {row && <Pager {...props} isFullWidth />}
    </Surface>
  );
}

function ListWidget({ size, ...props }: PageProps & { size: 'medium' | 'large' }) {
  const { theme, labels, page } = props;
  const hasRows = page.rows.length > 0;
  // Empty frames keep the rows of a last page as tall as those of a full page.
  const rowViews = Array.from({ length: ROWS_PER_PAGE[size] }, (_, index) => {
    const row = page.rows[index];
    return row ? (
      <TaskRow key={index} theme={theme} row={row} isStacked={size === 'large'} />
    ) : (
      <FlexWidget key={index} style={ROW_FRAME} />
    );
  });
  return (
    <Surface theme={theme} {...getTaskListLink(props)}>
      <Row theme={theme} style={{ width: 'match_parent' }}>
        <FillingColumn theme={theme}>
          <FilterChip {...props} hasCount />
        </FillingColumn>
        {hasRows && <Pager {...props} isFullWidth={false} />}
      </Row>
      {hasRows ? rowViews : <EmptyState theme={theme} icon="check" message={labels.empty} />}
    </Surface>
  );
}

export function TaskWidget({ size, ...props }: PageProps & { size: WidgetSize }) {
  return size === 'small' ? <SmallWidget {...props} /> : <ListWidget {...props} size={size} />;
}

/** The empty state without a snapshot. It shows no count, because none is known. */
export function UnavailableWidget({ theme, message }: { theme: WidgetTheme; message: string }) {
  return (
    <Surface theme={theme} clickAction="OPEN_APP" accessibilityLabel={message}>
      <EmptyState theme={theme} icon="listChecks" message={message} />
    </Surface>
  );
}
