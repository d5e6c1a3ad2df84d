import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { localizeDigits } from '../../../i18n/format-number';
import { Touchable } from '../../../ui/controls/touchable';
import { useLocale } from '../../../ui/locale-scope';
import { Text } from '../../../ui/text';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../../ui/theme/tokens';
import { useColors } from '../../../ui/theme/use-colors';
import type { CapturedPage } from '../../../use-cases/capture/captured-page';

/** As many as fit a screen 320 points wide. */
const VISIBLE_PAGE_COUNT = 5;

/** The latest pages with their numbers, as one button. */
export function PageStrip({ pages, onPress }: { pages: readonly CapturedPage[]; onPress: () => void }) {
  const colors = useColors();
  const { t, language } = useLocale();
  const firstIndex = Math.max(0, pages.length - VISIBLE_PAGE_COUNT);
  return (
    <Touchable aria-label={t('capture.camera.reviewPages')} onPress={() => onPress()} style={styles.strip}>
      {pages.slice(firstIndex).map(({ id, image }, index) => (
        <View key={id}>
          <Image source={image.uri} cachePolicy="none" enforceEarlyResizing style={styles.thumbnail} />
          <View style={[styles.number, { backgroundColor: colors.accent }]}>
            <Text variant="badge" color="onAccent" centered allowFontScaling={false}>
              {localizeDigits(firstIndex + index + 1, language)}
            </Text>
          </View>
        </View>
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.md, paddingVertical: SPACING.xs },
  thumbnail: { width: MIN_TARGET_SIZE, height: 56, borderRadius: SPACING.sm },
  number: {
    position: 'absolute',
    bottom: -SPACING.xs,
    end: -SPACING.xs,
    width: 22,
    height: 22,
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
