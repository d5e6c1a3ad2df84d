import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type AccessibilityProps, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { TaskListItem } from '../../database/queries/task-lists';
import type { ZonedTime } from '../../domain/time';
import { getText } from '../../domain/trilingual';
import { Touchable } from '../../ui/controls/touchable';
import { Badge } from '../../ui/feedback/badge';
import { useLocale } from '../../ui/locale-scope';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme/tokens';
import { describeTask } from './describe-task';
import { TaskCheckbox } from './task-checkbox';

/** With less room than this for the title at its normal size, the badge wraps beneath it. */
const MIN_TITLE_WIDTH = 112;

interface TaskRowContentProps extends Pick<
  AccessibilityProps,
  'accessibilityActions' | 'onAccessibilityAction' | 'aria-selected'
> {
  task: TaskListItem;
  now: ZonedTime;
  /** Replaces the second line. */
  details?: string;
  disabled?: boolean;
  onToggle: () => void;
  onOpen: () => void;
}

export function TaskRowContent({
  task,
  now,
  details,
  disabled,
  onToggle,
  onOpen,
  ...accessibilityProps
}: TaskRowContentProps) {
  const locale = useLocale();
  const { t, language } = locale;
  const { fontScale } = useWindowDimensions();
  const title = getText(task.title, language);
  const description = describeTask(task, locale, now);
  const secondLine = details ?? description.details;
  const isCompleted = task.completedAt !== null;

  return (
    <View style={styles.row}>
      <TaskCheckbox
        label={t('tasks.row.markDone', { title })}
        isChecked={isCompleted}
        disabled={disabled}
        onPress={onToggle}
      />
      <Touchable {...accessibilityProps} disabled={disabled} onPress={() => onOpen()} style={styles.content}>
        <View style={styles.firstLine}>
          <Text
            variant="rowTitle"
            color={isCompleted ? 'textSecondary' : 'text'}
            style={[styles.title, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}
          >
            {title}
          </Text>
          {description.badge && (
            <Badge {...description.badge} icon={task.isDateUnconfirmed ? TriangleAlert : undefined} />
          )}
        </View>
        {secondLine !== '' && (
          <Text variant="caption" color="textSecondary">
            {secondLine}
          </Text>
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  content: {
    flex: 1,
    justifyContent: 'center',
    gap: 2,
    minHeight: 56,
    paddingEnd: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  firstLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  title: { flexGrow: 1, flexShrink: 1 },
});
