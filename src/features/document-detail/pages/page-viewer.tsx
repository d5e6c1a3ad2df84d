import { useIsFocused } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import type { PageOverview } from '../../../database/queries/document-overview';
import { IconButton } from '../../../ui/controls/icon-button';
import { NavigationHeader } from '../../../ui/layout/headers';
import { Screen } from '../../../ui/layout/screen';
import { useLocale } from '../../../ui/locale-scope';
import { Portal } from '../../../ui/overlays/portal';
import { MOTION_DURATION_MS, SPACING } from '../../../ui/theme/tokens';
import { ZoomablePage } from './zoomable-page';

interface PageViewerProps {
  pages: PageOverview[];
  index: number;
  onIndexChange: (index: number) => void;
  onClose: () => void;
}

/** Shows one page over the whole window while its screen has focus. */
export function PageViewer(props: PageViewerProps) {
  const isFocused = useIsFocused();
  useEffect(() => Keyboard.dismiss(), []);
  if (!isFocused) return null;
  return (
    <Portal>
      <ViewerOverlay {...props} />
    </Portal>
  );
}

function ViewerOverlay({ pages, index, onIndexChange, onClose }: PageViewerProps) {
  const { t, direction } = useLocale();
  const page = pages[index];
  const forwardSwipe = direction === 'ltr' ? 'left' : 'right';

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  function turnPage(offset: number): void {
    if (pages[index + offset]) onIndexChange(index + offset);
  }

  const header = (
    <NavigationHeader title={t('document.pages.position', { number: index + 1, total: pages.length })}>
      <IconButton icon={X} label={t('common.actions.close')} onPress={onClose} />
    </NavigationHeader>
  );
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
    <Animated.View
      role="dialog"
      aria-modal
      entering={FadeIn.duration(MOTION_DURATION_MS)}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <Screen header={header} footer={footer}>
        {page && (
          <ZoomablePage
            key={page.id}
            page={page}
            onSwipe={(swipe) => (swipe === 'down' ? onClose() : turnPage(swipe === forwardSwipe ? 1 : -1))}
          />
        )}
      </Screen>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.xxl },
});
