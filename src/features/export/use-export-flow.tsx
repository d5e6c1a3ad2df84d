import { type ReactNode, useState } from 'react';

import type { Language } from '../../domain/language';
import { useLocale } from '../../ui/locale-scope';
import { ConfirmationSheet } from '../../ui/overlays/confirmation-sheet';
import type { ExportRequest } from '../../use-cases/export/export-job';
import { shareDocumentsAsText } from '../../use-cases/export/share-documents-as-text';
import { assertPaidPlan } from '../../use-cases/plan/plan-limits';
import { useServices } from '../shared/services-context';
import { useAction } from '../shared/use-action';
import { ExportOptionsSheet } from './export-options-sheet';
import { ExportProgressSheet } from './export-progress-sheet';

type ExportStep =
  | { name: 'closed' }
  | { name: 'options'; documentIds: readonly string[] }
  | { name: 'progress' | 'failure'; request: ExportRequest };

interface ExportFlow {
  /** Opens the choice of formats, or Upgrade on the free plan. */
  openExport: (documentIds: readonly string[]) => void;
  /** The current sheet, which the calling screen renders. */
  overlay: ReactNode;
}

export function useExportFlow(): ExportFlow {
  const services = useServices();
  const { t } = useLocale();
  const [step, setStep] = useState<ExportStep>({ name: 'closed' });
  const closeSheet = () => setStep({ name: 'closed' });
  const startExport = (request: ExportRequest) => setStep({ name: 'progress', request });

  const openExport = useAction((documentIds: readonly string[]) => {
    assertPaidPlan(services.database, 'export');
    setStep({ name: 'options', documentIds });
  });

  const shareText = useAction((documentIds: readonly string[], language: Language) => {
    closeSheet();
    return shareDocumentsAsText(services, documentIds, language);
  });

  function renderSheet(): ReactNode {
    switch (step.name) {
      case 'closed':
        return null;
      case 'options':
        return (
          <ExportOptionsSheet
            documentIds={step.documentIds}
            onShareText={shareText.run}
            onExport={startExport}
            onClose={closeSheet}
          />
        );
      case 'progress':
        return (
          <ExportProgressSheet
            request={step.request}
            onFailure={() => setStep({ ...step, name: 'failure' })}
            onClose={closeSheet}
          />
        );
      case 'failure':
        return (
          <ConfirmationSheet
            title={t('export.failure.title')}
            message={t('export.failure.message')}
            confirmLabel={t('common.actions.retry')}
            onConfirm={() => startExport(step.request)}
            onCancel={closeSheet}
          />
        );
    }
  }

  return { openExport: openExport.run, overlay: renderSheet() };
}
