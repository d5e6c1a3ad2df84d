import { useEffect } from 'react';

import type { Language } from '../../domain/language';
import { Button } from '../../ui/controls/button';
import { useLocale } from '../../ui/locale-scope';
import { ProgressSheet } from '../../ui/overlays/progress-sheet';
import { Sheet } from '../../ui/overlays/sheet';
import { shareDocumentsAsText } from '../../use-cases/export/share-documents-as-text';
import { useServices } from '../shared/services-context';
import { useAction } from '../shared/use-action';
import { useAppState } from '../shared/use-app-state';
import { useSettings } from '../shared/use-database-query';
import { ExportOptions } from './export-options';
import { useExportTask } from './use-export-task';

interface ExportSheetProps {
  documentIds: readonly string[];
  onClose: () => void;
}

/** Offers the formats, then shows the progress or the failure of the export. Closing it cancels the export. */
export function ExportSheet({ documentIds, onClose }: ExportSheetProps) {
  const services = useServices();
  const { t } = useLocale();
  const { appLockEnabled } = useSettings();
  const appState = useAppState();
  const { state, startExport } = useExportTask(onClose);
  const documentCount = documentIds.length;

  const shareText = useAction((language: Language) => {
    onClose();
    return shareDocumentsAsText(services, documentIds, language);
  });

  // A running export would otherwise open the system's share sheet above the lock screen.
  useEffect(() => {
    if (appLockEnabled && appState === 'background') onClose();
  }, [appLockEnabled, appState, onClose]);

  switch (state.status) {
    case 'idle':
      return (
        <Sheet
          title={t('export.title')}
          message={documentCount > 1 ? t('export.documentCount', { count: documentCount }) : undefined}
          onClose={onClose}
        >
          <ExportOptions documentIds={documentIds} onShareText={shareText.run} onExport={startExport} />
        </Sheet>
      );
    case 'running': {
      const position = Math.min(Math.floor(state.completedCount) + 1, documentCount);
      return (
        <ProgressSheet
          title={t(state.completedCount < documentCount ? 'export.progress.title' : 'export.progress.ready')}
          message={
            documentCount > 1 ? t('export.progress.position', { position, total: documentCount }) : undefined
          }
          fraction={state.completedCount / documentCount}
          onCancel={onClose}
        />
      );
    }
    case 'failed':
      return (
        <Sheet title={t('export.failure.title')} message={t('export.failure.message')} onClose={onClose}>
          <Button label={t('common.actions.retry')} onPress={() => startExport(state.request)} />
        </Sheet>
      );
  }
}
