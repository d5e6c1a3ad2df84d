import type { LucideIcon } from 'lucide-react-native';
import AlarmClockCheck from 'lucide-react-native/icons/alarm-clock-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Coffee from 'lucide-react-native/icons/coffee';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';

import type { TaskFilter } from '../../domain/task-state';
import { Button } from '../../ui/controls/button';
import { EmptyState, EmptyStateIcon } from '../../ui/feedback/empty-state';
import { useLocale } from '../../ui/locale-scope';
import type { Tone } from '../../ui/theme/tokens';

const APPEARANCES: Record<TaskFilter, { icon: LucideIcon; tone: Tone; hasAddButton: boolean }> = {
  open: { icon: ListChecks, tone: 'accent', hasAddButton: true },
  late: { icon: AlarmClockCheck, tone: 'accent', hasAddButton: false },
  due_soon: { icon: Coffee, tone: 'warning', hasAddButton: false },
  upcoming: { icon: CalendarDays, tone: 'blue', hasAddButton: true },
  undated: { icon: CalendarOff, tone: 'violet', hasAddButton: true },
  completed: { icon: CircleCheck, tone: 'accent', hasAddButton: false },
};

export function EmptyTaskList({ filter, onAdd }: { filter: TaskFilter; onAdd: () => void }) {
  const { t } = useLocale();
  const { icon, tone, hasAddButton } = APPEARANCES[filter];
  return (
    <View style={styles.container}>
      <EmptyState
        illustration={<EmptyStateIcon icon={icon} tone={tone} />}
        title={t('tasks.empty.title')}
        message={t(`tasks.empty.${filter}`)}
      >
        {hasAddButton && (
          <Button
            label={t('tasks.editor.newTitle')}
            icon={Plus}
            variant="secondary"
            isCompact
            onPress={onAdd}
          />
        )}
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: '20%' },
});
