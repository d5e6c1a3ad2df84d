import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';

import { COLORS, SPACING } from '../../../ui/theme/tokens';
import { GuideFrame } from '../camera/guide-frame';

/** Paper is light in both themes. */
const PAPER_COLORS = COLORS.light;
const TEXT_LINE_WIDTHS = [72, 58, 66, 48, 70, 54, 62];
const MIN_HEIGHT = 56;
const MAX_HEIGHT = 240;
/** What the three choices need to be visible without scrolling. */
const RESERVED_HEIGHT = 500;

/** A page inside the viewfinder's guide frame. */
export function ScanIllustration() {
  const height = clamp((useWindowDimensions().height - RESERVED_HEIGHT) / 2, MIN_HEIGHT, MAX_HEIGHT);
  return (
    <View aria-hidden>
      <Svg width={(height * 100) / 130} height={height} viewBox="0 0 100 130" style={styles.page}>
        <Rect width={100} height={130} rx={7} fill={PAPER_COLORS.surface} />
        <Rect x={12} y={13} width={34} height={8} rx={3} fill={PAPER_COLORS.accent} />
        {TEXT_LINE_WIDTHS.map((width, index) => (
          <Rect
            key={index}
            x={12}
            y={33 + index * 13}
            width={width}
            height={4}
            rx={2}
            fill={PAPER_COLORS.border}
          />
        ))}
        <Rect y={54} width={100} height={26} fill={PAPER_COLORS.accent} opacity={0.06} />
        <Rect y={80} width={100} height={2} fill={PAPER_COLORS.accent} />
      </Svg>
      <GuideFrame color="accent" bracketSize={24} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { margin: SPACING.lg },
});
