import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Touchable } from '../../../ui/controls/touchable';
import { useLocale } from '../../../ui/locale-scope';
import { RADIUS, SPACING } from '../../../ui/theme/tokens';
import { useColors } from '../../../ui/theme/use-colors';

const SHUTTER_SIZE = 76;

interface ShutterButtonProps {
  isBusy: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function ShutterButton({ isBusy, disabled, onPress }: ShutterButtonProps) {
  const colors = useColors();
  const { t } = useLocale();
  return (
    <Touchable
      aria-label={t('capture.camera.shutter')}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.ring, { borderColor: colors.text }]}
    >
      <View style={[styles.disc, { backgroundColor: colors.text }]}>
        {isBusy && <ActivityIndicator color={colors.background} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: SPACING.xs,
    borderWidth: 3,
    borderRadius: RADIUS.pill,
  },
  disc: { flex: 1, justifyContent: 'center', borderRadius: RADIUS.pill },
});
