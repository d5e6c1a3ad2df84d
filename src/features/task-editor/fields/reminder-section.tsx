import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { findNextReminderTime } from '../../../domain/reminder-times';
import type { Task } from '../../../domain/task';
import { normalizeOffsets, type TaskInput } from '../../../domain/task-input';
import { countDaysBetween, MINUTES_PER_DAY, toZonedTime } from '../../../domain/time';
import { formatShortDate, formatTime, formatWeekday } from '../../../i18n/format-date';
import { Chip } from '../../../ui/controls/chip';
import { Note } from '../../../ui/feedback/note';
import { Section } from '../../../ui/layout/section';
import { useLocale } from '../../../ui/locale-scope';
import { useIsLargeText } from '../../../ui/theme/font-scale';
import { SPACING } from '../../../ui/theme/tokens';
import { DeliveryWarning } from '../../reminders/delivery-warning';
import { useNow } from '../../shared/use-database-query';
import { formatOffset } from './format-offset';

const TIMED_OFFSETS_MIN = [0, 60, MINUTES_PER_DAY, 7 * MINUTES_PER_DAY];
const ALL_DAY_OFFSETS_MIN = [0, MINUTES_PER_DAY, 3 * MINUTES_PER_DAY, 7 * MINUTES_PER_DAY];

interface ReminderSectionProps {
  control: Control<TaskInput>;
  /** The task as it would be saved now. */
  editedTask: Task;
  isArchived: boolean;
}

/** The reminder offset, and when the next reminder fires or why none will. */
export function ReminderSection({ control, editedTask, isArchived }: ReminderSectionProps) {
  const locale = useLocale();
  const { t, language } = locale;
  const now = useNow();
  const isLargeText = useIsLargeText();
  const { value: selectedOffsetMin, onChange: setOffsetMin } = useController({
    control,
    name: 'remindOffsetMin',
  }).field;
  const isTimed = editedTask.dueAt !== null;
  const offsetsMin = normalizeOffsets([
    ...(isTimed ? TIMED_OFFSETS_MIN : ALL_DAY_OFFSETS_MIN),
    selectedOffsetMin,
  ]).reverse();
  const zeroOffsetLabel = isTimed ? t('tasks.offsets.atDueTime') : t('tasks.offsets.onTheDay');

  const reminderTimestamp = isArchived ? null : findNextReminderTime(editedTask, now);
  const reminderTime = reminderTimestamp === null ? null : toZonedTime(reminderTimestamp, now.timeZone);

  function formatStatus(): string {
    if (editedTask.completedAt !== null) return t('tasks.editor.noReminder.completed');
    if (isArchived) return t('tasks.editor.noReminder.archived');
    if (!reminderTime) return t('tasks.editor.noReminder.passed');
    return t('tasks.editor.nextReminder', {
      date: `${formatWeekday(reminderTime.date, language)} ${formatShortDate(reminderTime.date, locale, now.date)}`,
      time: formatTime(reminderTime, language),
    });
  }

  return (
    <>
      <Section title={t('tasks.editor.reminder')}>
        <View style={styles.chips}>
          {offsetsMin.map((offsetMin) => (
            <Chip
              key={offsetMin}
              label={offsetMin === 0 ? zeroOffsetLabel : formatOffset(offsetMin, t)}
              isSelected={offsetMin === selectedOffsetMin}
              onPress={() => setOffsetMin(offsetMin)}
              style={[styles.chip, { flexBasis: isLargeText ? '100%' : '40%' }]}
            />
          ))}
        </View>
        <Note
          icon={reminderTime ? Bell : BellOff}
          color={reminderTime ? 'textSecondary' : 'warning'}
          message={formatStatus()}
          style={styles.status}
        />
      </Section>
      {reminderTime && (
        <DeliveryWarning
          isTimed={isTimed}
          daysUntilReminder={countDaysBetween(now.date, reminderTime.date)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chip: { flexGrow: 1, justifyContent: 'center' },
  status: { padding: SPACING.xs, paddingTop: SPACING.md },
});
