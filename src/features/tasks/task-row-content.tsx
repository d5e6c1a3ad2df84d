import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';

import type { TaskListItem } from '../../database/queries/task-lists';
import type { ZonedTime } from '../../domain/time';
import { getText } from '../../domain/trilingual';
import { Touchable } from '../../ui/controls/touchable';
import { Badge } from '../../ui/feedback/badge';
import { RowSummary } from '../../ui/layout/row-summary';
import { useLocale } from '../../ui/locale-scope';
import { SPACING } from '../../ui/theme/tokens';
import { describeTask } from './describe-task';
import { TaskCheckbox } from './task-checkbox';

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
  const title = getText(task.title, language);
  const description = describeTask(task, locale, now);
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
        <RowSummary
          title={title}
          titleColor={isCompleted ? 'textSecondary' : 'text'}
          details={details ?? description.details}
          badge={
            description.badge && (
              <Badge {...description.badge} icon={task.isDateUnconfirmed ? TriangleAlert : undefined} />
            )
          }
        />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  content: {
    flex: 1,
    justifyContent: 'center',
    minHeight: 56,
    paddingEnd: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
