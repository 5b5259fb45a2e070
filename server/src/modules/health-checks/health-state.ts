import type { TourRow } from '../../db/schema/tours.ts';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../lib/clock.ts';
import type { PageResult } from '../../outbound/fetcher.ts';
import { classifyPage } from './classify-page.ts';
import { getNextSoft404State, type Soft404State } from './soft-404.ts';

export const CHECK_INTERVAL_MS = 6 * HOUR_MS;
const OFFLINE_FAILURE_COUNT = 2;
const MIN_RETRY_DELAY_MS = 15 * MINUTE_MS;
const MAX_RETRY_DELAY_MS = 3 * HOUR_MS;
const MAX_RETRY_AFTER_MS = DAY_MS;

type HealthState = Soft404State &
  Pick<
    TourRow,
    | 'health'
    | 'lastCheckedAt'
    | 'consecutiveFailures'
    | 'offlineSince'
    | 'inconclusiveSince'
    | 'nextCheckAt'
  >;

export interface CompletedCheck {
  tourId: string;
  url: string;
  checkedAt: Date;
  page: PageResult;
}

export function createInitialHealthState(now: Date): HealthState {
  return {
    health: 'unknown',
    lastCheckedAt: null,
    consecutiveFailures: 0,
    offlineSince: null,
    inconclusiveSince: null,
    nextCheckAt: now,
    isSoft404: false,
    acceptedPage: null,
    suspectPage: null,
  };
}

export function getNextHealthState(state: HealthState, check: CompletedCheck): HealthState {
  const { url, checkedAt, page } = check;
  const { result } = classifyPage(page);

  if (result === 'inconclusive') {
    const inconclusiveSince = state.inconclusiveSince ?? checkedAt;
    const nextCheckAt = addMilliseconds(checkedAt, getRetryDelayMs(check, inconclusiveSince));
    return { ...state, lastCheckedAt: checkedAt, inconclusiveSince, nextCheckAt };
  }

  const checkedState = {
    ...state,
    lastCheckedAt: checkedAt,
    inconclusiveSince: null,
    nextCheckAt: addMilliseconds(checkedAt, CHECK_INTERVAL_MS),
  };
  if (result === 'ok' && page.kind === 'response') {
    return {
      ...checkedState,
      ...getNextSoft404State(state, url, page),
      health: 'online',
      consecutiveFailures: 0,
      offlineSince: null,
    };
  }

  const consecutiveFailures = state.consecutiveFailures + 1;
  if (consecutiveFailures < OFFLINE_FAILURE_COUNT) return { ...checkedState, consecutiveFailures };
  return {
    ...checkedState,
    health: 'offline',
    consecutiveFailures,
    offlineSince: state.offlineSince ?? checkedAt,
    isSoft404: false,
    suspectPage: null,
  };
}

/** Waits as long as checks have been inconclusive, which doubles the delay each time. */
function getRetryDelayMs({ checkedAt, page }: CompletedCheck, inconclusiveSince: Date): number {
  const elapsedMs = checkedAt.getTime() - inconclusiveSince.getTime();
  const backoffMs = Math.min(Math.max(elapsedMs, MIN_RETRY_DELAY_MS), MAX_RETRY_DELAY_MS);
  const retryAfterMs = page.kind === 'response' ? (page.retryAfterSeconds ?? 0) * SECOND_MS : 0;
  return Math.max(backoffMs, Math.min(retryAfterMs, MAX_RETRY_AFTER_MS));
}
