import Repeat from 'lucide-react-native/icons/repeat';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type AccessibilityProps, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { TaskListItem } from '../../database/queries/task-lists';
import type { ZonedTime } from '../../domain/time';
import { getText } from '../../domain/trilingual';
import { Touchable } from '../../ui/controls/touchable';
import { Badge } from '../../ui/feedback/badge';
import { Icon } from '../../ui/icon';
import { useLocale } from '../../ui/locale-scope';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme/tokens';
import { describeTask } from './describe-task';
import { TaskCheckbox } from './task-checkbox';

/** With less room than this for the text at its normal size, the badge wraps beneath it. */
const MIN_TEXT_WIDTH = 132;

interface TaskRowContentProps extends Pick<
  AccessibilityProps,
  'accessibilityActions' | 'onAccessibilityAction' | 'aria-selected'
> {
  task: TaskListItem;
  now: ZonedTime;
  /** Replaces the second line. */
  details?: string;
  onToggle: () => void;
  onOpen: () => void;
}

export function TaskRowContent({
  task,
  now,
  details,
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
  const spokenParts = [
    title,
    secondLine,
    description.badge?.label,
    task.isRepeating && t('tasks.row.repeats'),
  ];

  return (
    <View style={styles.row}>
      <TaskCheckbox label={t('tasks.row.markDone', { title })} isChecked={isCompleted} onPress={onToggle} />
      <Touchable
        {...accessibilityProps}
        aria-label={spokenParts.filter(Boolean).join(', ')}
        onPress={() => onOpen()}
        style={styles.content}
      >
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <Text variant="rowTitle" color={isCompleted ? 'textSecondary' : 'text'}>
            {title}
          </Text>
          {secondLine !== '' && (
            <View style={styles.secondLine}>
              {task.isRepeating && <Icon icon={Repeat} size={13} color="textSecondary" />}
              <Text variant="caption" color="textSecondary" style={styles.text}>
                {secondLine}
              </Text>
            </View>
          )}
        </View>
        {description.badge && (
          <Badge {...description.badge} icon={task.isDateUnconfirmed ? TriangleAlert : undefined} />
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
    minHeight: 56,
    paddingEnd: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  secondLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
