import X from 'lucide-react-native/icons/x';
import { type Control, useController } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { TaskInput } from '../../../domain/task-input';
import type { Calendar, IsoDate } from '../../../domain/time';
import { formatDate, formatWeekday } from '../../../i18n/format-date';
import { joinDetails } from '../../../i18n/join-details';
import { CalendarPicker } from '../../../ui/calendar-picker/calendar-picker';
import { IconButton } from '../../../ui/controls/icon-button';
import { ListCard } from '../../../ui/layout/card';
import { ListRow } from '../../../ui/layout/list-row';
import { useLocale } from '../../../ui/locale-scope';
import { SPACING } from '../../../ui/theme/tokens';
import { useNow } from '../../shared/use-database-query';
import { TimeField } from './time-field';

interface DeadlineCardProps {
  control: Control<TaskInput>;
  calendar: Calendar;
  onCalendarChange: (calendar: Calendar) => void;
}

export function DeadlineCard({ control, calendar, onCalendarChange }: DeadlineCardProps) {
  const { t, language } = useLocale();
  const today = useNow().date;
  const { value: date, onChange: setDate } = useController({ control, name: 'date' }).field;
  const { onChange: setRepeatCalendar } = useController({ control, name: 'repeatCalendar' }).field;

  function selectDate(selectedDate: IsoDate): void {
    Keyboard.dismiss();
    setDate(selectedDate);
    setRepeatCalendar(calendar);
  }

  function formatSubtitle(selectedDate: IsoDate): string {
    const gregorianDate =
      calendar === 'gregorian' ? null : formatDate(selectedDate, { language, calendar: 'gregorian' });
    return joinDetails([formatWeekday(selectedDate, language), gregorianDate], language);
  }

  return (
    <ListCard>
      <CalendarPicker
        value={date}
        today={today}
        calendar={calendar}
        onChange={selectDate}
        onCalendarChange={onCalendarChange}
      />
      {date === null ? (
        <ListRow title={t('tasks.editor.noDate')} subtitle={t('tasks.editor.noDateHint')} />
      ) : (
        <ListRow
          title={formatDate(date, { language, calendar })}
          subtitle={formatSubtitle(date)}
          trailing={
            <View style={styles.controls}>
              <TimeField control={control} />
              <IconButton
                icon={X}
                label={t('tasks.editor.removeDate')}
                variant="plain"
                onPress={() => setDate(null)}
              />
            </View>
          }
        />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', marginEnd: -SPACING.md },
});
