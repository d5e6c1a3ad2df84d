import { StyleSheet, View } from 'react-native';

import { Text } from '../text';
import { useIsLargeText } from '../theme/font-scale';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../theme/tokens';
import { useColors } from '../theme/use-colors';
import { Touchable } from './touchable';

const TRACK_PADDING = 3;

interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const colors = useColors();
  const isStacked = useIsLargeText() && options.length > 2;
  const selectedStyle = { backgroundColor: colors.surfaceRaised, boxShadow: `0 1px 3px ${colors.shadow}` };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isStacked && styles.stackedTrack, { backgroundColor: colors.surfaceVariant }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isStacked ? styles.stackedSegment : styles.inlineSegment,
              isSelected && selectedStyle,
            ]}
          >
            <Text
              variant="label"
              weight={isSelected ? 'semibold' : 'medium'}
              color={isSelected ? 'text' : 'textSecondary'}
              centered
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    minHeight: MIN_TARGET_SIZE,
    padding: TRACK_PADDING,
    borderRadius: RADIUS.tile,
  },
  stackedTrack: { flexDirection: 'column' },
  inlineSegment: { flex: 1 },
  stackedSegment: { minHeight: MIN_TARGET_SIZE },
  segment: {
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.tile - TRACK_PADDING,
  },
});
