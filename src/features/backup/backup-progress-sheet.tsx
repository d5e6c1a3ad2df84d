import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/controls/button';
import { ProgressBar } from '../../ui/feedback/progress-bar';
import { useLocale } from '../../ui/locale-scope';
import { Sheet } from '../../ui/overlays/sheet';
import { SPACING } from '../../ui/theme/tokens';

interface BackupProgressSheetProps {
  title: string;
  fraction: number;
  onCancel: () => void;
}

export function BackupProgressSheet({ title, fraction, onCancel }: BackupProgressSheetProps) {
  const { t } = useLocale();
  const [isCancelling, setIsCancelling] = useState(false);
  return (
    <Sheet title={title} message={t('backup.keepOpen')}>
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
