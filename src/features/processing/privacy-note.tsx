import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme/tokens';

export function PrivacyNote({ children }: { children: string }) {
  return (
    <View style={styles.note}>
      <Icon icon={Lock} size={14} color="textSecondary" />
      <Text variant="label" weight="regular" color="textSecondary" style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  text: { flexShrink: 1 },
});
