import { useRef, useState } from 'react';

import { BackupError, type BackupErrorCode } from '../../domain/backup-error';
import type { ReportProgress } from '../../sync/backup/backup-format';
import { useServices } from '../shared/services-context';

type BackupFailure = BackupErrorCode | 'cancelled' | 'unknown';

type OperationState<Result> =
  | { status: 'idle' }
  | { status: 'running'; fraction: number }
  | { status: 'failed'; failure: BackupFailure }
  | { status: 'succeeded'; result: Result };

class CancellationError extends Error {}

function getFailure(error: unknown): BackupFailure {
  if (error instanceof CancellationError) return 'cancelled';
  return error instanceof BackupError ? error.code : 'unknown';
}

/** Tracks one backup or restore at a time. A cancellation takes effect at the next progress report. */
export function useBackupOperation<Result>() {
  const { device, logger } = useServices();
  const [state, setState] = useState<OperationState<Result>>({ status: 'idle' });
  const controllerRef = useRef<AbortController | null>(null);

  function reportProgress(fraction: number): void {
    if (controllerRef.current?.signal.aborted) throw new CancellationError();
    setState({ status: 'running', fraction });
  }

  async function runOperation(operation: (reportProgress: ReportProgress) => Promise<Result>): Promise<void> {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    reportProgress(0);
    try {
      setState({ status: 'succeeded', result: await operation(reportProgress) });
      device.playHaptic('success');
    } catch (error) {
      const failure = getFailure(error);
      setState({ status: 'failed', failure });
      if (failure !== 'cancelled') device.playHaptic('error');
      if (failure === 'unknown') logger.logError('useBackupOperation', error);
    } finally {
      controllerRef.current = null;
    }
  }

  return {
    state,
    runOperation,
    cancelOperation: () => controllerRef.current?.abort(),
    resetState: () => setState({ status: 'idle' }),
  };
}
