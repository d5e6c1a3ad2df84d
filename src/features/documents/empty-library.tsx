import ImageIcon from 'lucide-react-native/icons/image';
import Keyboard from 'lucide-react-native/icons/keyboard';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '../../ui/controls/button';
import { EmptyState } from '../../ui/feedback/empty-state';
import { useLocale } from '../../ui/locale-scope';
import { SPACING } from '../../ui/theme/tokens';
import { useCapture } from '../capture/use-capture';
import { SyncNotice } from '../sync/sync-notice';
import { PapersIllustration } from './papers-illustration';

const ILLUSTRATION_HEIGHTS = { regular: 210, compact: 104 };
/** In a shorter window the regular illustration would push the buttons out of view. */
const MIN_REGULAR_WINDOW_HEIGHT = 830;
const MAX_BUTTON_WIDTH = 400;

/** The invitation to add the first document. `isCompact` is for a screen that has other content too. */
export function EmptyLibrary({ isCompact = false }: { isCompact?: boolean }) {
  const { t } = useLocale();
  const { startScan, startImport, startManualEntry } = useCapture();
  const isShortWindow = useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT;
  return (
    <>
      <EmptyState
        illustration={
          <PapersIllustration
            height={ILLUSTRATION_HEIGHTS[isCompact || isShortWindow ? 'compact' : 'regular']}
          />
        }
        title={t('library.empty.title')}
        message={t('library.empty.message')}
      />
      <View style={styles.actions}>
        <SyncNotice />
        <Button label={t('library.empty.scan')} icon={ScanLine} onPress={startScan} />
        <Button
          label={t('library.empty.import')}
          icon={ImageIcon}
          variant="secondary"
          onPress={startImport}
        />
        <Button
          label={t('library.empty.enterManually')}
          icon={Keyboard}
          variant="plain"
          onPress={startManualEntry}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { width: '100%', maxWidth: MAX_BUTTON_WIDTH, alignSelf: 'center', gap: SPACING.sm },
});
