import { router } from 'expo-router';

import type { TaskListItem } from '../../database/queries/task-lists';
import { useNow } from '../shared/use-database-query';
import { TaskRowContent } from './task-row-content';
import { useTaskActions } from './use-task-actions';

interface TaskRowProps {
  task: TaskListItem;
  /** Replaces the second line. */
  details?: string;
}

/** A row for a Card. Its checkbox completes the task with undo, and the rest opens the Task editor. */
export function TaskRow({ task, details }: TaskRowProps) {
  const now = useNow();
  const { toggleTask } = useTaskActions();
  return (
    <TaskRowContent
      task={task}
      now={now}
      details={details}
      onToggle={() => toggleTask(task)}
      onOpen={() => router.navigate({ pathname: '/task/[id]', params: { id: task.id } })}
    />
  );
}
