import { type Clock, toZonedTime } from '../../src/domain/time';

export interface FakeClock extends Clock {
  /** `isoDateTime` includes its UTC offset: `2027-01-10T09:00+04:00`. */
  setTime(isoDateTime: string): void;
  advanceTime(durationMs: number): void;
  setTimeZone(timeZone: string): void;
}

/** Starts on Saturday 2027-01-09 at 12:00 in Dubai, and moves only when told to. */
export function createFakeClock(): FakeClock {
  let now = toZonedTime(Date.parse('2027-01-09T12:00+04:00'), 'Asia/Dubai');
  return {
    getNow: () => now,
    setTime(isoDateTime) {
      now = toZonedTime(Date.parse(isoDateTime), now.timeZone);
    },
    advanceTime(durationMs) {
      now = toZonedTime(now.timestamp + durationMs, now.timeZone);
    },
    setTimeZone(timeZone) {
      now = toZonedTime(now.timestamp, timeZone);
    },
  };
}
