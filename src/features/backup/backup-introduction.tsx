import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '../../ui/icon-tile';
import { Text } from '../../ui/text';
import { SPACING, type Tone } from '../../ui/theme/tokens';

const ICON_SIZE = 64;

interface BackupIntroductionProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message: string;
}

export function BackupIntroduction({ icon, tone, title, message }: BackupIntroductionProps) {
  return (
    <View style={styles.introduction}>
      <IconTile icon={icon} tone={tone} size={ICON_SIZE} />
      <Text variant="section" centered style={styles.title}>
        {title}
      </Text>
      <Text variant="label" weight="regular" color="textSecondary" centered>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: SPACING.xs, padding: SPACING.md },
  title: { marginTop: SPACING.sm },
});
