import { StyleSheet, View } from 'react-native';

import { countTasks } from '../../database/queries/task-lists';
import { TASK_FILTERS, type TaskFilter } from '../../domain/task-state';
import { Chip } from '../../ui/controls/chip';
import { useLocale } from '../../ui/locale-scope';
import { SPACING } from '../../ui/theme/tokens';
import { useDatabaseQuery } from '../shared/use-database-query';

const FILTER_ROWS = [TASK_FILTERS.slice(0, 3), TASK_FILTERS.slice(3)];

interface TaskFilterChipsProps {
  value: TaskFilter;
  onSelect: (filter: TaskFilter) => void;
}

/** The chips do not scroll, so that a filter opened from the Dashboard is always visible. */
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
    <View style={styles.rows}>
      {FILTER_ROWS.map((filters, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {filters.map((filter) => (
            <Chip
              key={filter}
              label={formatLabel(filter)}
              isSelected={filter === value}
              onPress={() => onSelect(filter)}
              style={styles.chip}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chip: { flexGrow: 1, minWidth: '28%', justifyContent: 'center', paddingHorizontal: SPACING.xs },
});
