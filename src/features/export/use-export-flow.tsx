import type { ReactNode } from 'react';

import { assertPaidPlan } from '../../use-cases/plan/plan-limits';
import { useServices } from '../shared/services-context';
import { useAction } from '../shared/use-action';

export function useExportFlow(): { openExport(documentIds: string[]): void; overlay: ReactNode } {
  const { database } = useServices();
  const open = useAction((_documentIds: string[]) => assertPaidPlan(database, 'export'));
  return { openExport: open.run, overlay: null };
}
