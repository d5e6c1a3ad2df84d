import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '../icon-tile';
import { Text } from '../text';
import { SPACING, type Tone } from '../theme/tokens';

const ICON_SIZE = 88;

interface EmptyStateProps {
  /** A drawing, or an EmptyStateIcon. */
  illustration: ReactNode;
  title: string;
  message: string;
  /** What to do next. */
  children?: ReactNode;
}

/** The centred content of an empty, failed or not-found screen. */
export function EmptyState({ illustration, title, message, children }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      {illustration}
      <View style={styles.text}>
        <Text role="heading" variant="title" centered>
          {title}
        </Text>
        <Text color="textSecondary" centered>
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

export function EmptyStateIcon({ icon, tone }: { icon: LucideIcon; tone: Tone }) {
  return <IconTile icon={icon} tone={tone} size={ICON_SIZE} isRound />;
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    padding: SPACING.lg,
  },
  text: { gap: SPACING.sm, width: '100%', maxWidth: 340 },
});
