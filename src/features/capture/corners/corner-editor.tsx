import Maximize from 'lucide-react-native/icons/maximize';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Corners, isWholeImage, moveCorner, WHOLE_IMAGE } from '../../../domain/capture/corners';
import { Button } from '../../../ui/controls/button';
import { DarkScreen } from '../../../ui/layout/dark-screen';
import { useLocale } from '../../../ui/locale-scope';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/theme/tokens';
import type { CapturedPage } from '../../../use-cases/capture/captured-page';
import { OutlineCanvas } from './outline-canvas';

interface CornerEditorProps {
  page: CapturedPage;
  /** True for a photo that was just taken, which cancelling discards. */
  isNewPhoto: boolean;
  isBusy: boolean;
  onConfirm: (corners: Corners) => void;
  onCancel: () => void;
}

export function CornerEditor({ page, isNewPhoto, isBusy, onConfirm, onCancel }: CornerEditorProps) {
  const { t } = useLocale();
  const [corners, setCorners] = useState(page.corners);

  const footer = (
    <>
      <Text variant="label" weight="regular" color="textSecondary" centered>
        {t('capture.corners.hint')}
      </Text>
      {isWholeImage(corners) && !isWholeImage(page.corners) ? (
        <Button
          label={t('capture.corners.reset')}
          icon={Undo2}
          variant="plain"
          isCompact
          onPress={() => setCorners(page.corners)}
        />
      ) : (
        <Button
          label={t('capture.corners.wholePhoto')}
          icon={Maximize}
          variant="plain"
          isCompact
          disabled={isWholeImage(corners)}
          onPress={() => setCorners(WHOLE_IMAGE)}
        />
      )}
      <View style={styles.buttons}>
        <Button
          label={t(isNewPhoto ? 'capture.pages.retake' : 'common.actions.cancel')}
          variant="neutral"
          onPress={onCancel}
          style={styles.button}
        />
        <Button
          label={t('capture.corners.keep')}
          isBusy={isBusy}
          onPress={() => onConfirm(corners)}
          style={styles.button}
        />
      </View>
    </>
  );

  return (
    <DarkScreen title={t('capture.corners.title')} onClose={onCancel} footer={footer}>
      <OutlineCanvas
        photo={page.original}
        corners={corners}
        onMoveCorner={(name, offset) => setCorners((current) => moveCorner(current, name, offset))}
      />
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
});
