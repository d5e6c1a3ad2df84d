import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { PageOverview } from '../../../database/queries/document-overview';
import type { ExtractedField } from '../../../domain/extracted-field';
import type { BoundingBox } from '../../../domain/recognized-line';
import { isolateText } from '../../../i18n/bidi';
import { Touchable } from '../../../ui/controls/touchable';
import { DirectionView } from '../../../ui/layout/direction-view';
import { useLocale } from '../../../ui/locale-scope';
import { Text } from '../../../ui/text';
import { COLORS, RADIUS, SPACING } from '../../../ui/theme/tokens';
import { useColors } from '../../../ui/theme/use-colors';
import type { Reveal } from '../use-reveal';
import { CROP_ASPECT_RATIO, getCropRegion, getOutlineBox, WHOLE_PAGE } from './crop-geometry';
import { PagePicture } from './page-picture';
import { RevealHint } from './reveal-hint';
import { useHasImages } from './use-has-images';

interface PageCropProps {
  field: ExtractedField;
  pages: PageOverview[];
  reveal: Reveal;
}

/** Positions `box` inside a view that shows `region`. Both are in fractions of the page. */
function getBoxStyle(box: BoundingBox, region: BoundingBox): ViewStyle {
  return {
    position: 'absolute',
    start: `${(100 * (box.x - region.x)) / region.width}%`,
    top: `${(100 * (box.y - region.y)) / region.height}%`,
    width: `${(100 * box.width) / region.width}%`,
    height: `${(100 * box.height) / region.height}%`,
  };
}

/** The part of the page that `field` was read from, with the value outlined. Without an image, the recognized text. */
export function PageCrop({ field, pages, reveal }: PageCropProps) {
  const colors = useColors();
  const { t } = useLocale();
  const page = pages.find(({ id }) => id === field.sourcePageId);
  const hasImage = useHasImages(page ? [page] : []);
  const { boundingBox, printedText } = field;

  if (!page || !hasImage || !boundingBox?.height) {
    return (
      printedText !== null && (
        <View style={[styles.quote, { borderColor: colors.warning }]}>
          <Text centered>{isolateText(printedText)}</Text>
        </View>
      )
    );
  }
  if (reveal.isHidden) {
    return (
      <Touchable onPress={reveal.show} style={styles.crop}>
        <PagePicture page={page} variant="blurred" />
        <RevealHint />
      </Touchable>
    );
  }
  const region = getCropRegion(boundingBox, page);
  return (
    <DirectionView
      direction="ltr"
      accessible
      role="img"
      aria-label={`${t('document.review.crop')}: ${printedText ?? ''}`}
      style={styles.crop}
    >
      <View style={getBoxStyle(WHOLE_PAGE, region)}>
        <PagePicture page={page} variant="sharp" contentFit="fill" />
      </View>
      <View style={[getBoxStyle(getOutlineBox(boundingBox, page), region), styles.outline]} />
    </DirectionView>
  );
}

// The crop shows paper, so its colours are the same in both themes.
const styles = StyleSheet.create({
  crop: {
    width: '100%',
    aspectRatio: CROP_ASPECT_RATIO,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: COLORS.light.border,
    overflow: 'hidden',
    backgroundColor: COLORS.light.surface,
  },
  outline: { borderWidth: 2, borderRadius: SPACING.sm, borderColor: COLORS.light.warning },
  quote: { padding: SPACING.md, borderWidth: 1, borderStyle: 'dashed', borderRadius: RADIUS.tile },
});
