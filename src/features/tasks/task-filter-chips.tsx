import { StyleSheet, View } from 'react-native';

import { countTasks } from '../../database/queries/task-lists';
import { TASK_FILTERS, type TaskFilter } from '../../domain/task-state';
import { Chip } from '../../ui/controls/chip';
import { useLocale } from '../../ui/locale-scope';
import { SPACING } from '../../ui/theme/tokens';
import { useDatabaseQuery } from '../shared/use-database-query';

interface TaskFilterChipsProps {
  value: TaskFilter;
  onSelect: (filter: TaskFilter) => void;
}

/** The chips wrap rather than scroll, so that a filter opened from the Dashboard is always visible. */
export function TaskFilterChips({ value, onSelect }: TaskFilterChipsProps) {
  const { t } = useLocale();
  const counts = useDatabaseQuery(['task-counts'], countTasks);

  function formatLabel(filter: TaskFilter): string {
    const name = t(`tasks.filters.${filter}`);
    return counts[filter] === 0
      ? name
      : t('tasks.filterWithCount', { filter: name, taskCount: counts[filter] });
  }

  return (
    <View style={styles.chips}>
      {TASK_FILTERS.map((filter) => (
        <Chip
          key={filter}
          label={formatLabel(filter)}
          isSelected={filter === value}
          onPress={() => onSelect(filter)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
