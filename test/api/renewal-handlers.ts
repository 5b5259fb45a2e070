import { randomUUID } from 'node:crypto';

import type { RequestBody } from '@/api/types';
import type { InvoiceStatus, Renewal, Tour } from '@/features/tours/types';

import { createProblem, type FakeServer } from './fake-server';
import { changeTour, findTour } from './tour-handlers';

type RenewalRequest = RequestBody<'post', '/renewals'>['items'][number];

declare module './fake-server' {
  interface FakeState {
    /** Newest first. A renewal in a tour's `unsettledRenewals` need not be listed here. */
    renewals: Renewal[];
  }
}

function isUnsettled({ invoiceStatus }: { invoiceStatus: InvoiceStatus }): boolean {
  return invoiceStatus === 'to_invoice' || invoiceStatus === 'invoiced';
}

export function registerHandlers(server: FakeServer): void {
  const { state } = server;
  const toursBeforeRenewal = new Map<string, Tour>();
  state.renewals = [];

  function renewTour({ tourId, previousEnd, termMonths, invoiceStatus }: RenewalRequest): Renewal {
    const tour = findTour(state, tourId);
    const id = randomUUID();
    toursBeforeRenewal.set(id, { ...tour });
    const newEnd = changeTour(state, tour, termMonths ? { termMonths } : {}).nextTermEndDate;
    if (!newEnd) throw createProblem(400, 'This tour needs a term length.');

    const renewal = {
      id,
      tourId,
      previousEnd,
      newEnd,
      price: tour.renewalPrice,
      currency: tour.currency,
      invoiceStatus: invoiceStatus ?? tour.renewalInvoiceStatus,
      createdBy: state.me.id,
      createdByName: state.me.displayName,
      createdAt: new Date().toISOString(),
    };
    state.renewals.unshift(renewal);
    tour.unsettledRenewals = [...tour.unsettledRenewals, renewal].filter(isUnsettled);
    changeTour(state, tour, { termEndDate: newEnd, invoiceStatus: 'to_invoice' });
    return renewal;
  }

  function undoRenewal(renewalId: string) {
    const renewal = state.renewals.find(({ id }) => id === renewalId);
    const tour = findTour(state, renewal?.tourId);
    state.renewals = state.renewals.filter(({ id }) => id !== renewalId);
    changeTour(state, tour, { termEndDate: renewal?.previousEnd });
    Object.assign(tour, toursBeforeRenewal.get(renewalId));
  }

  server.on('get', '/tours/{id}/renewals', ({ params }) => ({
    items: state.renewals.filter(({ tourId }) => tourId === params.id),
  }));
  server.on('post', '/tours/{id}/renewals', ({ params: { id = '' }, body }) => ({
    renewal: renewTour({ ...body, tourId: id }),
    tour: findTour(state, id),
  }));
  server.on('post', '/renewals', ({ body }) => ({
    renewals: body.items.map(renewTour),
    tours: body.items.map(({ tourId }) => findTour(state, tourId)),
  }));
  server.on('post', '/renewals/undo', ({ body }) => {
    body.renewalIds.forEach(undoRenewal);
    return { tours: state.tours };
  });

  // A settled renewal leaves its tour, so undo restores only the statuses of tours.
  server.on('put', '/invoice-statuses', ({ body: { tours = [], renewals = [] } }) => {
    const undoTours = tours.map((change) => {
      const tour = findTour(state, change.id);
      const { id, invoiceStatus, invoiceTerm } = tour;
      Object.assign(tour, change);
      return { id, invoiceStatus, invoiceTerm };
    });

    const applyChange = <Item extends { id: string }>(renewal: Item): Item => ({
      ...renewal,
      ...renewals.find(({ id }) => id === renewal.id),
    });
    state.renewals = state.renewals.map(applyChange);
    for (const tour of state.tours) {
      tour.unsettledRenewals = tour.unsettledRenewals.map(applyChange).filter(isUnsettled);
    }
    return { tours: state.tours, undo: { tours: undoTours, renewals: [] } };
  });
}
