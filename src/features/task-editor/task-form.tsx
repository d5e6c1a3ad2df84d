import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useEffect, useState } from 'react';

import type { Task } from '../../domain/task';
import type { TaskInput } from '../../domain/task-input';
import { Button } from '../../ui/controls/button';
import { Banner } from '../../ui/feedback/banner';
import { IconTile } from '../../ui/icon-tile';
import { ListCard } from '../../ui/layout/card';
import { FormHeader } from '../../ui/layout/headers';
import { ListRow } from '../../ui/layout/list-row';
import { ScrollScreen } from '../../ui/layout/screen';
import { useLocale } from '../../ui/locale-scope';
import { addTaskToCalendar } from '../../use-cases/tasks/add-task-to-calendar';
import { saveTask } from '../../use-cases/tasks/save-task';
import { openDocument } from '../documents/open-document';
import { useServices } from '../shared/services-context';
import { useAction } from '../shared/use-action';
import { useTaskActions } from '../tasks/use-task-actions';
import { DeadlineCard } from './fields/deadline-card';
import { DocumentField } from './fields/document-field';
import { EarlyRemindersRow } from './fields/early-reminders-row';
import { ReminderSection } from './fields/reminder-section';
import { RepeatRow } from './fields/repeat-row';
import { TaskTextField } from './fields/task-text-field';
import { useTaskForm } from './use-task-form';

interface TaskFormProps {
  task: Task;
  /** True when `task` is not stored yet. */
  isNew: boolean;
  onDirtyChange: (isDirty: boolean) => void;
  onCancel: () => void;
  /** Called after the task is saved, completed or deleted. */
  onFinish: () => void;
}

export function TaskForm({ task, isNew, onDirtyChange, onCancel, onFinish }: TaskFormProps) {
  const services = useServices();
  const { t, calendar: appCalendar } = useLocale();
  const { control, isDirty, editedTask, document, isDateUnconfirmed, submitForm } = useTaskForm(task);
  const { toggleTask, removeTask } = useTaskActions();
  const [calendar, setCalendar] = useState(task.repeatRule?.calendar ?? appCalendar);
  const hasDeadline = editedTask.dueDate !== null || editedTask.dueAt !== null;
  const isCompleted = task.completedAt !== null;

  useEffect(() => {
    onDirtyChange(isDirty);
    return () => onDirtyChange(false);
  }, [isDirty, onDirtyChange]);

  const save = useAction((input: TaskInput, onSaved?: (savedTask: Task) => void) => {
    const savedTask = isDirty ? saveTask(services, task.id, input) : task;
    onSaved?.(savedTask);
    onFinish();
  });
  const addToCalendar = useAction((input: TaskInput) => addTaskToCalendar(services, input));

  const title = isNew ? t('tasks.editor.newTitle') : t('tasks.editor.editTitle');
  return (
    <ScrollScreen
      header={<FormHeader title={title} onCancel={onCancel} onSave={() => submitForm(save.run)} />}
    >
      <ListCard>
        <TaskTextField control={control} name="title" autoFocus={isNew} wrapsText />
        <TaskTextField control={control} name="note" multiline />
        <DocumentField control={control} document={document} onOpenDocument={openDocument} />
      </ListCard>
      {isDateUnconfirmed && document && (
        <Banner
          icon={TriangleAlert}
          tone="warning"
          title={t('tasks.editor.unconfirmedTitle')}
          message={t('tasks.editor.unconfirmedMessage')}
          action={{ label: t('tasks.editor.unconfirmedAction'), onPress: () => openDocument(document.id) }}
        />
      )}
      <DeadlineCard control={control} calendar={calendar} onCalendarChange={setCalendar} />
      {hasDeadline && (
        <>
          <ReminderSection
            control={control}
            editedTask={editedTask}
            isArchived={document !== null && document.archivedAt !== null}
          />
          <ListCard>
            <EarlyRemindersRow control={control} />
            <RepeatRow control={control} calendar={calendar} />
            {!isDateUnconfirmed && (
              <ListRow
                title={t('tasks.editor.addToCalendar')}
                leading={<IconTile icon={CalendarPlus} tone="violet" />}
                onPress={() => submitForm(addToCalendar.run)}
              />
            )}
          </ListCard>
        </>
      )}
      {!isNew && (
        <>
          <Button
            label={isCompleted ? t('tasks.row.reopen') : t('tasks.editor.complete')}
            icon={isCompleted ? Undo2 : Check}
            variant="secondary"
            onPress={() => submitForm((input) => save.run(input, toggleTask))}
          />
          <Button
            label={t('tasks.editor.delete')}
            icon={Trash}
            variant="destructive"
            onPress={() => {
              removeTask(task);
              onFinish();
            }}
          />
        </>
      )}
    </ScrollScreen>
  );
}
