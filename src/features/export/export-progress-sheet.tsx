import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/controls/button';
import { ProgressBar } from '../../ui/feedback/progress-bar';
import { useLocale } from '../../ui/locale-scope';
import { Sheet } from '../../ui/overlays/sheet';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme/tokens';
import { exportDocuments } from '../../use-cases/export/export-documents';
import type { ExportRequest } from '../../use-cases/export/export-job';
import { useServices } from '../shared/services-context';
import { useAppState } from '../shared/use-app-state';
import { useSettings } from '../shared/use-database-query';

interface ExportProgressSheetProps {
  request: ExportRequest;
  onFailure: () => void;
  /** Called when the export has finished and when the user cancels it. */
  onClose: () => void;
}

/** Runs `request` while it is mounted. Unmounting cancels the export. */
export function ExportProgressSheet({ request, onFailure, onClose }: ExportProgressSheetProps) {
  const services = useServices();
  const { t } = useLocale();
  const { appLockEnabled } = useSettings();
  const appState = useAppState();
  const [completedCount, setCompletedCount] = useState(0);
  const closeSheet = useEffectEvent(onClose);
  const handleFailure = useEffectEvent((error: unknown) => {
    services.logger.logError('exportDocuments', error);
    services.device.playHaptic('error');
    onFailure();
  });

  useEffect(() => {
    const controller = new AbortController();
    exportDocuments(services, request, { signal: controller.signal, onProgress: setCompletedCount }).then(
      () => {
        if (!controller.signal.aborted) closeSheet();
      },
      (error: unknown) => handleFailure(error),
    );
    return () => controller.abort();
  }, [services, request]);

  // The share sheet would otherwise open above the lock screen when the app returns.
  useEffect(() => {
    if (appLockEnabled && appState === 'background') closeSheet();
  }, [appLockEnabled, appState]);

  const total = request.documentIds.length;
  const position = Math.min(Math.floor(completedCount) + 1, total);
  return (
    <Sheet title={t(completedCount < total ? 'export.progress.title' : 'export.progress.ready')}>
      <View style={styles.progress}>
        <ProgressBar fraction={completedCount / total} label={t('export.progress.title')} />
        {total > 1 && (
          <Text variant="label" color="textSecondary">
            {t('export.progress.position', { position, total })}
          </Text>
        )}
      </View>
      <Button label={t('common.actions.cancel')} variant="neutral" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.md, paddingHorizontal: SPACING.xs, paddingBottom: SPACING.lg },
});
