import { StyleSheet, View } from 'react-native';

import { DirectionView } from '../../../ui/layout/direction-view';
import { type ColorName, RADIUS } from '../../../ui/theme/tokens';
import { useColors } from '../../../ui/theme/use-colors';

const STROKE_WIDTH = 3;
const MIRROR_FACTORS = [1, -1];

/** Four corner brackets that fill their parent. */
export function GuideFrame({ color, bracketSize }: { color: ColorName; bracketSize: number }) {
  const colors = useColors();
  const bracketStyle = { width: bracketSize, height: bracketSize, borderColor: colors[color] };
  return (
    <DirectionView direction="ltr" aria-hidden style={[StyleSheet.absoluteFill, styles.frame]}>
      {MIRROR_FACTORS.map((scaleY) => (
        <View key={scaleY} style={styles.row}>
          {MIRROR_FACTORS.map((scaleX) => (
            <View
              key={scaleX}
              style={[styles.bracket, bracketStyle, { transform: [{ scaleX }, { scaleY }] }]}
            />
          ))}
        </View>
      ))}
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'space-between' },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  bracket: {
    borderTopWidth: STROKE_WIDTH,
    borderStartWidth: STROKE_WIDTH,
    borderTopStartRadius: RADIUS.tile,
  },
});
