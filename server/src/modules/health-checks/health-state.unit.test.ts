import { describe, expect, it } from 'vitest';
import { createFetchFailure, createPage, TOUR_URL } from '../../../test/page-results.ts';
import { createInitialHealthState, getNextHealthState } from './health-state.ts';

const START = new Date('2027-01-10T00:00:00Z');
const LIVE = createPage();
const NOT_FOUND = createPage({ status: 404 });
const NETWORK_DOWN = createFetchFailure('network_unavailable');
const EMPTY = createPage({ metadata: { title: null, imageUrl: null } });

/** Applies each page at the time when the previous one scheduled it. */
function applyPages(pages, url = TOUR_URL) {
  return pages.reduce(
    (state, page) => getNextHealthState(state, { url, checkedAt: state.nextCheckAt, page }),
    createInitialHealthState(START),
  );
}

function getDelayMinutes(pages) {
  const state = applyPages(pages);
  return (state.nextCheckAt - state.lastCheckedAt) / 60_000;
}

function createPageWith(title, imageUrl) {
  return createPage({ metadata: { title, imageUrl } });
}

describe('health', () => {
  it('stays online after one failure', () => {
    expect(applyPages([LIVE, NOT_FOUND])).toMatchObject({
      health: 'online',
      consecutiveFailures: 1,
    });
  });

  it('is offline after two consecutive failures', () => {
    expect(applyPages([NOT_FOUND, NOT_FOUND]).health).toBe('offline');
  });

  it('stays online when a success separates two failures', () => {
    expect(applyPages([NOT_FOUND, LIVE, NOT_FOUND]).health).toBe('online');
  });

  it('is online after one success', () => {
    expect(applyPages([NOT_FOUND, NOT_FOUND, LIVE])).toMatchObject({
      health: 'online',
      consecutiveFailures: 0,
      offlineSince: null,
    });
  });

  it('keeps offlineSince for the whole outage', () => {
    expect(applyPages([NOT_FOUND, NOT_FOUND, NETWORK_DOWN, NOT_FOUND]).offlineSince).toEqual(
      new Date('2027-01-10T06:00:00Z'),
    );
  });

  it('changes neither health nor the failure count on inconclusive checks', () => {
    expect(applyPages([LIVE, NOT_FOUND, NETWORK_DOWN, NETWORK_DOWN])).toMatchObject({
      health: 'online',
      consecutiveFailures: 1,
      inconclusiveSince: new Date('2027-01-10T12:00:00Z'),
    });
  });

  it('clears inconclusiveSince on a conclusive check', () => {
    expect(applyPages([NETWORK_DOWN, NOT_FOUND]).inconclusiveSince).toBeNull();
  });
});

describe('schedule', () => {
  it.each([LIVE, NOT_FOUND])('checks again 6 hours after the status $status', (page) => {
    expect(getDelayMinutes([page])).toBe(360);
  });

  it('backs off from 15 minutes to 3 hours while checks are inconclusive', () => {
    const delays = [1, 2, 3, 4, 5, 6, 7].map((count) =>
      getDelayMinutes(Array(count).fill(NETWORK_DOWN)),
    );

    expect(delays).toEqual([15, 15, 30, 60, 120, 180, 180]);
  });

  it.each([
    [1, 15],
    [7200, 120],
    [1e30, 1440],
  ])('turns a Retry-After of %d seconds into %i minutes', (retryAfterSeconds, expectedMinutes) => {
    expect(getDelayMinutes([createPage({ status: 429, retryAfterSeconds })])).toBe(expectedMinutes);
  });
});

describe('soft 404', () => {
  it('is not set by one suspect page', () => {
    expect(applyPages([LIVE, EMPTY, LIVE, EMPTY]).isSoft404).toBe(false);
  });

  it.each([
    ['has no title and no image', EMPTY],
    ['has an unknown error title and no image', createPageWith('This tour has ended', null)],
    ['has the site’s title and image', createPageWith('tours.example', 'https://cdn.example/logo')],
    ['is the root of the site', createPage({ finalUrl: 'https://www.tours.example/?from=tour' })],
    ['is a localized root', createPage({ finalUrl: 'https://tours.example/en-us/' })],
    ['is a sign-in path', createPage({ finalUrl: 'https://tours.example/users/sign_in?next=a' })],
    ['is a sign-in site', createPage({ finalUrl: 'https://login.identity.example/start' })],
  ])('is set, and the tour stays online, when the page twice %s', (_description, page) => {
    expect(applyPages([LIVE, page, page])).toMatchObject({ health: 'online', isSoft404: true });
  });

  it.each([
    ['has a new title and a new image', createPageWith('Jones loft', 'https://cdn.example/b.jpg')],
    ['loses only its image', createPageWith('Smith loft', null)],
    ['loses only its title', createPageWith(null, 'https://cdn.example/loft.jpg?signature=2')],
    ['moves to another path', createPage({ finalUrl: 'https://tours.example/v2/smith-loft' })],
    ['cannot be read', createPage({ metadata: null })],
  ])('is not set when the page %s', (_description, page) => {
    expect(applyPages([LIVE, page, page]).isSoft404).toBe(false);
  });

  it('is set when the title and the image are lost in separate checks', () => {
    expect(applyPages([LIVE, createPageWith('Smith loft', null), EMPTY, EMPTY]).isSoft404).toBe(
      true,
    );
  });

  it('is not set for a page that never had a title or an image', () => {
    expect(applyPages([EMPTY, EMPTY, EMPTY]).isSoft404).toBe(false);
  });

  it('is set for a link that leads to its site’s root from the first check', () => {
    const root = createPage({ finalUrl: 'https://tours.example/' });

    expect(applyPages([root, root]).isSoft404).toBe(true);
  });

  it.each(['https://loft.example/', 'https://short.example/abc'])(
    'is not set when %s leads to the root of the tour’s own domain',
    (url) => {
      const root = createPage({ finalUrl: 'https://loft.example/' });

      expect(applyPages([root, root], url).isSoft404).toBe(false);
    },
  );

  it('is cleared when the page returns', () => {
    expect(applyPages([LIVE, EMPTY, EMPTY, LIVE]).isSoft404).toBe(false);
  });

  it('is cleared when the tour goes offline', () => {
    expect(applyPages([LIVE, EMPTY, EMPTY, NOT_FOUND, NOT_FOUND]).isSoft404).toBe(false);
  });
});
