import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '../theme/tokens';
import { useBackButton } from '../use-back-button';
import { Portal } from './portal';

interface OverlayProps {
  /** Called for the Android back button and the screen reader's escape gesture. Without it, both do nothing. */
  onClose?: () => void;
  children: ReactNode;
}

/** Covers the whole window while it is mounted and its screen has focus. */
export function Overlay({ onClose, children }: OverlayProps) {
  const isFocused = useIsFocused();
  useEffect(() => Keyboard.dismiss(), []);
  useBackButton(() => onClose?.(), isFocused);
  if (!isFocused) return null;
  return (
    <Portal>
      <Animated.View
        role="dialog"
        aria-modal
        entering={FadeIn.duration(MOTION_DURATION_MS)}
        exiting={FadeOut.duration(MOTION_DURATION_MS)}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </Animated.View>
    </Portal>
  );
}
