import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { clamp } from 'react-native-reanimated';

import type { PageOverview } from '../../../database/queries/document-overview';
import { Touchable } from '../../../ui/controls/touchable';
import { useLocale } from '../../../ui/locale-scope';
import { COLORS, RADIUS, SCREEN_MARGIN, SPACING } from '../../../ui/theme/tokens';
import { useColors } from '../../../ui/theme/use-colors';
import type { Reveal } from '../use-reveal';
import { PagePicture } from './page-picture';
import { PageViewer } from './page-viewer';
import { RevealHint } from './reveal-hint';
import { useHasImages } from './use-has-images';

const PAGE_HEIGHT = 188;
/** A long receipt is cropped to this width rather than shown as a strip. */
const MIN_PAGE_WIDTH = 144;

interface PageTileProps {
  page: PageOverview;
  label: string;
  reveal: Reveal;
  onOpen: () => void;
}

/** The pages in a row that scrolls from edge to edge. A tap reveals hidden pages, and opens a visible one. */
export function PageCarousel({ pages, reveal }: { pages: PageOverview[]; reveal: Reveal }) {
  const { t } = useLocale();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  if (reveal.isHidden && openIndex !== null) setOpenIndex(null);

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.carousel}
        contentContainerStyle={styles.content}
      >
        {pages.map((page, index) => (
          <PageTile
            key={page.id}
            page={page}
            label={t('document.pages.position', { number: index + 1, total: pages.length })}
            reveal={reveal}
            onOpen={() => setOpenIndex(index)}
          />
        ))}
      </ScrollView>
      {openIndex !== null && (
        <PageViewer
          pages={pages}
          index={openIndex}
          onIndexChange={setOpenIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </>
  );
}

function PageTile({ page, label, reveal, onOpen }: PageTileProps) {
  const colors = useColors();
  const hasImage = useHasImages([page]);
  const maxWidth = useWindowDimensions().width - 2 * SCREEN_MARGIN;
  const width = clamp((PAGE_HEIGHT * page.width) / page.height, MIN_PAGE_WIDTH, maxWidth);
  const height = Math.min(PAGE_HEIGHT, (width * page.height) / page.width);
  const visibleVariant = width > height ? 'sharp' : 'thumbnail';
  const style = [
    styles.page,
    {
      width,
      height,
      backgroundColor: hasImage ? COLORS.light.surface : colors.surfaceVariant,
      borderColor: colors.border,
      boxShadow: `0 2px 8px ${colors.shadow}`,
    },
  ];
  const picture = <PagePicture page={page} variant={reveal.isHidden ? 'blurred' : visibleVariant} />;

  if (!hasImage) return <View style={style}>{picture}</View>;
  return (
    <Touchable
      aria-label={reveal.isHidden ? undefined : label}
      onPress={reveal.isHidden ? reveal.show : onOpen}
      style={style}
    >
      {picture}
      {reveal.isHidden && <RevealHint />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  carousel: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN, marginVertical: -SPACING.xs },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.sm,
  },
  page: { borderRadius: RADIUS.tile, borderWidth: 1, overflow: 'hidden' },
});
