import type { Task } from '../../domain/task';
import { useLocale } from '../../ui/locale-scope';
import { useShowToast } from '../../ui/overlays/toast';
import { completeTask } from '../../use-cases/tasks/complete-task';
import { deleteTask, type TaskDeletion, undoDeletion } from '../../use-cases/tasks/delete-task';
import { reopenTask } from '../../use-cases/tasks/reopen-task';
import { useServices } from '../shared/services-context';
import { useAction } from '../shared/use-action';
import { useAnnounceCompletion } from './use-announce-completion';

type TaskReference = Pick<Task, 'id' | 'completedAt'>;

interface TaskActions {
  /** Completes an open task with undo, or reopens a completed one. */
  toggleTask: (task: TaskReference) => void;
  /** Deletes the task with undo. */
  removeTask: (task: TaskReference) => void;
}

export function useTaskActions(): TaskActions {
  const services = useServices();
  const { t } = useLocale();
  const showToast = useShowToast();
  const announceCompletion = useAnnounceCompletion();

  const toggle = useAction((task: TaskReference) => {
    if (task.completedAt !== null) {
      reopenTask(services, task.id);
      return;
    }
    const completion = completeTask(services, task.id);
    if (completion) announceCompletion(completion);
  });

  const restore = useAction((deletion: TaskDeletion) => undoDeletion(services, deletion));

  const remove = useAction((task: TaskReference) => {
    const deletion = deleteTask(services, task.id);
    if (!deletion) return;
    services.device.playHaptic('impact');
    showToast({
      message: t('tasks.toasts.deleted'),
      action: { label: t('common.actions.undo'), onPress: () => restore.run(deletion) },
    });
  });

  return { toggleTask: toggle.run, removeTask: remove.run };
}
