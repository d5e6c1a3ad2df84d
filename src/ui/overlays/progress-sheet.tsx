import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../controls/button';
import { ProgressBar } from '../feedback/progress-bar';
import { useLocale } from '../locale-scope';
import { SPACING } from '../theme/tokens';
import { Sheet } from './sheet';

interface ProgressSheetProps {
  title: string;
  message?: string;
  /** From 0 to 1. */
  fraction: number;
  onCancel: () => void;
}

/** Blocks the screen during a long operation. After Cancel, the button is busy until the sheet unmounts. */
export function ProgressSheet({ title, message, fraction, onCancel }: ProgressSheetProps) {
  const { t } = useLocale();
  const [isCancelling, setIsCancelling] = useState(false);
  return (
    <Sheet title={title} message={message}>
      <View style={styles.progress}>
        <ProgressBar fraction={fraction} label={title} />
      </View>
      <Button
        label={t('common.actions.cancel')}
        variant="neutral"
        isBusy={isCancelling}
        onPress={() => {
          setIsCancelling(true);
          onCancel();
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.lg },
});
