import { HOUR_MS } from '../src/lib/clock.ts';
import { runHealthChecks } from '../src/modules/health-checks/run-checks.ts';
import { context } from './context.ts';

/** Runs the checks that are due now, then again after each further 6 hours. */
export async function runCheckRounds(roundCount) {
  for (let round = 0; round < roundCount; round += 1) {
    await runHealthChecks(context);
    context.clock.advance(6 * HOUR_MS);
  }
}

export async function fetchChecks(user, tour) {
  return (await user.get(`/tours/${tour.id}/health-checks`).expect(200)).body.items;
}

/** Holds the next request for `url` until `release` is called. Other requests pass through. */
export function holdRequest(url) {
  const { fetchPage } = context.fetcher;
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const started = new Promise((resolve) => {
    context.fetcher.fetchPage = async (requestUrl) => {
      if (requestUrl === url) {
        context.fetcher.fetchPage = fetchPage;
        resolve(undefined);
        await released;
      }
      return fetchPage(requestUrl);
    };
  });
  return { started, release };
}
