import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { YEAR_RANGES } from '../../domain/calendars';
import type { IsoDate } from '../../domain/time';
import { MONTH_NAMES } from '../../i18n/date-names';
import { localizeDigits } from '../../i18n/format-number';
import { IconButton } from '../controls/icon-button';
import { Touchable } from '../controls/touchable';
import { Icon } from '../icon';
import { useLocale } from '../locale-scope';
import { Text } from '../text';
import { MIN_TARGET_SIZE, SPACING } from '../theme/tokens';
import { DayGrid } from './day-grid';
import { type CalendarMonth, MONTHS_PER_YEAR, shiftMonth } from './month-layout';
import { OptionGrid } from './option-grid';

type Grid = 'days' | 'months' | 'years';

const YEARS_PER_PAGE = 16;
/** Most dates are ahead, so a page of years starts shortly before the visible year. */
const EARLIER_YEAR_COUNT = 2;
const MONTHS_PER_PAGE: Record<Grid, number> = {
  days: 1,
  months: MONTHS_PER_YEAR,
  years: YEARS_PER_PAGE * MONTHS_PER_YEAR,
};
/** The height of five weeks and the weekday row, so that changing the grid does not move the form. */
const MIN_GRID_HEIGHT = 248;

interface MonthPagerProps {
  initialMonth: CalendarMonth;
  value: IsoDate | null;
  today: IsoDate;
  onSelect: (date: IsoDate) => void;
}

function listPageYears({ calendar, year }: CalendarMonth): number[] {
  const { min, max } = YEAR_RANGES[calendar];
  const firstYear = Math.min(Math.max(year - EARLIER_YEAR_COUNT, min), max - YEARS_PER_PAGE + 1);
  return Array.from({ length: YEARS_PER_PAGE }, (_year, index) => firstYear + index);
}

/** One month of days. Its month name and its year each open a grid for a direct jump. */
export function MonthPager({ initialMonth, ...dayGridProps }: MonthPagerProps) {
  const { t, language } = useLocale();
  const [visibleMonth, setVisibleMonth] = useState(initialMonth);
  const [grid, setGrid] = useState<Grid>('days');
  const monthNames = MONTH_NAMES[visibleMonth.calendar][language];
  const turnPage = (pageCount: number) =>
    setVisibleMonth(shiftMonth(visibleMonth, pageCount * MONTHS_PER_PAGE[grid]));
  const toggleGrid = (selectedGrid: Grid) => setGrid(grid === selectedGrid ? 'days' : selectedGrid);

  return (
    <View>
      <View style={styles.header}>
        <View style={styles.titles}>
          <GridToggle
            label={monthNames[visibleMonth.month - 1] ?? ''}
            hint={t('tasks.picker.chooseMonth')}
            isExpanded={grid === 'months'}
            onPress={() => toggleGrid('months')}
          />
          <GridToggle
            label={localizeDigits(visibleMonth.year, language)}
            hint={t('tasks.picker.chooseYear')}
            isExpanded={grid === 'years'}
            onPress={() => toggleGrid('years')}
          />
        </View>
        <IconButton
          icon={ChevronLeft}
          label={t(`tasks.picker.previous.${grid}`)}
          variant="accent"
          isDirectional
          onPress={() => turnPage(-1)}
        />
        <IconButton
          icon={ChevronRight}
          label={t(`tasks.picker.next.${grid}`)}
          variant="accent"
          isDirectional
          onPress={() => turnPage(1)}
        />
      </View>
      <View style={styles.grid}>
        {grid === 'days' && <DayGrid month={visibleMonth} {...dayGridProps} />}
        {grid === 'months' && (
          <OptionGrid
            label={t('tasks.picker.chooseMonth')}
            options={monthNames.map((label, index) => ({ value: index + 1, label }))}
            value={visibleMonth.month}
            columnCount={3}
            onSelect={(month) => {
              setVisibleMonth({ ...visibleMonth, month });
              setGrid('days');
            }}
          />
        )}
        {grid === 'years' && (
          <OptionGrid
            label={t('tasks.picker.chooseYear')}
            options={listPageYears(visibleMonth).map((year) => ({
              value: year,
              label: localizeDigits(year, language),
            }))}
            value={visibleMonth.year}
            columnCount={4}
            onSelect={(year) => {
              setVisibleMonth({ ...visibleMonth, year });
              setGrid('months');
            }}
          />
        )}
      </View>
    </View>
  );
}

interface GridToggleProps {
  label: string;
  hint: string;
  isExpanded: boolean;
  onPress: () => void;
}

function GridToggle({ label, hint, isExpanded, onPress }: GridToggleProps) {
  return (
    <Touchable accessibilityHint={hint} aria-expanded={isExpanded} onPress={onPress} style={styles.toggle}>
      <Text
        variant="value"
        weight="semibold"
        color={isExpanded ? 'accent' : 'text'}
        style={styles.toggleLabel}
      >
        {label}
      </Text>
      <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={14} color="accent" strokeWidth={2.5} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    maxWidth: '100%',
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.xs,
  },
  toggleLabel: { flexShrink: 1 },
  grid: { minHeight: MIN_GRID_HEIGHT },
});
