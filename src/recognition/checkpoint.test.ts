import { createCheckpoint } from './checkpoint';

describe('createCheckpoint', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it.each([
    ['does not yield after a short step', 5, 0],
    ['yields to the event loop after a long step', 100, 1],
  ])('%s', (_, elapsedMs, expectedTimerCount) => {
    const checkpoint = createCheckpoint();
    jest.advanceTimersByTime(elapsedMs);

    void checkpoint();

    expect(jest.getTimerCount()).toBe(expectedTimerCount);
  });
});
