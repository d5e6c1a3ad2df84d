import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '../../ui/icon';
import { useLocale } from '../../ui/locale-scope';
import { Text } from '../../ui/text';
import { type ColorName, MOTION_DURATION_MS, SPACING } from '../../ui/theme/tokens';
import { useColors } from '../../ui/theme/use-colors';

const ACTION_WIDTH = 88;
const ACTIVATION_DISTANCE = 12;

export interface SwipeAction {
  label: string;
  icon: LucideIcon;
  color: ColorName;
  onSwipe: () => void;
}

interface SwipeRowProps {
  /** Revealed at the start edge, by a swipe in the reading direction. */
  startAction: SwipeAction;
  endAction: SwipeAction;
  testID: string;
  /** Receives true from the start of a swipe until the row is back at rest. */
  children: (isSwiping: boolean) => ReactNode;
}

/**
 * Runs an action when the row is released with that action fully revealed. ReanimatedSwipeable is not used because
 * it takes its direction from the system at import, while the app's direction changes without a restart.
 */
export function SwipeRow({ startAction, endAction, testID, children }: SwipeRowProps) {
  const colors = useColors();
  const directionSign = useLocale().direction === 'rtl' ? -1 : 1;
  /** Positive in the reading direction. */
  const offset = useSharedValue(0);
  const [isSwiping, setIsSwiping] = useState(false);
  const runStartAction = startAction.onSwipe;
  const runEndAction = endAction.onSwipe;

  const pan = Gesture.Pan()
    .withTestId(testID)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(setIsSwiping, true))
    .onUpdate(({ translationX }) => offset.set(translationX * directionSign))
    .onEnd(({ translationX }, isReleased) => {
      if (!isReleased || Math.abs(translationX) < ACTION_WIDTH) return;
      scheduleOnRN(translationX * directionSign > 0 ? runStartAction : runEndAction);
    })
    .onFinalize(() =>
      offset.set(withTiming(0, { duration: MOTION_DURATION_MS }, () => scheduleOnRN(setIsSwiping, false))),
    );

  const startStyle = useAnimatedStyle(() => ({ width: Math.max(offset.get(), 0) }));
  const endStyle = useAnimatedStyle(() => ({ width: Math.max(-offset.get(), 0) }));
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() * directionSign }],
  }));

  return (
    <View>
      <Animated.View
        aria-hidden
        style={[styles.layer, { start: 0, backgroundColor: colors[startAction.color] }, startStyle]}
      >
        <ActionLabel {...startAction} />
      </Animated.View>
      <Animated.View
        aria-hidden
        style={[styles.layer, { end: 0, backgroundColor: colors[endAction.color] }, endStyle]}
      >
        <ActionLabel {...endAction} />
      </Animated.View>
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={[{ backgroundColor: colors.surface }, contentStyle]}>
          {children(isSwiping)}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

function ActionLabel({ label, icon }: SwipeAction) {
  return (
    <View style={styles.action}>
      <Icon icon={icon} color="onAccent" size={22} />
      <Text variant="caption" weight="semibold" color="onAccent" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  action: { width: ACTION_WIDTH, alignItems: 'center', paddingHorizontal: SPACING.xs },
});
