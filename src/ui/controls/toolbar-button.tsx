import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { Icon } from '../icon';
import { Text } from '../text';
import { MAX_COMPACT_FONT_SCALE } from '../theme/font-scale';
import { type ColorName, SPACING } from '../theme/tokens';
import { Touchable } from './touchable';

interface ToolbarButtonProps {
  icon: LucideIcon;
  label: string;
  color?: ColorName;
  disabled?: boolean;
  onPress: () => void;
}

/** An icon above its label. The buttons of a row share its width. */
export function ToolbarButton({ icon, label, color, disabled, onPress }: ToolbarButtonProps) {
  return (
    <Touchable disabled={disabled} onPress={() => onPress()} style={styles.button}>
      <Icon icon={icon} size={22} color={color} />
      <Text variant="badge" color={color} centered maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.md },
});
