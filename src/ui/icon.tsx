import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { useLocale } from './locale-scope';
import type { ColorName } from './theme/tokens';
import { useColors } from './theme/use-colors';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
  /** Flips the icon in a right-to-left layout. For chevrons and arrows only. */
  isDirectional?: boolean;
}

export function Icon({ icon: Glyph, size = 20, color = 'text', strokeWidth = 2, isDirectional }: IconProps) {
  const colors = useColors();
  const { direction } = useLocale();
  return (
    <View aria-hidden style={isDirectional && direction === 'rtl' && styles.mirrored}>
      <Glyph size={size} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
