import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Icon } from '../icon';
import { Text } from '../text';
import { type ColorName, MIN_TARGET_SIZE, RADIUS, SPACING } from '../theme/tokens';
import { useColors } from '../theme/use-colors';
import { Touchable } from './touchable';

const BUTTON_VARIANTS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'accentTint', foreground: 'accent' },
  neutral: { background: 'surfaceVariant', foreground: 'text' },
  surface: { background: 'surface', foreground: 'text' },
  destructive: { background: 'dangerTint', foreground: 'danger' },
  plain: { background: null, foreground: 'accent' },
} satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof BUTTON_VARIANTS;
  icon?: LucideIcon;
  /** A pill as wide as its label, for headers and banners. */
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isBusy,
  disabled,
  style,
}: ButtonProps) {
  const colors = useColors();
  const { background, foreground } = BUTTON_VARIANTS[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={disabled}
      onPress={() => {
        if (!isBusy) onPress();
      }}
      style={[
        styles.button,
        isCompact && styles.compact,
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[foreground]} />
      ) : (
        icon && <Icon icon={icon} color={foreground} />
      )}
      <Text
        variant={isCompact ? 'label' : 'body'}
        weight="semibold"
        color={foreground}
        centered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  compact: { minHeight: MIN_TARGET_SIZE, borderRadius: RADIUS.pill },
  label: { flexShrink: 1 },
});
