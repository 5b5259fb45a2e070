import { systemClock, type Clock } from '../src/lib/clock.ts';

export interface FakeClock extends Clock {
  /** Null returns to the base clock's time. */
  set(instant: Date | string | null): void;
  advance(durationMs: number): void;
}

/** Runs at an offset from baseClock, so it stands still only if baseClock does. */
export function createFakeClock(baseClock: Clock = systemClock): FakeClock {
  let offsetMs = 0;
  return {
    now: () => new Date(baseClock.now().getTime() + offsetMs),
    set(instant) {
      offsetMs = instant === null ? 0 : new Date(instant).getTime() - baseClock.now().getTime();
    },
    advance(durationMs) {
      offsetMs += durationMs;
    },
  };
}
