import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../icon';
import { Text } from '../text';
import { SPACING } from '../theme/tokens';

export function FieldError({ message }: { message: string }) {
  return (
    <View style={styles.error}>
      <Icon icon={CircleAlert} size={15} color="danger" />
      <Text role="alert" aria-live="polite" variant="caption" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingTop: SPACING.xs },
  message: { flex: 1 },
});
