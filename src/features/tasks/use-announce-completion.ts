import { getLocalDueDate } from '../../domain/task-state';
import { formatShortDate } from '../../i18n/format-date';
import { useLocale } from '../../ui/locale-scope';
import { useShowToast } from '../../ui/overlays/toast';
import type { TaskCompletion } from '../../use-cases/tasks/complete-task';
import { undoCompletion } from '../../use-cases/tasks/reopen-task';
import { useServices } from '../shared/services-context';
import { useAction } from '../shared/use-action';

/** Returns a function that confirms a completion with a haptic and an undo toast. */
export function useAnnounceCompletion(): (completion: TaskCompletion) => void {
  const services = useServices();
  const locale = useLocale();
  const { t } = locale;
  const showToast = useShowToast();
  const undo = useAction((completion: TaskCompletion) => undoCompletion(services, completion));

  return (completion) => {
    const now = services.clock.getNow();
    const nextDate = completion.nextOccurrence && getLocalDueDate(completion.nextOccurrence, now.timeZone);
    services.device.playHaptic('success');
    showToast({
      message:
        nextDate === null
          ? t('tasks.toasts.completed')
          : t('tasks.toasts.completedWithNext', { date: formatShortDate(nextDate, locale, now.date) }),
      action: { label: t('common.actions.undo'), onPress: () => undo.run(completion) },
    });
  };
}
