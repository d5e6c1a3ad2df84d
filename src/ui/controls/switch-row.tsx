import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ListRow, type ListRowProps } from '../layout/list-row';
import { useLocale } from '../locale-scope';
import { MOTION_DURATION_MS, RADIUS } from '../theme/tokens';
import { useColors } from '../theme/use-colors';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading' | 'disabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A switch whose touch target is the whole row. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={value}
      trailing={<SwitchTrack isOn={value} />}
      onPress={() => onChange(!value)}
    />
  );
}

function SwitchTrack({ isOn }: { isOn: boolean }) {
  const colors = useColors();
  const { direction } = useLocale();
  const onOffset = direction === 'rtl' ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? onOffset : 0, { duration: MOTION_DURATION_MS }) }],
  }));
  const trackStyle = isOn
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { backgroundColor: colors.surfaceVariant, borderColor: colors.border };
  return (
    <View style={[styles.track, trackStyle]}>
      <Animated.View
        style={[styles.thumb, { backgroundColor: isOn ? colors.onAccent : colors.textSecondary }, thumbStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL,
    boxSizing: 'content-box',
    padding: 3,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADIUS.pill },
});
