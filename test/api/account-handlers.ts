import type { Me, Studio } from '@/api/account';

import { buildMe, buildStudio, buildTokens } from './account-factory';
import { createProblem, type FakeServer } from './fake-server';

declare module './fake-server' {
  interface FakeState {
    me: Me;
    studio: Studio;
    takenSlugs: string[];
  }
}

export function registerHandlers(server: FakeServer): void {
  const { state } = server;
  state.me = buildMe();
  state.studio = buildStudio();
  state.takenSlugs = [];

  function assertSlugAvailable(slug = '') {
    if (!state.takenSlugs.includes(slug)) return;
    const message = 'This address is taken. Try another.';
    throw createProblem(409, message, { code: 'slug_taken', errors: [{ field: 'slug', message }] });
  }

  server.on('post', '/auth/google', () => buildTokens({ userId: state.me.id }));
  server.on('post', '/auth/refresh', () => buildTokens({ userId: state.me.id }));
  server.on('post', '/auth/sign-out', () => undefined);
  server.on('get', '/me', () => state.me);
  server.on('get', '/studio', () => state.studio);

  server.on('get', '/slugs/{slug}', ({ params: { slug = '' } }) => {
    assertSlugAvailable(slug);
    return { slug, galleryUrl: `https://panokeep.example/g/${slug}` };
  });

  server.on('post', '/studios', ({ body }) => {
    assertSlugAvailable(body.slug);
    state.studio = buildStudio({ ...body, plan: 'free' });
    state.me = { ...state.me, role: 'owner', studioId: state.studio.id };
    return state.studio;
  });

  server.on('patch', '/studio', ({ body }) => {
    assertSlugAvailable(body.slug);
    return Object.assign(state.studio, body);
  });
}
