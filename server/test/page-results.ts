export const TOUR_URL = 'https://tours.example/smith-loft';

/** A fetcher result for a live page with its own title and image. */
export function createPage(overrides = {}) {
  return {
    kind: 'response',
    status: 200,
    finalUrl: TOUR_URL,
    isChallenge: false,
    retryAfterSeconds: null,
    metadata: { title: 'Smith loft', imageUrl: 'https://cdn.example/loft.jpg?signature=1' },
    ...overrides,
  };
}

export function createFetchFailure(errorCode) {
  return { kind: 'error', errorCode };
}
