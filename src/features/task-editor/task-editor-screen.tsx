import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { findLiveRecord } from '../../database/queries/records';
import { EMPTY_TASK } from '../../domain/records';
import type { Task } from '../../domain/task';
import { NotFoundScreen } from '../navigation/not-found-screen';
import { useDiscardPrompt } from '../shared/discard-prompt';
import { goBack } from '../shared/go-back';
import { useServices } from '../shared/services-context';
import { useDatabaseQuery } from '../shared/use-database-query';
import { TaskForm } from './task-form';

export function NewTaskScreen() {
  const services = useServices();
  const { documentId } = useLocalSearchParams();
  const [id] = useState(() => services.generateId());
  const task = { ...EMPTY_TASK, id, documentId: typeof documentId === 'string' ? documentId : null };
  return <TaskEditor task={task} isNew />;
}

export function TaskEditorScreen() {
  const taskId = String(useLocalSearchParams().id);
  return <StoredTaskEditor key={taskId} taskId={taskId} />;
}

function StoredTaskEditor({ taskId }: { taskId: string }) {
  const storedTask = useDatabaseQuery(['task', taskId], (database) =>
    findLiveRecord(database, 'Task', taskId),
  );
  // A task that is deleted while its editor is open stays on screen, with whatever was typed.
  const [initialTask] = useState(storedTask);
  const task = storedTask ?? initialTask;
  return task ? <TaskEditor task={task} isNew={false} /> : <NotFoundScreen subject="task" />;
}

function TaskEditor({ task, isNew }: { task: Task; isNew: boolean }) {
  const [isDirty, setIsDirty] = useState(false);
  const { prompt, leaveWithoutPrompt } = useDiscardPrompt(isDirty);
  return (
    <>
      <TaskForm
        task={task}
        isNew={isNew}
        onDirtyChange={setIsDirty}
        onCancel={goBack}
        onFinish={() => leaveWithoutPrompt(goBack)}
      />
      {prompt}
    </>
  );
}
