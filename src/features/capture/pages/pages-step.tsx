import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { Button } from '../../../ui/controls/button';
import { NavigationHeader } from '../../../ui/layout/headers';
import { ScrollScreen } from '../../../ui/layout/screen';
import { useIsSplitLayout } from '../../../ui/layout/split-view';
import { useLocale } from '../../../ui/locale-scope';
import { ActionSheet } from '../../../ui/overlays/action-sheet';
import { ConfirmationSheet } from '../../../ui/overlays/confirmation-sheet';
import { Text } from '../../../ui/text';
import { MOTION_DURATION_MS, SPACING } from '../../../ui/theme/tokens';
import { goBack } from '../../shared/go-back';
import type { CaptureFlow } from '../use-capture-flow';
import { PageTile } from './page-tile';
import { PageToolbar } from './page-toolbar';

/** The captured pages in a grid, with tools for the selected one. */
export function PagesStep({ flow, isAddingPages }: { flow: CaptureFlow; isAddingPages: boolean }) {
  const { t } = useLocale();
  const { pages } = flow;
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [openSheet, setOpenSheet] = useState<'add' | 'remove' | null>(null);
  const selectedIndex = Math.max(
    0,
    pages.findIndex((page) => page.id === selectedId),
  );
  const selectedPage = pages[selectedIndex];
  const columnCount = useIsSplitLayout() ? 3 : Math.min(pages.length, 2);
  if (!selectedPage) return null;

  const header = (
    <NavigationHeader title={t('common.pageCount', { count: pages.length })} onBack={goBack}>
      <Button
        label={t('capture.pages.add')}
        icon={Plus}
        variant="secondary"
        isCompact
        onPress={() => setOpenSheet('add')}
      />
    </NavigationHeader>
  );
  const footer = (
    <>
      <PageToolbar flow={flow} page={selectedPage} onRemove={() => setOpenSheet('remove')} />
      <Button
        label={t(isAddingPages ? 'capture.pages.addToDocument' : 'capture.pages.read')}
        isBusy={flow.isBusy}
        onPress={flow.finish}
      />
    </>
  );

  return (
    <ScrollScreen header={header} footer={footer}>
      <View style={styles.grid}>
        {pages.map((page, index) => (
          <Animated.View
            key={page.id}
            layout={LinearTransition.duration(MOTION_DURATION_MS)}
            style={[styles.cell, { width: `${Math.floor(100 / columnCount)}%` }]}
          >
            <PageTile
              imageUri={page.image.uri}
              index={index}
              pageCount={pages.length}
              isSelected={page === selectedPage}
              onSelect={() => setSelectedId(page.id)}
              onMove={(targetIndex) => {
                setSelectedId(page.id);
                flow.movePage(page, targetIndex);
              }}
            />
          </Animated.View>
        ))}
      </View>
      {pages.length > 1 && (
        <Text variant="caption" color="textSecondary" centered>
          {t('capture.pages.hint')}
        </Text>
      )}
      {openSheet === 'add' && (
        <ActionSheet
          title={t('capture.pages.add')}
          actions={[
            { label: t('capture.choices.scan'), icon: ScanLine, onPress: flow.openCamera },
            { label: t('capture.choices.photos'), icon: Images, tone: 'blue', onPress: flow.importPhotos },
            { label: t('capture.choices.pdf'), icon: FileText, tone: 'violet', onPress: flow.importPdf },
          ]}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'remove' && (
        <ConfirmationSheet
          title={t('capture.pages.removal.title', { number: selectedIndex + 1 })}
          message={t('capture.pages.removal.message')}
          confirmLabel={t('capture.pages.removal.confirm')}
          isDestructive
          onConfirm={() => {
            setOpenSheet(null);
            flow.removePage(selectedPage);
          }}
          onCancel={() => setOpenSheet(null)}
        />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.md / 2, rowGap: SPACING.xs },
  cell: { paddingHorizontal: SPACING.md / 2 },
});
