import ListChecks from 'lucide-react-native/icons/list-checks';
import { type ReactNode, useState } from 'react';

import { findLiveRecord } from '../../database/queries/records';
import { EMPTY_TASK } from '../../domain/records';
import { EmptyState, EmptyStateIcon } from '../../ui/feedback/empty-state';
import { Screen } from '../../ui/layout/screen';
import { useLocale } from '../../ui/locale-scope';
import { DiscardSheet } from '../shared/discard-prompt';
import { useDatabaseQuery } from '../shared/use-database-query';
import { TaskForm } from './task-form';

interface TaskSelection {
  taskId: string;
  isNew: boolean;
}

interface TaskEditorPane {
  pane: ReactNode;
  selectedTaskId: string | null;
  /** Asks first when the pane has unsaved edits. */
  selectTask: (selection: TaskSelection | null) => void;
}

/** The Task editor beside the list on a tablet. */
export function useTaskEditorPane(): TaskEditorPane {
  const { t } = useLocale();
  const [selection, setSelection] = useState<TaskSelection | null>(null);
  const [blockedChange, setBlockedChange] = useState<{ selection: TaskSelection | null } | null>(null);
  const [isDirty, setIsDirty] = useState(false);
  const storedTask = useDatabaseQuery(
    ['task', selection?.taskId],
    (database) => selection && findLiveRecord(database, 'Task', selection.taskId),
  );
  const task = selection?.isNew ? { ...EMPTY_TASK, id: selection.taskId } : storedTask;

  function selectTask(nextSelection: TaskSelection | null): void {
    if (nextSelection?.taskId === selection?.taskId) return;
    if (isDirty) setBlockedChange({ selection: nextSelection });
    else setSelection(nextSelection);
  }

  const pane = (
    <>
      {task ? (
        <TaskForm
          key={task.id}
          task={task}
          isNew={selection?.isNew === true}
          onDirtyChange={setIsDirty}
          onCancel={() => selectTask(null)}
          onFinish={() => setSelection(null)}
        />
      ) : (
        <Screen>
          <EmptyState
            illustration={<EmptyStateIcon icon={ListChecks} tone="neutral" />}
            title={t('tasks.noSelection.title')}
            message={t('tasks.noSelection.message')}
          />
        </Screen>
      )}
      {blockedChange && (
        <DiscardSheet
          onConfirm={() => {
            setSelection(blockedChange.selection);
            setBlockedChange(null);
          }}
          onCancel={() => setBlockedChange(null)}
        />
      )}
    </>
  );
  return { pane, selectedTaskId: task?.id ?? null, selectTask };
}
