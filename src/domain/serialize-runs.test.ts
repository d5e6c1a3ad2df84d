import { setImmediate as waitForNextTurn } from 'node:timers/promises';

import { serializeRuns } from './serialize-runs';

it('shares one run between calls made before it starts', async () => {
  const operation = jest.fn().mockResolvedValue(undefined);
  const enqueueRun = serializeRuns(operation);

  await Promise.all([enqueueRun(), enqueueRun(), enqueueRun()]);

  expect(operation).toHaveBeenCalledTimes(1);
});

it('runs again, without overlap, for a call made during a run', async () => {
  const events: string[] = [];
  const enqueueRun = serializeRuns(async () => {
    events.push('start');
    await waitForNextTurn();
    events.push('end');
  });

  void enqueueRun();
  await Promise.resolve();
  await enqueueRun();

  expect(events).toEqual(['start', 'end', 'start', 'end']);
});

it('runs again after a failed run', async () => {
  const enqueueRun = serializeRuns(
    jest.fn().mockRejectedValueOnce(new Error('failure')).mockResolvedValue(undefined),
  );
  await expect(enqueueRun()).rejects.toThrow('failure');

  await expect(enqueueRun()).resolves.toBeUndefined();
});
