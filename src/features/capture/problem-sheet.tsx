import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet } from 'react-native';

import type { CaptureProblem } from '../../domain/capture/capture-problem';
import { MAX_IMAGE_MEGAPIXELS } from '../../domain/capture/image-limits';
import { MAX_PAGE_COUNT } from '../../domain/document';
import { Button } from '../../ui/controls/button';
import { Note } from '../../ui/feedback/note';
import { useLocale } from '../../ui/locale-scope';
import { Sheet } from '../../ui/overlays/sheet';
import { SPACING } from '../../ui/theme/tokens';
import { useServices } from '../shared/services-context';
import { useAction } from '../shared/use-action';

const LIMITS = { maxPageCount: MAX_PAGE_COUNT, maxMegapixels: MAX_IMAGE_MEGAPIXELS };

interface ProblemSheetProps {
  problem: CaptureProblem;
  keptPageCount: number;
  onClose: () => void;
}

export function ProblemSheet({ problem, keptPageCount, onClose }: ProblemSheetProps) {
  const { device } = useServices();
  const { t } = useLocale();
  const openSettings = useAction(async () => {
    await device.openSystemSettings();
    onClose();
  });

  return (
    <Sheet
      title={t(`capture.problems.${problem}.title`, LIMITS)}
      message={t(`capture.problems.${problem}.message`, LIMITS)}
      onClose={onClose}
    >
      {keptPageCount > 0 && (
        <Note
          icon={CircleCheck}
          color="accent"
          message={t('capture.pagesKept', { count: keptPageCount })}
          style={styles.keptPages}
        />
      )}
      {problem === 'photo_access_denied' ? (
        <Button label={t('common.actions.openSettings')} onPress={openSettings.run} />
      ) : (
        <Button label={t('capture.acknowledge')} onPress={onClose} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  keptPages: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.md },
});
