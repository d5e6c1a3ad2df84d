import { isRenewalTask } from '../../domain/task';
import { getLocalDueDate } from '../../domain/task-state';
import { formatShortDate } from '../../i18n/format-date';
import { useLocale } from '../../ui/locale-scope';
import { useShowToast } from '../../ui/overlays/toast';
import type { TaskCompletion } from '../../use-cases/tasks/complete-task';
import { undoCompletion } from '../../use-cases/tasks/reopen-task';
import { useServices } from '../shared/services-context';
import { useAction } from '../shared/use-action';
import { useOfferRenewal } from './renewal-offer';

/** Returns a function that confirms a completion with an undo toast. A renewal first offers to scan the new document. */
export function useAnnounceCompletion(): (completion: TaskCompletion) => void {
  const services = useServices();
  const locale = useLocale();
  const { t } = locale;
  const showToast = useShowToast();
  const offerRenewal = useOfferRenewal();
  const undo = useAction((completion: TaskCompletion) => undoCompletion(services, completion));

  function showUndoToast(completion: TaskCompletion): void {
    const now = services.clock.getNow();
    const nextDate = completion.nextOccurrence && getLocalDueDate(completion.nextOccurrence, now.timeZone);
    showToast({
      message:
        nextDate === null
          ? t('tasks.toasts.completed')
          : t('tasks.toasts.completedWithNext', { date: formatShortDate(nextDate, locale, now.date) }),
      action: { label: t('common.actions.undo'), onPress: () => undo.run(completion) },
    });
  }

  return (completion) => {
    services.device.playHaptic('success');
    if (isRenewalTask(completion.task)) offerRenewal(() => showUndoToast(completion));
    else showUndoToast(completion);
  };
}
