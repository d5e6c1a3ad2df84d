import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import type { PageOverview } from '../../../database/queries/document-overview';
import { IconButton } from '../../../ui/controls/icon-button';
import { DarkScreen } from '../../../ui/layout/dark-screen';
import { useLocale } from '../../../ui/locale-scope';
import { Overlay } from '../../../ui/overlays/overlay';
import { SPACING } from '../../../ui/theme/tokens';
import { ZoomablePage } from './zoomable-page';

interface PageViewerProps {
  pages: PageOverview[];
  index: number;
  onIndexChange: (index: number) => void;
  onClose: () => void;
}

/** Shows one page over the whole window while its screen has focus. */
export function PageViewer(props: PageViewerProps) {
  return (
    <Overlay onClose={props.onClose}>
      <ViewerScreen {...props} />
    </Overlay>
  );
}

function ViewerScreen({ pages, index, onIndexChange, onClose }: PageViewerProps) {
  const { t, direction } = useLocale();
  const page = pages[index];
  const forwardSwipe = direction === 'ltr' ? 'left' : 'right';

  function turnPage(offset: number): void {
    if (pages[index + offset]) onIndexChange(index + offset);
  }

  const footer = pages.length > 1 && (
    <View style={styles.pager}>
      <IconButton
        icon={ChevronLeft}
        label={t('document.pages.previous')}
        isDirectional
        disabled={index === 0}
        onPress={() => turnPage(-1)}
      />
      <IconButton
        icon={ChevronRight}
        label={t('document.pages.next')}
        isDirectional
        disabled={index === pages.length - 1}
        onPress={() => turnPage(1)}
      />
    </View>
  );
  return (
    <DarkScreen
      title={t('document.pages.position', { number: index + 1, total: pages.length })}
      onClose={onClose}
      footer={footer}
    >
      {page && (
        <ZoomablePage
          key={page.id}
          page={page}
          onSwipe={(swipe) => (swipe === 'down' ? onClose() : turnPage(swipe === forwardSwipe ? 1 : -1))}
        />
      )}
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.xxl },
});
