import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';

import { TASK_FILTERS } from '../../domain/task-state';
import { IconButton } from '../../ui/controls/icon-button';
import { LargeHeader } from '../../ui/layout/headers';
import { Screen } from '../../ui/layout/screen';
import { SplitView, useIsSplitLayout } from '../../ui/layout/split-view';
import { useLocale } from '../../ui/locale-scope';
import { useServices } from '../shared/services-context';
import { useTaskEditorPane } from '../task-editor/use-task-editor-pane';
import { TaskList } from './task-list';

export function TaskListScreen() {
  const services = useServices();
  const { t } = useLocale();
  const isSplit = useIsSplitLayout();
  const { pane, selectedTaskId, selectTask } = useTaskEditorPane();
  const params = useLocalSearchParams();
  const filter = TASK_FILTERS.find((candidate) => candidate === params.filter) ?? 'open';

  function openTask(id: string): void {
    if (isSplit) selectTask({ taskId: id, isNew: false });
    else router.navigate({ pathname: '/task/[id]', params: { id } });
  }

  function addTask(): void {
    if (isSplit) selectTask({ taskId: services.generateId(), isNew: true });
    else router.navigate('/task/new');
  }

  const header = (
    <LargeHeader title={t('common.tabs.tasks')}>
      <IconButton icon={Plus} label={t('tasks.add')} variant="primary" onPress={addTask} />
    </LargeHeader>
  );
  const list = (
    <Screen header={header}>
      <TaskList
        key={filter}
        filter={filter}
        selectedTaskId={isSplit ? selectedTaskId : null}
        onSelectFilter={(selectedFilter) => router.setParams({ filter: selectedFilter })}
        onOpen={openTask}
        onAdd={addTask}
      />
    </Screen>
  );
  return <SplitView list={list} detail={pane} />;
}
