import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { listTasks } from '../../database/queries/task-lists';
import type { TaskFilter } from '../../domain/task-state';
import { Section } from '../../ui/layout/section';
import { useLocale } from '../../ui/locale-scope';
import { SCREEN_MARGIN, SPACING } from '../../ui/theme/tokens';
import { NotificationsOffBanner } from '../reminders/notifications-off-banner';
import { useDatabaseQuery, useNow } from '../shared/use-database-query';
import { EmptyTaskList } from './empty-task-list';
import { groupTasks, type TaskListEntry } from './group-tasks';
import { TaskFilterChips } from './task-filter-chips';
import { TaskListRow } from './task-list-row';
import { useAnimatedItems } from './use-animated-items';
import { useTaskActions } from './use-task-actions';

const PAGE_SIZE = 60;

interface TaskListProps {
  filter: TaskFilter;
  selectedTaskId: string | null;
  onSelectFilter: (filter: TaskFilter) => void;
  onOpen: (taskId: string) => void;
  onAdd: () => void;
}

export function TaskList({ filter, selectedTaskId, onSelectFilter, onOpen, onAdd }: TaskListProps) {
  const { t } = useLocale();
  const now = useNow();
  const { toggleTask, removeTask } = useTaskActions();
  const listRef = useRef<FlashListRef<TaskListEntry>>(null);
  const [limit, setLimit] = useState(PAGE_SIZE);
  const tasks = useDatabaseQuery(['task-list', filter, limit], (database, queryTime) =>
    listTasks(database, filter, queryTime, limit),
  );
  const shownTasks = useAnimatedItems(tasks, listRef);

  function renderEntry({ item: entry }: { item: TaskListEntry }) {
    if (entry.type === 'header') {
      return (
        <View style={styles.sectionHeader}>
          <Section title={t(`tasks.sections.${entry.section}`)} />
        </View>
      );
    }
    const { task } = entry;
    return (
      <TaskListRow
        task={task}
        now={now}
        isFirst={entry.isFirst}
        isLast={entry.isLast}
        isSelected={task.id === selectedTaskId}
        onOpen={() => onOpen(task.id)}
        onToggle={() => toggleTask(task)}
        onDelete={() => removeTask(task)}
      />
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={groupTasks(shownTasks, now)}
      renderItem={renderEntry}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.type}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={() => {
        if (tasks.length === limit) setLimit(limit + PAGE_SIZE);
      }}
      onEndReachedThreshold={2}
      ListHeaderComponent={
        <View style={styles.listHeader}>
          <TaskFilterChips value={filter} onSelect={onSelectFilter} />
          <NotificationsOffBanner />
        </View>
      }
      ListEmptyComponent={<EmptyTaskList filter={filter} onAdd={onAdd} />}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.xxl },
  listHeader: { gap: SPACING.md, paddingTop: SPACING.xs },
  sectionHeader: { paddingTop: SPACING.md },
});
