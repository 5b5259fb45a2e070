import type { Schemas } from '@/api/types';

import type { FakeServer } from './fake-server';

/** Builds the answer for a Matterport link whose page has no title or thumbnail. */
export function buildLinkPreview(
  url: string,
  overrides: Partial<Schemas['LinkPreview']> = {},
): Schemas['LinkPreview'] {
  return {
    url,
    host: 'matterport',
    hostName: 'Matterport',
    urlKey: url,
    existingTour: null,
    title: null,
    thumbnailId: null,
    thumbnailUrl: null,
    ...overrides,
  };
}

export function registerHandlers(server: FakeServer): void {
  server.on('post', '/links/parse', ({ body }) => {
    const existingTour = server.state.tours.find((tour) => tour.url === body.text) ?? null;
    return buildLinkPreview(body.text, { existingTour });
  });
  server.on('post', '/links/preview', ({ body }) => buildLinkPreview(body.text));
}
