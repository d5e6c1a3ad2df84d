import { Image } from 'expo-image';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { StyleSheet, View } from 'react-native';

import { localizeDigits } from '../../../i18n/format-number';
import { IconButton } from '../../../ui/controls/icon-button';
import { Touchable } from '../../../ui/controls/touchable';
import { useLocale } from '../../../ui/locale-scope';
import { Text } from '../../../ui/text';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../../ui/theme/tokens';
import { useColors } from '../../../ui/theme/use-colors';

interface PageTileProps {
  imageUri: string;
  index: number;
  pageCount: number;
  isSelected: boolean;
  onSelect: () => void;
  onMove: (targetIndex: number) => void;
}

/** A page above its number. The selected page has buttons that change its position. */
export function PageTile({ imageUri, index, pageCount, isSelected, onSelect, onMove }: PageTileProps) {
  const colors = useColors();
  const { t, language } = useLocale();
  const isMovable = isSelected && pageCount > 1;
  const colorStyle = isMovable
    ? { backgroundColor: colors.accentTint, borderColor: colors.accent }
    : { backgroundColor: colors.surfaceVariant, borderColor: colors.surfaceVariant };

  return (
    <>
      <Touchable
        aria-label={t('capture.pageNumber', { number: index + 1 })}
        aria-selected={isSelected}
        onPress={() => onSelect()}
        style={[styles.frame, colorStyle]}
      >
        <Image
          source={imageUri}
          cachePolicy="none"
          enforceEarlyResizing
          contentFit="contain"
          style={styles.image}
        />
      </Touchable>
      <View style={styles.caption}>
        {isMovable && (
          <IconButton
            icon={ArrowLeft}
            label={t('capture.pages.moveEarlier')}
            variant="accent"
            isDirectional
            disabled={index === 0}
            onPress={() => onMove(index - 1)}
          />
        )}
        <Text variant="rowTitle" color={isMovable ? 'accent' : 'textSecondary'}>
          {localizeDigits(index + 1, language)}
        </Text>
        {isMovable && (
          <IconButton
            icon={ArrowRight}
            label={t('capture.pages.moveLater')}
            variant="accent"
            isDirectional
            disabled={index === pageCount - 1}
            onPress={() => onMove(index + 1)}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 0.8, padding: SPACING.md, borderWidth: 2, borderRadius: RADIUS.card },
  image: { flex: 1 },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    minHeight: MIN_TARGET_SIZE,
  },
});
