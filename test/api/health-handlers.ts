import { randomUUID } from 'node:crypto';

import type { HealthCheck } from '@/features/health/types';

import type { FakeServer } from './fake-server';
import { findTour } from './tour-handlers';

declare module './fake-server' {
  interface FakeState {
    healthChecks: HealthCheck[];
  }
}

/** Builds a check that passed. */
export function buildHealthCheck(
  tourId: string,
  overrides: Partial<HealthCheck> = {},
): HealthCheck {
  return {
    id: randomUUID(),
    tourId,
    checkedAt: '2026-01-01T12:00:00.000Z',
    result: 'ok',
    ok: true,
    httpStatus: 200,
    error: null,
    ...overrides,
  };
}

export function registerHandlers(server: FakeServer): void {
  const { state } = server;
  state.healthChecks = [];

  server.on('get', '/tours/{id}/health-checks', ({ params }) => ({
    items: state.healthChecks.filter((check) => check.tourId === params.id),
  }));
  server.on('post', '/tours/{id}/health-checks', ({ params }) => {
    const tour = findTour(state, params.id);
    const check = buildHealthCheck(tour.id, { checkedAt: new Date().toISOString() });
    state.healthChecks.unshift(check);
    Object.assign(tour, {
      health: 'online',
      consecutiveFailures: 0,
      lastCheckedAt: check.checkedAt,
    });
    return { ...check, tour };
  });
  server.on('post', '/tours/{id}/accept-page', ({ params }) =>
    Object.assign(findTour(state, params.id), { isSoft404: false }),
  );
}
