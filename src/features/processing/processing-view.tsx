import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';

import type { ImageFile } from '../../services/image-store';
import { Button } from '../../ui/controls/button';
import { Note } from '../../ui/feedback/note';
import { ScrollScreen } from '../../ui/layout/screen';
import { useLocale } from '../../ui/locale-scope';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme/tokens';
import type { ProcessingProgress } from '../../use-cases/processing/processing-progress';
import { goBack } from '../shared/go-back';
import { ScanningPreview } from './scanning-preview';
import { StageList } from './stage-list';

export interface PreviewPage {
  image: ImageFile;
  isBlurred: boolean;
}

interface ProcessingViewProps {
  pages: readonly PreviewPage[];
  /** Null once the analysis has finished. */
  progress: ProcessingProgress | null;
}

/** Cancel navigates back, so that the screen's discard prompt handles it like the Android back button. */
export function ProcessingView({ pages, progress }: ProcessingViewProps) {
  const { t } = useLocale();
  const page = pages.at(progress?.pageIndex ?? -1);
  return (
    <ScrollScreen
      footer={
        <Button label={t('common.actions.cancel')} variant="neutral" disabled={!progress} onPress={goBack} />
      }
    >
      <View style={styles.summary}>
        {page && <ScanningPreview {...page} isScanning={progress !== null} />}
        <View style={styles.heading}>
          <Text role="heading" variant="title" centered>
            {t(progress ? 'capture.processing.title' : 'capture.processing.finishedTitle')}
          </Text>
          <Note icon={Lock} message={t('capture.processing.privacy')} centered />
        </View>
      </View>
      <StageList progress={progress} pageCount={pages.length} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.xxl, paddingTop: SPACING.xxxl, paddingBottom: SPACING.sm },
  heading: { gap: SPACING.xs },
});
