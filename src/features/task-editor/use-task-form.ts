import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import { findLiveRecord } from '../../database/queries/records';
import { getTaskItemsById } from '../../database/queries/task-lists';
import type { Task } from '../../domain/task';
import { applyTaskInput, type TaskInput, taskInputSchema, toTaskInput } from '../../domain/task-input';
import { useLocale } from '../../ui/locale-scope';
import { useServices } from '../shared/services-context';
import { useDatabaseQuery, useNow } from '../shared/use-database-query';

/** Returns the form state of `task` and what derives from its current values. */
export function useTaskForm(task: Task) {
  const { device } = useServices();
  const locale = useLocale();
  const now = useNow();
  const { control, formState, handleSubmit } = useForm<TaskInput>({
    resolver: zodResolver(taskInputSchema),
    // A field that the user has not changed follows the stored task, as when its date is corrected on the document.
    values: toTaskInput(task, locale, now.timeZone),
    resetOptions: { keepDirtyValues: true },
  });
  const input = useWatch({ control, compute: (values: TaskInput) => values });
  const editedTask = applyTaskInput(task, input, locale.language, now);

  const document = useDatabaseQuery(['task-document', input.documentId], (database) =>
    input.documentId === null ? null : findLiveRecord(database, 'Document', input.documentId),
  );
  const storedItem = useDatabaseQuery(['task-item', task.id], (database) =>
    getTaskItemsById(database, [task.id]).get(task.id),
  );

  return {
    control,
    isDirty: formState.isDirty,
    editedTask,
    document,
    isDateUnconfirmed: storedItem?.isDateUnconfirmed === true && !editedTask.deadlineEdited,
    /** Calls `onValid`, or shows each error at its field. */
    submitForm: (onValid: (validInput: TaskInput) => void) =>
      void handleSubmit(
        (validInput) => onValid(validInput),
        () => device.playHaptic('error'),
      )(),
  };
}
