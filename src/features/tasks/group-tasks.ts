import type { TaskListItem } from '../../database/queries/task-lists';
import { getLocalDueDate, getTaskState, isDueSoon } from '../../domain/task-state';
import { MS_PER_DAY, type ZonedTime } from '../../domain/time';

const RECENT_COMPLETION_MS = 7 * MS_PER_DAY;

type TaskSection = 'late' | 'today' | 'next_week' | 'later' | 'undated' | 'last_week' | 'earlier';

export type TaskListEntry =
  | { type: 'header'; key: string; section: TaskSection }
  | { type: 'task'; key: string; task: TaskListItem; isFirst: boolean; isLast: boolean };

function getSection(task: TaskListItem, now: ZonedTime): TaskSection {
  if (task.completedAt !== null)
    return now.timestamp - task.completedAt <= RECENT_COMPLETION_MS ? 'last_week' : 'earlier';
  const state = getTaskState(task, now);
  if (state === 'late' || state === 'undated') return state;
  if (!isDueSoon(task, now)) return 'later';
  return getLocalDueDate(task, now.timeZone) === now.date ? 'today' : 'next_week';
}

/** Returns the sorted `tasks` as one flat list, with a header before each section. */
export function groupTasks(tasks: readonly TaskListItem[], now: ZonedTime): TaskListEntry[] {
  const tasksBySection = new Map<TaskSection, TaskListItem[]>();
  for (const task of tasks) {
    const section = getSection(task, now);
    const sectionTasks = tasksBySection.get(section) ?? [];
    sectionTasks.push(task);
    tasksBySection.set(section, sectionTasks);
  }
  return [...tasksBySection].flatMap(([section, sectionTasks]): TaskListEntry[] => [
    { type: 'header', key: section, section },
    ...sectionTasks.map((task, index) => ({
      type: 'task' as const,
      key: task.id,
      task,
      isFirst: index === 0,
      isLast: index === sectionTasks.length - 1,
    })),
  ]);
}
