import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { StyleSheet, View } from 'react-native';

import type { TaskListItem } from '../../database/queries/task-lists';
import type { ZonedTime } from '../../domain/time';
import { Divider } from '../../ui/layout/card';
import { useLocale } from '../../ui/locale-scope';
import { RADIUS } from '../../ui/theme/tokens';
import { useColors } from '../../ui/theme/use-colors';
import { type SwipeAction, SwipeRow } from './swipe-row';
import { TaskRowContent } from './task-row-content';

interface TaskListRowProps {
  task: TaskListItem;
  now: ZonedTime;
  isFirst: boolean;
  isLast: boolean;
  isSelected: boolean;
  onOpen: () => void;
  onToggle: () => void;
  onDelete: () => void;
}

/** One row of a section's card. Its swipes are also accessibility actions. */
export function TaskListRow({ isFirst, isLast, isSelected, onDelete, ...contentProps }: TaskListRowProps) {
  const { task, onToggle } = contentProps;
  const colors = useColors();
  const { t } = useLocale();
  const toggleAction: SwipeAction =
    task.completedAt === null
      ? { label: t('tasks.row.done'), icon: Check, color: 'accent', onSwipe: onToggle }
      : { label: t('tasks.row.reopen'), icon: Undo2, color: 'blue', onSwipe: onToggle };
  const deleteAction: SwipeAction = {
    label: t('common.actions.delete'),
    icon: Trash,
    color: 'danger',
    onSwipe: onDelete,
  };

  return (
    <View
      style={[
        styles.row,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: colors.surface },
      ]}
    >
      {!isFirst && <Divider />}
      <SwipeRow startAction={toggleAction} endAction={deleteAction} testID={`swipe-${task.id}`}>
        {(isSwiping) => (
          <View style={isSelected && { backgroundColor: colors.accentTint }}>
            <TaskRowContent
              {...contentProps}
              disabled={isSwiping}
              aria-selected={isSelected}
              accessibilityActions={[
                { name: 'toggle', label: toggleAction.label },
                { name: 'delete', label: deleteAction.label },
              ]}
              onAccessibilityAction={({ nativeEvent }) => {
                if (nativeEvent.actionName === 'toggle') onToggle();
                if (nativeEvent.actionName === 'delete') onDelete();
              }}
            />
          </View>
        )}
      </SwipeRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { overflow: 'hidden' },
  first: { borderTopStartRadius: RADIUS.card, borderTopEndRadius: RADIUS.card },
  last: { borderBottomStartRadius: RADIUS.card, borderBottomEndRadius: RADIUS.card },
});
