import type { LucideIcon } from 'lucide-react-native';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '../icon';
import { Text } from '../text';
import { useFontScale } from '../theme/font-scale';
import { getFontStyle } from '../theme/get-font-style';
import { type ColorName, SPACING } from '../theme/tokens';

export interface NoteProps {
  icon: LucideIcon;
  message: string;
  color?: ColorName;
  centered?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A hint, status or footnote. The icon is level with the first line of `message`. */
export function Note({ icon, message, color = 'textSecondary', centered, style }: NoteProps) {
  const lineHeight = getFontStyle(message, 'caption').lineHeight * useFontScale();
  return (
    <View style={[styles.note, centered && styles.centered, style]}>
      <View style={[styles.centered, { height: lineHeight }]}>
        <Icon icon={icon} size={15} color={color} />
      </View>
      <Text aria-live="polite" variant="caption" color={color} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: SPACING.sm },
  centered: { justifyContent: 'center' },
  message: { flexShrink: 1 },
});
