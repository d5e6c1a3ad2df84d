import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { Button } from '../controls/button';
import { Icon } from '../icon';
import { Text } from '../text';
import { RADIUS, SPACING, type Tone, TONES } from '../theme/tokens';
import { useColors } from '../theme/use-colors';

interface BannerProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function Banner({ icon, tone, title, message, action }: BannerProps) {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={foreground} size={22} />
      <View style={styles.content}>
        <Text aria-live="polite" variant="rowTitle" color={tone === 'neutral' ? 'text' : foreground}>
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="label" weight="regular">
            {message}
          </Text>
        )}
        {action && <Button {...action} variant="surface" isCompact style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.card },
  content: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', marginTop: SPACING.sm },
});
