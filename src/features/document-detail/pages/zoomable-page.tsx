import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { PageOverview } from '../../../database/queries/document-overview';
import { MOTION_DURATION_MS } from '../../../ui/theme/tokens';
import { PagePicture } from './page-picture';
import {
  detectSwipe,
  FITTED_ZOOM,
  limitOffset,
  scaleAround,
  type Size,
  type Swipe,
  type Zoom,
} from './zoom-geometry';

const DOUBLE_TAP_SCALE = 2.5;

/** A page that fills its parent, with pinch and double-tap zoom. */
export function ZoomablePage({ page, onSwipe }: { page: PageOverview; onSwipe: (swipe: Swipe) => void }) {
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  const zoom = useSharedValue({ ...FITTED_ZOOM });
  const hasPinched = useSharedValue(false);

  const settleAt = (target: Zoom) => {
    'worklet';
    zoom.set(withTiming({ ...limitOffset(target, page, viewport) }, { duration: MOTION_DURATION_MS }));
  };

  const pinch = Gesture.Pinch()
    .onStart(() => hasPinched.set(true))
    .onChange(({ scaleChange, focalX, focalY }) =>
      zoom.set(scaleAround(zoom.get(), scaleChange, { x: focalX, y: focalY }, viewport)),
    )
    .onEnd(() => settleAt(zoom.get()));

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onBegin(() => hasPinched.set(false))
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set({ scale, x: x + changeX, y: y + changeY });
    })
    .onEnd(() => {
      const swipe = hasPinched.get() ? null : detectSwipe(zoom.get());
      if (swipe) scheduleOnRN(onSwipe, swipe);
      settleAt(zoom.get());
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd((point) =>
      settleAt(
        zoom.get().scale > 1 ? FITTED_ZOOM : scaleAround(FITTED_ZOOM, DOUBLE_TAP_SCALE, point, viewport),
      ),
    );

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan))}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
        style={styles.viewport}
      >
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <PagePicture page={page} variant="zoomable" contentFit="contain" />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
});
