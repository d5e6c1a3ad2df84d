import { useEffect, useRef, useState } from 'react';

import { exportDocuments } from '../../use-cases/export/export-documents';
import type { ExportRequest } from '../../use-cases/export/export-job';
import { useServices } from '../shared/services-context';
import { useAction } from '../shared/use-action';

type ExportState =
  | { status: 'idle' }
  | { status: 'running'; completedCount: number }
  | { status: 'failed'; request: ExportRequest };

interface ExportTask {
  state: ExportState;
  startExport: (request: ExportRequest) => void;
}

/** Runs one export at a time. Unmounting the calling component cancels it. */
export function useExportTask(onShared: () => void): ExportTask {
  const services = useServices();
  const [state, setState] = useState<ExportState>({ status: 'idle' });
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const runExport = useAction(async (request: ExportRequest) => {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const onProgress = (completedCount: number) => setState({ status: 'running', completedCount });
    onProgress(0);
    try {
      await exportDocuments(services, request, { signal, onProgress });
      if (!signal.aborted) onShared();
    } catch (error) {
      services.logger.logError('exportDocuments', error);
      services.device.playHaptic('error');
      setState({ status: 'failed', request });
    }
  });

  return { state, startExport: runExport.run };
}
