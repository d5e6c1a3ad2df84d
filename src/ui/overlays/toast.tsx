import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Touchable } from '../controls/touchable';
import { Text } from '../text';
import { MIN_TARGET_SIZE, MOTION_DURATION_MS, RADIUS, SCREEN_MARGIN, SPACING } from '../theme/tokens';
import { useColors } from '../theme/use-colors';

const TOAST_DURATION_MS = 6000;
/** Clears the tab bar, or a screen's footer button. */
const BOTTOM_OFFSET = 80;

interface ToastContent {
  message: string;
  action?: { label: string; onPress: () => void };
}

const ToastContext = createContext<((toast: ToastContent) => void) | null>(null);

/** Returns a function that shows a toast, replacing the current one. */
export function useShowToast(): (toast: ToastContent) => void {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useShowToast must be called inside a ToastHost');
  return showToast;
}

export function ToastHost({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<ToastContent | null>(null);
  const bottom = useSafeAreaInsets().bottom + BOTTOM_OFFSET;

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      <KeyboardStickyView offset={{ opened: bottom - SPACING.md }} style={[styles.frame, { bottom }]}>
        {toast && <Toast {...toast} onDismiss={() => setToast(null)} />}
      </KeyboardStickyView>
    </ToastContext>
  );
}

function Toast({ message, action, onDismiss }: ToastContent & { onDismiss: () => void }) {
  const colors = useColors();
  return (
    <Animated.View
      entering={FadeInDown.duration(MOTION_DURATION_MS)}
      exiting={FadeOut.duration(MOTION_DURATION_MS)}
      style={[styles.toast, { backgroundColor: colors.text }]}
    >
      <Text variant="label" color="background" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
        >
          <Text variant="label" weight="bold" color="accentTint">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    start: SCREEN_MARGIN,
    end: SCREEN_MARGIN,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    width: '100%',
    maxWidth: 480,
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.button,
  },
  message: { flex: 1, paddingVertical: SPACING.md },
  action: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
