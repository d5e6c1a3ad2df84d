import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../controls/icon-button';
import { useIsSplitLayout } from '../layout/split-view';
import { useLocale } from '../locale-scope';
import { Text } from '../text';
import { MAX_COMPACT_FONT_SCALE } from '../theme/font-scale';
import { MIN_TARGET_SIZE, MOTION_DURATION_MS, SCREEN_MARGIN, SPACING } from '../theme/tokens';
import { useColors } from '../theme/use-colors';
import { Overlay } from './overlay';

interface SheetProps {
  title: string;
  message?: string;
  /** Called for the close button, the backdrop and the Android back button. Omit it to make the sheet blocking. */
  onClose?: () => void;
  /** True when the content has its own button that calls `onClose`. */
  hidesCloseButton?: boolean;
  children: ReactNode;
}

/** A bottom sheet, centred on a tablet. It is open while it is mounted and its screen has focus. */
export function Sheet(props: SheetProps) {
  return (
    <Overlay onClose={props.onClose}>
      <SheetPanel {...props} />
    </Overlay>
  );
}

function SheetPanel({ title, message, onClose, hidesCloseButton, children }: SheetProps) {
  const colors = useColors();
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  const isCentered = useIsSplitLayout();
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  const panelStyle = {
    backgroundColor: colors.background,
    borderColor: colors.border,
    marginTop: insets.top + SPACING.lg,
    marginBottom: Math.max(insets.bottom, SPACING.sm),
  };
  return (
    <>
      <Pressable
        aria-hidden
        onPress={() => onClose?.()}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      <KeyboardAvoidingView behavior="padding" style={[styles.frame, isCentered && styles.centeredFrame]}>
        <Animated.View
          entering={FadeInDown.duration(MOTION_DURATION_MS)}

          style={[styles.panel, panelStyle]}
        >
          <View style={styles.header}>
            <Text
              role="heading"
              variant="section"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              style={styles.title}
            >
              {title}
            </Text>
            {onClose && !hidesCloseButton && (
              <IconButton icon={X} label={t('common.actions.close')} onPress={onClose} />
            )}
          </View>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {message !== undefined && (
              <Text color="textSecondary" style={styles.message}>
                {message}
              </Text>
            )}
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.sm,
    pointerEvents: 'box-none',
  },
  centeredFrame: { justifyContent: 'center' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 480,
    borderRadius: 28,
    borderWidth: 1,
    overflow: 'hidden',
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TARGET_SIZE,
    margin: SCREEN_MARGIN,
    marginBottom: SPACING.xs,
  },
  title: { flex: 1, paddingHorizontal: SPACING.xs },
  message: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.sm },
  content: { gap: SPACING.sm, padding: SCREEN_MARGIN, paddingTop: SPACING.sm },
});
