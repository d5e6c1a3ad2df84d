import { useState } from 'react';

import { type CaptureProblem, findCaptureProblem } from '../../domain/capture/capture-problem';
import { useServices } from '../shared/services-context';
import { useAction } from '../shared/use-action';

/** Runs one operation at a time, and queues the problems that have a message of their own. */
export function useCaptureOperations(onFinish: () => Promise<void>) {
  const { device } = useServices();
  const [problems, setProblems] = useState<CaptureProblem[]>([]);

  function reportProblems(newProblems: CaptureProblem[]): void {
    if (newProblems.length > 0) device.playHaptic('error');
    setProblems(newProblems);
  }

  async function attemptOperation(operation: () => void | Promise<void>): Promise<void> {
    try {
      await operation();
    } catch (error) {
      const problem = findCaptureProblem(error);
      if (!problem) throw error;
      reportProblems([problem]);
    }
  }

  const action = useAction(attemptOperation);
  // An action of its own, so that a purchase at the free limit repeats only the save and not the import.
  const finishAction = useAction(() => attemptOperation(onFinish));

  return {
    finish: finishAction.run,
    isFinishing: finishAction.isRunning,
    runOperation: action.run,
    reportProblems,
    isBusy: action.isRunning,
    problem: problems[0],
    dismissProblem: () => setProblems(problems.slice(1)),
  };
}
