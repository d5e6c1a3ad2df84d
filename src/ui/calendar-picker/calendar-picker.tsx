import { StyleSheet, View } from 'react-native';

import { type Calendar, CALENDARS, type IsoDate } from '../../domain/time';
import { SegmentedControl } from '../controls/segmented-control';
import { useLocale } from '../locale-scope';
import { SPACING } from '../theme/tokens';
import { getInitialMonth } from './month-layout';
import { MonthPager } from './month-pager';

interface CalendarPickerProps {
  value: IsoDate | null;
  today: IsoDate;
  calendar: Calendar;
  onChange: (date: IsoDate) => void;
  onCalendarChange: (calendar: Calendar) => void;
}

/** Picks a date in any of the three calendars. It has its own padding and belongs in a Card. */
export function CalendarPicker({ value, today, calendar, onChange, onCalendarChange }: CalendarPickerProps) {
  const { t, calendar: appCalendar } = useLocale();
  const calendars = [appCalendar, ...CALENDARS.filter((option) => option !== appCalendar)];
  const initialMonth = getInitialMonth(value, today, calendar);
  return (
    <View style={styles.picker}>
      <SegmentedControl
        label={t('tasks.picker.calendar')}
        options={calendars.map((option) => ({ value: option, label: t(`common.calendars.${option}`) }))}
        value={calendar}
        onChange={onCalendarChange}
      />
      {/* The key returns the pager to the selected month when the calendar or that month changes. */}
      <MonthPager
        key={`${calendar}-${initialMonth.year}-${initialMonth.month}`}
        initialMonth={initialMonth}
        value={value}
        today={today}
        onSelect={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.xs, padding: SPACING.md },
});
