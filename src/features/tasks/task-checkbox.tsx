import Check from 'lucide-react-native/icons/check';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/icon';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../ui/theme/tokens';
import { useColors } from '../../ui/theme/use-colors';

const CIRCLE_SIZE = 24;

interface TaskCheckboxProps {
  /** Read by screen readers. */
  label: string;
  isChecked: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** While pressed, it shows the state that releasing it sets. */
export function TaskCheckbox({ label, isChecked, disabled, onPress }: TaskCheckboxProps) {
  const colors = useColors();
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      {({ pressed }) =>
        isChecked === pressed ? (
          <View style={[styles.circle, styles.unchecked, { borderColor: colors.textSecondary }]} />
        ) : (
          <View style={[styles.circle, { borderColor: colors.accent, backgroundColor: colors.accent }]}>
            <Icon icon={Check} size={15} color="onAccent" strokeWidth={3} />
          </View>
        )
      }
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.md,
  },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
  },
  unchecked: { opacity: 0.75 },
});
