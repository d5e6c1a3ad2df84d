import Eye from 'lucide-react-native/icons/eye';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../ui/icon';
import { useLocale } from '../../../ui/locale-scope';
import { Text } from '../../../ui/text';
import { MAX_COMPACT_FONT_SCALE } from '../../../ui/theme/font-scale';
import { COLORS, RADIUS, SPACING } from '../../../ui/theme/tokens';
import { useColors } from '../../../ui/theme/use-colors';

/** The "Tap to show" label, centred over a blurred image. It is dark in both themes, because paper is light. */
export function RevealHint() {
  const { t } = useLocale();
  const foreground = useColors() === COLORS.dark ? 'text' : 'surface';
  return (
    <View style={[StyleSheet.absoluteFill, styles.frame]}>
      <View style={styles.pill}>
        <Icon icon={Eye} size={18} color={foreground} />
        <Text
          variant="label"
          weight="semibold"
          color={foreground}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.label}
        >
          {t('document.pages.reveal')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: COLORS.dark.surfaceVariant,
  },
  label: { flexShrink: 1 },
});
