import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createHostRateLimiter } from './host-rate-limiter.ts';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

async function getStartTimes(waitForHost, hostnames) {
  const now = performance.now();
  const startTimes = hostnames.map((hostname) =>
    waitForHost(hostname).then(() => performance.now() - now),
  );
  await vi.runAllTimersAsync();
  return Promise.all(startTimes);
}

it('spaces the requests to one hostname evenly', async () => {
  const startTimes = await getStartTimes(createHostRateLimiter(5), ['a', 'a', 'a']);

  expect(startTimes).toEqual([0, 200, 400]);
});

it('does not delay a hostname behind another', async () => {
  const startTimes = await getStartTimes(createHostRateLimiter(5), ['a', 'a', 'b', 'a']);

  expect(startTimes).toEqual([0, 200, 0, 400]);
});

it('allows no burst after an idle period', async () => {
  const waitForHost = createHostRateLimiter(5);
  await waitForHost('a');
  vi.advanceTimersByTime(60_000);

  expect(await getStartTimes(waitForHost, ['a', 'a'])).toEqual([0, 200]);
});
