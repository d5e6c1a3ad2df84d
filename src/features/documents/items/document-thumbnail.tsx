import { Image } from 'expo-image';
import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';

import type { DocumentListItem } from '../../../database/queries/document-list-items';
import { Icon } from '../../../ui/icon';
import { COLORS, SPACING, TONES } from '../../../ui/theme/tokens';
import { useColors } from '../../../ui/theme/use-colors';
import { getDocumentAppearance } from '../../shared/document-appearance';
import { useServices } from '../../shared/services-context';
import { useDatabaseQuery } from '../../shared/use-database-query';

const THUMBNAIL_HEIGHT = 108;
const PAPER_RADIUS = 8;
/** ISO/IEC 7810 ID-1. */
const CARD_ASPECT_RATIO = 1.586;
/** Paper and cards keep their colours in the dark theme. */
const PAPER_COLORS = COLORS.light;
const PAPER_SHADOW = `0 4px 12px ${COLORS.dark.shadow}`;

/** Returns null while the image has not been downloaded. */
function useThumbnailUri(fileName: string | null): string | null {
  const { imageStore } = useServices();
  return useDatabaseQuery(['thumbnail-uri', fileName], () =>
    fileName !== null && imageStore.hasImage(fileName) ? imageStore.getThumbnailUri(fileName) : null,
  );
}

/** The top of the first page, a coloured card for a sensitive document, or the icon of one without an image. */
export function DocumentThumbnail({ item }: { item: DocumentListItem }) {
  const colors = useColors();
  const uri = useThumbnailUri(item.thumbnailFileName);
  const { icon: KindIcon, tone } = getDocumentAppearance(item);
  const { foreground, background } = TONES[tone];

  if (item.sensitive) {
    return (
      <View aria-hidden style={[styles.frame, { backgroundColor: colors.surfaceVariant }]}>
        <View style={[styles.card, { backgroundColor: PAPER_COLORS[foreground] }]}>
          <KindIcon size={24} color={PAPER_COLORS.onAccent} />
          <View style={styles.lock}>
            <Lock size={14} color={PAPER_COLORS.onAccent} />
          </View>
        </View>
      </View>
    );
  }
  if (uri === null) {
    return (
      <View style={[styles.frame, { backgroundColor: colors[background] }]}>
        <Icon icon={KindIcon} size={40} color={foreground} strokeWidth={1.5} />
      </View>
    );
  }
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.surfaceVariant }]}>
      <View style={styles.page}>
        <Image
          source={uri}
          recyclingKey={uri}
          cachePolicy="memory"
          contentFit="cover"
          contentPosition="top"
          style={styles.image}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: THUMBNAIL_HEIGHT, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  card: {
    width: '72%',
    maxWidth: 128,
    aspectRatio: CARD_ASPECT_RATIO,
    justifyContent: 'space-between',
    alignItems: 'flex-start',
    padding: 10,
    borderRadius: PAPER_RADIUS,
    boxShadow: PAPER_SHADOW,
  },
  lock: { alignSelf: 'flex-end', opacity: 0.8 },
  page: {
    top: SPACING.lg,
    width: '72%',
    height: THUMBNAIL_HEIGHT,
    borderRadius: PAPER_RADIUS,
    backgroundColor: PAPER_COLORS.surface,
    boxShadow: PAPER_SHADOW,
  },
  image: { flex: 1, borderRadius: PAPER_RADIUS },
});
