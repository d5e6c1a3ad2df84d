import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_COMPACT_FONT_SCALE, MaxFontScaleContext } from '../theme/font-scale';
import { MIN_TARGET_SIZE, SCREEN_MARGIN, SPACING } from '../theme/tokens';

/** The row at the top of a screen. It does not scroll, so its text scales less than body text. */
export function HeaderBar({ children }: { children: ReactNode }) {
  return (
    <MaxFontScaleContext value={MAX_COMPACT_FONT_SCALE}>
      <View style={styles.bar}>{children}</View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TARGET_SIZE + SPACING.md + SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
});
