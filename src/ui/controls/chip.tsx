import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Icon } from '../icon';
import { Text } from '../text';
import { MIN_TARGET_SIZE, RADIUS, SCREEN_MARGIN, SPACING } from '../theme/tokens';
import { useColors } from '../theme/use-colors';
import { Touchable } from './touchable';

const CHIP_HEIGHT = 36;
const VERTICAL_HIT_SLOP = (MIN_TARGET_SIZE - CHIP_HEIGHT) / 2;

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: LucideIcon;
  style?: StyleProp<ViewStyle>;
}

export function Chip({ label, isSelected, onPress, icon, style }: ChipProps) {
  const colors = useColors();
  const foreground = isSelected ? 'onAccent' : 'text';
  return (
    <Touchable
      aria-selected={isSelected}
      hitSlop={VERTICAL_HIT_SLOP}
      onPress={() => onPress()}
      style={[styles.chip, { backgroundColor: isSelected ? colors.accent : colors.surface }, style]}
    >
      <Text variant="label" color={foreground} centered style={styles.label}>
        {label}
      </Text>
      {icon && <Icon icon={icon} size={16} color={foreground} />}
    </Touchable>
  );
}

/** One line of chips that scrolls from edge to edge. Its parent has the screen margin. */
export function ChipRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: CHIP_HEIGHT,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN },
  rowContent: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingVertical: VERTICAL_HIT_SLOP },
});
