import { router } from 'expo-router';
import CheckCheck from 'lucide-react-native/icons/check-check';

import type { Dashboard } from '../../database/queries/dashboard';
import { IconTile } from '../../ui/icon-tile';
import { Card, ListCard } from '../../ui/layout/card';
import { ListRow } from '../../ui/layout/list-row';
import { Section } from '../../ui/layout/section';
import { useLocale } from '../../ui/locale-scope';
import { TaskRow } from '../tasks/task-row';

/** The late tasks and the next task. */
export function TaskSections({ dashboard: { taskCounts, lateTasks, nextTask } }: { dashboard: Dashboard }) {
  const { t } = useLocale();
  const seeAllLateAction = {
    label: t('dashboard.seeAllLate', { total: taskCounts.late }),
    onPress: () => router.navigate({ pathname: '/tasks', params: { filter: 'late' } }),
  };
  return (
    <>
      {lateTasks.length > 0 && (
        <Section
          title={t('dashboard.late')}
          action={taskCounts.late > lateTasks.length ? seeAllLateAction : undefined}
        >
          <ListCard>
            {lateTasks.map((task) => (
              <TaskRow key={task.id} task={task} />
            ))}
          </ListCard>
        </Section>
      )}
      {nextTask && (
        <Section title={t('dashboard.nextUp')}>
          <Card>
            <TaskRow key={nextTask.id} task={nextTask} />
          </Card>
        </Section>
      )}
      {taskCounts.open === 0 && (
        <Card>
          <ListRow
            title={t('dashboard.noOpenTasks.title')}
            subtitle={t('dashboard.noOpenTasks.message')}
            leading={<IconTile icon={CheckCheck} tone="accent" isRound />}
          />
        </Card>
      )}
    </>
  );
}
