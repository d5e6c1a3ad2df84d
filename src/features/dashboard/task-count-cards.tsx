import { router } from 'expo-router';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { TaskCounts } from '../../database/queries/task-lists';
import { formatNumber } from '../../i18n/format-number';
import { Touchable } from '../../ui/controls/touchable';
import { IconTile } from '../../ui/icon-tile';
import { Card } from '../../ui/layout/card';
import { useLocale } from '../../ui/locale-scope';
import { Text } from '../../ui/text';
import { MAX_COMPACT_FONT_SCALE, useFontScale } from '../../ui/theme/font-scale';
import { SPACING } from '../../ui/theme/tokens';

const COUNT_CARDS = [
  { filter: 'open', icon: CircleDashed, tone: 'blue' },
  { filter: 'due_soon', icon: AlarmClock, tone: 'warning' },
  { filter: 'completed', icon: Check, tone: 'accent' },
] as const;

const ICON_SIZE = 30;
/** The window width that three cards side by side need at the default text size. */
const MIN_COLUMNS_WIDTH = 320;

export function TaskCountCards({ counts }: { counts: TaskCounts }) {
  const { t, language } = useLocale();
  const fontScale = useFontScale();
  const isStacked = useWindowDimensions().width < MIN_COLUMNS_WIDTH * fontScale;
  return (
    <View style={[styles.cards, !isStacked && styles.columns]}>
      {COUNT_CARDS.map(({ filter, icon, tone }) => (
        <Card key={filter} style={!isStacked && styles.column}>
          <Touchable
            onPress={() => router.navigate({ pathname: '/tasks', params: { filter } })}
            style={[styles.content, isStacked && styles.stackedContent]}
          >
            <IconTile icon={icon} tone={tone} size={ICON_SIZE} isRound />
            <Text
              variant="count"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              numberOfLines={1}
              adjustsFontSizeToFit
              style={!isStacked && styles.count}
            >
              {formatNumber(counts[filter], language)}
            </Text>
            <Text variant="caption" weight="medium" color="textSecondary" style={styles.label}>
              {t(`dashboard.counts.${filter}`)}
            </Text>
          </Touchable>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.sm },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
  content: { flexGrow: 1, padding: SPACING.md, paddingEnd: SPACING.xs },
  stackedContent: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  count: { marginTop: SPACING.xs },
  label: { flexShrink: 1 },
});
