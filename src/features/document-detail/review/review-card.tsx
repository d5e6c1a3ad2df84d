import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Icon } from '../../../ui/icon';
import { Text } from '../../../ui/text';
import { MOTION_DURATION_MS, RADIUS, SPACING } from '../../../ui/theme/tokens';
import { useColors } from '../../../ui/theme/use-colors';

/** Buttons that do not fit side by side at this width go one above the other. */
const MIN_BUTTON_WIDTH = 140;

interface ReviewCardProps {
  title: string;
  reasons: string[];
  trailing?: ReactNode;
  children?: ReactNode;
}

export function ReviewCard({ title, reasons, trailing, children }: ReviewCardProps) {
  const colors = useColors();
  return (
    <Animated.View
      entering={FadeIn.duration(MOTION_DURATION_MS)}
      style={[styles.card, { backgroundColor: colors.warningTint }]}
    >
      <View style={styles.explanation}>
        <View style={styles.header}>
          <Icon icon={TriangleAlert} color="warning" />
          <Text
            role="heading"
            aria-live="polite"
            variant="value"
            weight="semibold"
            color="warning"
            style={styles.title}
          >
            {title}
          </Text>
          {trailing}
        </View>
        <Text variant="label" weight="regular">
          {reasons.join(' ')}
        </Text>
      </View>
      {children}
    </Animated.View>
  );
}

export function ReviewButtons({ children }: { children: ReactNode }) {
  return (
    <View style={styles.buttons}>
      {Children.map(children, (button) => (
        <View style={styles.button}>{button}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.card },
  explanation: { gap: SPACING.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: MIN_BUTTON_WIDTH, maxWidth: '100%', gap: SPACING.xs },
});
