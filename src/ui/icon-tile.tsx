import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { type Tone, TONES } from './theme/tokens';
import { useColors } from './theme/use-colors';

interface IconTileProps {
  icon: LucideIcon;
  tone: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({ icon, tone, size = 40, isRound }: IconTileProps) {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  const borderRadius = size * (isRound ? 0.5 : 0.3);
  return (
    <View
      style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor: colors[background] }]}
    >
      <Icon icon={icon} size={Math.round(size * 0.5)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
