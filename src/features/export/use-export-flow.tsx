import { type ReactNode, useState } from 'react';

import { assertPaidPlan } from '../../use-cases/plan/plan-limits';
import { useServices } from '../shared/services-context';
import { useAction } from '../shared/use-action';
import { ExportSheet } from './export-sheet';

interface ExportFlow {
  /** Opens the choice of formats, or Upgrade on the free plan. */
  openExport: (documentIds: readonly string[]) => void;
  /** The sheet, which the calling screen renders. */
  overlay: ReactNode;
}

export function useExportFlow(): ExportFlow {
  const { database } = useServices();
  const [selectedIds, setSelectedIds] = useState<readonly string[] | null>(null);

  const openExport = useAction((documentIds: readonly string[]) => {
    assertPaidPlan(database, 'export');
    setSelectedIds(documentIds);
  });

  return {
    openExport: openExport.run,
    overlay: selectedIds && <ExportSheet documentIds={selectedIds} onClose={() => setSelectedIds(null)} />,
  };
}
