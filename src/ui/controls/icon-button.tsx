import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { Icon } from '../icon';
import { type ColorName, MIN_TARGET_SIZE, RADIUS } from '../theme/tokens';
import { useColors } from '../theme/use-colors';
import { Touchable } from './touchable';

const ICON_BUTTON_VARIANTS = {
  primary: { background: 'accent', foreground: 'onAccent', iconSize: 24 },
  surface: { background: 'surface', foreground: 'text', iconSize: 20 },
  plain: { background: null, foreground: 'textSecondary', iconSize: 20 },
  accent: { background: null, foreground: 'accent', iconSize: 22 },
} satisfies Record<string, { background: ColorName | null; foreground: ColorName; iconSize: number }>;

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_BUTTON_VARIANTS;
  isDirectional?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  isDirectional,
  disabled,
}: IconButtonProps) {
  const colors = useColors();
  const { background, foreground, iconSize } = ICON_BUTTON_VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, background && { backgroundColor: colors[background] }]}
    >
      <Icon icon={icon} size={iconSize} color={foreground} isDirectional={isDirectional} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
