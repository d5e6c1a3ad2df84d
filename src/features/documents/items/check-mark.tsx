import Check from 'lucide-react-native/icons/check';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '../../../ui/icon';
import { RADIUS } from '../../../ui/theme/tokens';
import { useColors } from '../../../ui/theme/use-colors';

const MARK_SIZE = 26;

export function CheckMark({ isChecked, style }: { isChecked: boolean; style?: StyleProp<ViewStyle> }) {
  const colors = useColors();
  const colorStyle = isChecked
    ? { backgroundColor: colors.accent, borderColor: colors.surface }
    : { backgroundColor: colors.surface, borderColor: colors.textSecondary };
  return (
    <View style={[styles.mark, colorStyle, style]}>
      {isChecked && <Icon icon={Check} size={14} color="onAccent" strokeWidth={3.5} />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
});
