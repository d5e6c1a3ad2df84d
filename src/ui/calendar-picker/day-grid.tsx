import { StyleSheet, View } from 'react-native';

import type { Language } from '../../domain/language';
import type { IsoDate } from '../../domain/time';
import { formatDate, formatWeekday } from '../../i18n/format-date';
import { localizeDigits } from '../../i18n/format-number';
import { Touchable } from '../controls/touchable';
import { useLocale } from '../locale-scope';
import { Text } from '../text';
import { MAX_COMPACT_FONT_SCALE } from '../theme/font-scale';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../theme/tokens';
import { useColors } from '../theme/use-colors';
import { type CalendarMonth, listWeeks } from './month-layout';

/** `firstWeekdayIndex` is 0 for Sunday. `initials` start with that weekday. */
const WEEK_LAYOUTS: Record<Language, { firstWeekdayIndex: number; initials: string[] }> = {
  en: { firstWeekdayIndex: 1, initials: ['M', 'T', 'W', 'T', 'F', 'S', 'S'] },
  ar: { firstWeekdayIndex: 0, initials: ['ح', 'ن', 'ث', 'ر', 'خ', 'ج', 'س'] },
  fa: { firstWeekdayIndex: 6, initials: ['ش', 'ی', 'د', 'س', 'چ', 'پ', 'ج'] },
};

const DAY_SIZE = 38;

interface DayGridProps {
  month: CalendarMonth;
  value: IsoDate | null;
  today: IsoDate;
  onSelect: (date: IsoDate) => void;
}

export function DayGrid({ month, value, today, onSelect }: DayGridProps) {
  const { language } = useLocale();
  const { firstWeekdayIndex, initials } = WEEK_LAYOUTS[language];
  const locale = { language, calendar: month.calendar };
  return (
    <View>
      <View aria-hidden style={styles.week}>
        {initials.map((initial, columnIndex) => (
          <Text
            key={columnIndex}
            variant="caption"
            color="textSecondary"
            centered
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.weekday}
          >
            {initial}
          </Text>
        ))}
      </View>
      {listWeeks(month, firstWeekdayIndex).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((cell, columnIndex) =>
            cell ? (
              <DayButton
                key={columnIndex}
                text={localizeDigits(cell.day, language)}
                label={`${formatWeekday(cell.date, language)} ${formatDate(cell.date, locale)}`}
                isSelected={cell.date === value}
                isToday={cell.date === today}
                onPress={() => onSelect(cell.date)}
              />
            ) : (
              <View key={columnIndex} style={styles.cell} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

interface DayButtonProps {
  text: string;
  /** Read by screen readers. */
  label: string;
  isSelected: boolean;
  isToday: boolean;
  onPress: () => void;
}

function DayButton({ text, label, isSelected, isToday, onPress }: DayButtonProps) {
  const colors = useColors();
  const unselectedColor = isToday ? 'accent' : 'text';
  return (
    <Touchable aria-label={label} aria-selected={isSelected} onPress={onPress} style={styles.cell}>
      <View
        style={[
          styles.day,
          isToday && { borderColor: colors.accent },
          isSelected && { backgroundColor: colors.accent },
        ]}
      >
        <Text
          weight={isSelected || isToday ? 'bold' : 'regular'}
          color={isSelected ? 'onAccent' : unselectedColor}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {text}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingVertical: SPACING.xs },
  cell: { flex: 1, height: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
  day: {
    width: DAY_SIZE,
    height: DAY_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
});
