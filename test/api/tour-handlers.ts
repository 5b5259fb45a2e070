import type { Tour, TourChanges } from '@/features/tours/types';
import { addMonths } from '@/lib/dates';

import { createProblem, type FakeServer, type FakeState } from './fake-server';
import { buildTour } from './tour-factory';

const CURRENCIES = [
  { code: 'EUR', name: 'Euro', digits: 2 },
  { code: 'JPY', name: 'Yen', digits: 0 },
  { code: 'USD', name: 'US Dollar', digits: 2 },
];

declare module './fake-server' {
  interface FakeState {
    tours: Tour[];
  }
}

export function findTour(state: FakeState, tourId?: string): Tour {
  const tour = state.tours.find(({ id }) => id === tourId);
  if (!tour) throw createProblem(404, 'This tour was not found.');
  return tour;
}

export function changeTour(state: FakeState, tour: Tour, changes: TourChanges): Tour {
  Object.assign(tour, changes);
  if (changes.clientId !== undefined) {
    tour.clientName = state.clients.find(({ id }) => id === tour.clientId)?.name ?? null;
  }
  const { termEndDate, termMonths } = tour;
  tour.nextTermEndDate = termEndDate && termMonths ? addMonths(termEndDate, termMonths) : null;
  return tour;
}

export function registerHandlers(server: FakeServer): void {
  const { state } = server;
  state.tours = [];

  function deleteTours(tourIds: (string | undefined)[]) {
    state.tours = state.tours.filter(({ id }) => !tourIds.includes(id));
  }

  server.on('get', '/tours', () => ({ items: state.tours, nextCursor: null }));
  server.on('get', '/tours/{id}', ({ params }) => findTour(state, params.id));
  server.on('post', '/tours', ({ body }) => {
    const tour = changeTour(state, buildTour({ health: 'unknown' }), body);
    state.tours.push(tour);
    return tour;
  });
  server.on('patch', '/tours/{id}', ({ params, body }) =>
    changeTour(state, findTour(state, params.id), body),
  );
  server.on('delete', '/tours/{id}', ({ params }) => deleteTours([params.id]));
  server.on('post', '/tours/bulk-update', ({ body }) => ({
    items: body.tourIds.map((id) => changeTour(state, findTour(state, id), body.changes)),
  }));
  server.on('post', '/tours/bulk-delete', ({ body }) => deleteTours(body.tourIds));

  server.on('get', '/tour-defaults', () => ({
    termMonths: null,
    renewalPrice: null,
    currency: null,
  }));
  server.on('get', '/currencies', () => ({ items: CURRENCIES }));
}
