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
import { SPACING } from '../../ui/theme/tokens';

const COUNT_CARDS = [
  { filter: 'open', icon: CircleDashed, tone: 'blue' },
  { filter: 'due_soon', icon: AlarmClock, tone: 'warning' },
  { filter: 'completed', icon: Check, tone: 'accent' },
] as const;

const ICON_SIZE = 30;
/** At the default text size. With larger text the cards wrap. */
const MIN_CARD_WIDTH = 88;

export function TaskCountCards({ counts }: { counts: TaskCounts }) {
  const { t, language } = useLocale();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.cards}>
      {COUNT_CARDS.map(({ filter, icon, tone }) => (
        <Card key={filter} style={[styles.card, { flexBasis: MIN_CARD_WIDTH * fontScale }]}>
          <Touchable
            onPress={() => router.navigate({ pathname: '/tasks', params: { filter } })}
            style={styles.content}
          >
            <IconTile icon={icon} tone={tone} size={ICON_SIZE} isRound />
            <Text variant="count" numberOfLines={1} adjustsFontSizeToFit style={styles.count}>
              {formatNumber(counts[filter], language)}
            </Text>
            <Text variant="caption" weight="medium" color="textSecondary">
              {t(`dashboard.counts.${filter}`)}
            </Text>
          </Touchable>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  card: { flexGrow: 1 },
  content: { flexGrow: 1, padding: SPACING.md, paddingEnd: SPACING.xs },
  count: { marginTop: SPACING.xs },
});
