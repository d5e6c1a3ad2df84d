import { Image } from 'expo-image';
import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { fitSize } from '../../domain/capture/fit-size';
import type { ImageFile } from '../../services/image-store';
import type { Size } from '../../services/recognition/gray-image';
import { COLORS, RADIUS } from '../../ui/theme/tokens';
import { useColors } from '../../ui/theme/use-colors';

const MAX_WIDTH = 272;
const MAX_HEIGHT = 260;
const MIN_HEIGHT = 120;
/** What the rest of the screen needs to be visible without scrolling. */
const RESERVED_HEIGHT = 520;
const BEAM_HEIGHT = 64;
const SWEEP_DURATION_MS = 1800;
const BLUR_RADIUS = 30;
/** The beam lies on paper, which is light in both themes. */
const BEAM_COLOR = COLORS.light.accent;

/** With Reduce Motion, Reanimated skips the sweep and the beam rests outside the page. */
function ScanBeam({ width, height }: Size) {
  const position = useSharedValue(0);
  useEffect(() => {
    position.set(withRepeat(withTiming(1, { duration: SWEEP_DURATION_MS }), -1));
    return () => cancelAnimation(position);
  }, [position]);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: position.get() * (height + BEAM_HEIGHT) - BEAM_HEIGHT }],
  }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, positionStyle]}>
      <Svg width={width} height={BEAM_HEIGHT}>
        <Defs>
          <LinearGradient id="beam" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={BEAM_COLOR} stopOpacity={0} />
            <Stop offset="1" stopColor={BEAM_COLOR} stopOpacity={0.28} />
          </LinearGradient>
        </Defs>
        <Rect width={width} height={BEAM_HEIGHT} fill="url(#beam)" />
        <Rect y={BEAM_HEIGHT - 2} width={width} height={2} fill={BEAM_COLOR} />
      </Svg>
    </Animated.View>
  );
}

interface ScanningPreviewProps {
  image: ImageFile;
  isBlurred: boolean;
  isScanning: boolean;
}

export function ScanningPreview({ image, isBlurred, isScanning }: ScanningPreviewProps) {
  const colors = useColors();
  const height = Math.max(MIN_HEIGHT, Math.min(MAX_HEIGHT, useWindowDimensions().height - RESERVED_HEIGHT));
  const size = fitSize(image, { width: MAX_WIDTH, height });
  return (
    <View aria-hidden style={[styles.frame, { height }]}>
      <View
        style={[
          styles.page,
          size,
          { backgroundColor: colors.surface, boxShadow: `0 6px 24px ${colors.shadow}` },
        ]}
      >
        <Image source={image.uri} cachePolicy="none" blurRadius={isBlurred ? BLUR_RADIUS : 0} style={size} />
        {isScanning && <ScanBeam {...size} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  page: { borderRadius: RADIUS.tile, overflow: 'hidden' },
});
