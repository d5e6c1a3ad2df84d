import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { countTasks } from '../../database/queries/task-lists';
import { TASK_FILTERS, type TaskFilter } from '../../domain/task-state';
import { Chip } from '../../ui/controls/chip';
import { useLocale } from '../../ui/locale-scope';
import { useFontScale } from '../../ui/theme/font-scale';
import { SPACING } from '../../ui/theme/tokens';
import { useDatabaseQuery } from '../shared/use-database-query';

/** In a narrower window at the default text size, the width of each chip follows its label. */
const MIN_EQUAL_COLUMNS_WIDTH = 380;

interface TaskFilterChipsProps {
  value: TaskFilter;
  onSelect: (filter: TaskFilter) => void;
}

/** The chips do not scroll, so that a filter opened from the Dashboard is always visible. */
export function TaskFilterChips({ value, onSelect }: TaskFilterChipsProps) {
  const { t } = useLocale();
  const fontScale = useFontScale();
  const hasEqualColumns = useWindowDimensions().width >= MIN_EQUAL_COLUMNS_WIDTH * fontScale;
  const counts = useDatabaseQuery(['task-counts'], countTasks);

  function formatLabel(filter: TaskFilter): string {
    const name = t(`tasks.filters.${filter}`);
    return counts[filter] === 0
      ? name
      : t('tasks.filterWithCount', { filter: name, taskCount: counts[filter] });
  }

  return (
    <View style={styles.grid}>
      {TASK_FILTERS.map((filter) => (
        <Chip
          key={filter}
          label={formatLabel(filter)}
          isSelected={filter === value}
          onPress={() => onSelect(filter)}
          style={[styles.chip, { flexBasis: hasEqualColumns ? '30%' : 'auto' }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chip: { flexGrow: 1, minWidth: '28%', justifyContent: 'center', paddingHorizontal: SPACING.xs },
});
