import { Image, type ImageContentFit } from 'expo-image';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { StyleSheet, View } from 'react-native';

import type { PageOverview } from '../../../database/queries/document-overview';
import { Icon } from '../../../ui/icon';
import { useLocale } from '../../../ui/locale-scope';
import { Text } from '../../../ui/text';
import { MAX_COMPACT_FONT_SCALE } from '../../../ui/theme/font-scale';
import { MOTION_DURATION_MS, SPACING } from '../../../ui/theme/tokens';
import { useServices } from '../../shared/services-context';
import { useHasImages } from './use-has-images';

/** The phone blurs in pixels of the source, so only a thumbnail becomes unreadable at this radius. */
const BLUR_RADIUS = 24;

interface PagePictureProps {
  page: PageOverview;
  /** `zoomable` keeps the file's full resolution in memory. */
  variant: 'blurred' | 'thumbnail' | 'sharp' | 'zoomable';
  contentFit?: ImageContentFit;
}

/** Fills its parent with the image of `page`, or with a notice while the file is downloading. */
export function PagePicture({ page, variant, contentFit = 'cover' }: PagePictureProps) {
  const { imageStore } = useServices();
  const { t } = useLocale();
  const hasImage = useHasImages([page]);
  if (!hasImage) {
    return (
      <View style={styles.notice}>
        <Icon icon={CloudDownload} size={28} color="textSecondary" />
        <Text variant="caption" color="textSecondary" centered maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {t('document.pages.downloading')}
        </Text>
      </View>
    );
  }
  const usesThumbnail = variant === 'blurred' || variant === 'thumbnail';
  return (
    <Image
      // Without the key, the sharp image would stay on screen until the blurred one has loaded.
      key={variant}
      testID={`page-${variant}`}
      source={
        usesThumbnail ? imageStore.getThumbnailUri(page.fileName) : imageStore.getImageUri(page.fileName)
      }
      blurRadius={variant === 'blurred' ? BLUR_RADIUS : undefined}
      allowDownscaling={variant !== 'zoomable'}
      // A copy in the disk cache would outlive the document.
      cachePolicy="none"
      contentFit={contentFit}
      transition={MOTION_DURATION_MS}
      style={StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({
  notice: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm, padding: SPACING.sm },
});
