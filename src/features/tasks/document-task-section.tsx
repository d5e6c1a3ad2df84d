import { router } from 'expo-router';
import BellPlus from 'lucide-react-native/icons/bell-plus';

import type { Database } from '../../database/database';
import { listDocumentTasks } from '../../database/queries/document-contents';
import { findLiveRecord } from '../../database/queries/records';
import { getTaskItemsById, type TaskListItem } from '../../database/queries/task-lists';
import { findNextReminderTime } from '../../domain/reminder-times';
import { type IsoDate, toZonedTime, type ZonedTime } from '../../domain/time';
import { formatShortDate } from '../../i18n/format-date';
import { IconTile } from '../../ui/icon-tile';
import { ListCard } from '../../ui/layout/card';
import { ListRow } from '../../ui/layout/list-row';
import { Section } from '../../ui/layout/section';
import { useLocale } from '../../ui/locale-scope';
import { assertCanAddTask } from '../../use-cases/plan/plan-limits';
import { useServices } from '../shared/services-context';
import { useAction } from '../shared/use-action';
import { useDatabaseQuery, useNow } from '../shared/use-database-query';
import { TaskRow } from './task-row';

interface DocumentTask {
  item: TaskListItem;
  nextReminderDate: IsoDate | null;
}

/** Returns the tasks of the document with the open ones first. Their rows do not repeat the document's details. */
function listRows(database: Database, documentId: string, now: ZonedTime): DocumentTask[] {
  const isArchived = findLiveRecord(database, 'Document', documentId)?.archivedAt !== null;
  const tasks = listDocumentTasks(database, documentId).sort(
    (left, right) => Number(left.completedAt !== null) - Number(right.completedAt !== null),
  );
  const itemsById = getTaskItemsById(
    database,
    tasks.map(({ id }) => id),
  );
  return tasks.flatMap((task) => {
    const item = itemsById.get(task.id);
    if (!item) return [];
    const reminderTime = isArchived ? null : findNextReminderTime(task, now);
    return {
      item: { ...item, documentTitle: null, personName: null },
      nextReminderDate: reminderTime === null ? null : toZonedTime(reminderTime, now.timeZone).date,
    };
  });
}

export function DocumentTaskSection({ documentId }: { documentId: string }) {
  const services = useServices();
  const locale = useLocale();
  const { t } = locale;
  const today = useNow().date;
  const rows = useDatabaseQuery(['document-tasks', documentId], (database, now) =>
    listRows(database, documentId, now),
  );

  const addTask = useAction(() => {
    assertCanAddTask(services.database, documentId);
    router.navigate({ pathname: '/task/new', params: { documentId } });
  });

  return (
    <Section title={t('common.tabs.tasks')} action={{ label: t('common.actions.add'), onPress: addTask.run }}>
      <ListCard>
        {rows.map(({ item, nextReminderDate }) => (
          <TaskRow
            key={item.id}
            task={item}
            details={
              nextReminderDate === null
                ? undefined
                : t('tasks.row.nextReminder', { date: formatShortDate(nextReminderDate, locale, today) })
            }
          />
        ))}
        {rows.length === 0 && (
          <ListRow
            title={t('tasks.noDocumentTasks.title')}
            subtitle={t('tasks.noDocumentTasks.message')}
            leading={<IconTile icon={BellPlus} tone="accent" />}
            onPress={addTask.run}
          />
        )}
      </ListCard>
    </Section>
  );
}
