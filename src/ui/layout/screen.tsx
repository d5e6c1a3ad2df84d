import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_COMPACT_FONT_SCALE, MaxFontScaleContext } from '../theme/font-scale';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN, SPACING } from '../theme/tokens';
import { useColors } from '../theme/use-colors';

/** The space kept between the focused input and the keyboard, enough for the input's error. */
const KEYBOARD_OFFSET = 56;

interface ScreenProps {
  /** Fixed above the content. */
  header?: ReactNode;
  /** Fixed below the content, for the screen's main buttons. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A full-width screen inside the safe area, for content that scrolls itself. The content has no margin. */
export function Screen({ header, footer, children }: ScreenProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
    paddingHorizontal: Math.max(insets.left, insets.right),
  };
  return (
    <View style={[styles.fill, safeAreaStyle, { backgroundColor: colors.background }]}>
      {header}
      <View style={styles.fill}>{children}</View>
      {footer ? (
        <MaxFontScaleContext value={MAX_COMPACT_FONT_SCALE}>
          <View style={[styles.column, styles.footer]}>{footer}</View>
        </MaxFontScaleContext>
      ) : null}
    </View>
  );
}

/** A screen with one scrolling column of readable width, which keeps the focused input above the keyboard. */
export function ScrollScreen({ header, footer, children }: ScreenProps) {
  return (
    <Screen header={<View style={styles.column}>{header}</View>} footer={footer}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.column, styles.content]}
      >
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xxl,
  },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.lg,
  },
});
