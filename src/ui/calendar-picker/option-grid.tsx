import { StyleSheet, View } from 'react-native';

import { Touchable } from '../controls/touchable';
import { Text } from '../text';
import { MAX_COMPACT_FONT_SCALE } from '../theme/font-scale';
import { MIN_TARGET_SIZE, RADIUS } from '../theme/tokens';
import { useColors } from '../theme/use-colors';

interface OptionGridProps {
  /** Read by screen readers. */
  label: string;
  options: readonly { value: number; label: string }[];
  value: number;
  columnCount: number;
  onSelect: (value: number) => void;
}

/** A single choice among months, years, hours or minutes. */
export function OptionGrid({ label, options, value, columnCount, onSelect }: OptionGridProps) {
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(option.value)}
            style={[
              styles.option,
              { width: `${Math.floor(100 / columnCount)}%` },
              isSelected && { backgroundColor: colors.accent },
            ]}
          >
            <Text
              variant="label"
              weight={isSelected ? 'bold' : 'medium'}
              color={isSelected ? 'onAccent' : 'text'}
              centered
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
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
  grid: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignContent: 'space-around',
  },
  option: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
  },
});
