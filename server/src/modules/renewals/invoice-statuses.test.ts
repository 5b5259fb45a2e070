import { describe, expect, it } from 'vitest';
import { createOwner, createTour, fetchTour, getDateInDays } from '../../../test/factories.ts';

/** A tour a year from its end date, with one renewal that is still to invoice. */
async function createRenewedTour() {
  const owner = await createOwner();
  const { id, termEndDate } = await createTour(owner, {
    termEndDate: getDateInDays(5),
    termMonths: 12,
  });
  const response = await owner.post(`/tours/${id}/renewals`).send({ previousEnd: termEndDate });
  return { owner, ...response.body };
}

function setTourStatus(user, tour, invoiceStatus, invoiceTerm?) {
  return user
    .put('/invoice-statuses')
    .send({ tours: [{ id: tour.id, invoiceStatus, invoiceTerm }] });
}

function setRenewalStatus(user, renewal, invoiceStatus) {
  return user.put('/invoice-statuses').send({ renewals: [{ id: renewal.id, invoiceStatus }] });
}

describe('the term that a status is for', () => {
  it.each([
    [[30, 7], 30, 'next'],
    [[30, 7], 31, 'current'],
    [[7], 30, 'next'],
    [[60, 7], 60, 'next'],
    [[30, 7], -10, 'next'],
  ])('with lead days %j and %i days left is %s', async (reminderLeadDays, daysLeft, expected) => {
    const owner = await createOwner({ reminderLeadDays });

    const tour = await createTour(owner, {
      termEndDate: getDateInDays(daysLeft),
      invoiceStatus: 'paid',
    });

    expect(tour.invoiceTerm).toBe(expected);
  });

  it('is the current one without an end date', async () => {
    const tour = await createTour(await createOwner(), { invoiceStatus: 'paid' });

    expect(tour.invoiceTerm).toBe('current');
  });

  it.each([
    ['becomes current when the end date is moved a year ahead by hand', 5, 370],
    ['stays current when the end date is moved into the renewal window', 200, 5],
  ])('%s', async (_description, daysLeft, newDaysLeft) => {
    const owner = await createOwner();
    const tour = await createTour(owner, {
      termEndDate: getDateInDays(daysLeft),
      invoiceStatus: 'paid',
    });

    const response = await owner
      .patch(`/tours/${tour.id}`)
      .send({ termEndDate: getDateInDays(newDaysLeft) });

    expect(response.body.invoiceTerm).toBe('current');
  });
});

describe('a status set on a tour before the renewal window', () => {
  it('advances the latest unsettled renewal', async () => {
    const { owner, tour } = await createRenewedTour();

    const response = await owner.patch(`/tours/${tour.id}`).send({ invoiceStatus: 'invoiced' });

    expect(response.body.unsettledRenewals).toMatchObject([{ invoiceStatus: 'invoiced' }]);
  });

  it('settles that renewal when it is paid', async () => {
    const { owner, tour } = await createRenewedTour();

    const response = await setTourStatus(owner, tour, 'paid');

    expect(response.body.tours[0].unsettledRenewals).toEqual([]);
  });

  it('leaves the renewal unsettled when it is none', async () => {
    const { owner, tour } = await createRenewedTour();

    const response = await setTourStatus(owner, tour, 'none');

    expect(response.body.tours[0].unsettledRenewals).toHaveLength(1);
  });

  it('leaves the renewal unsettled when it is explicitly for the next term', async () => {
    const { owner, tour } = await createRenewedTour();

    const response = await setTourStatus(owner, tour, 'paid', 'next');

    expect(response.body.tours[0].unsettledRenewals).toHaveLength(1);
  });
});

describe('a status set on a renewal', () => {
  it("leaves the tour's own status when they are different invoices", async () => {
    const { owner, renewal } = await createRenewedTour();

    const response = await setRenewalStatus(owner, renewal, 'paid');

    expect(response.body.tours).toMatchObject([
      { invoiceStatus: 'to_invoice', unsettledRenewals: [] },
    ]);
  });

  it("moves the tour's status with it when they are the same invoice", async () => {
    const { owner, tour, renewal } = await createRenewedTour();
    await setTourStatus(owner, tour, 'invoiced');

    const response = await setRenewalStatus(owner, renewal, 'paid');

    expect(response.body.tours[0].invoiceStatus).toBe('paid');
  });

  it('reopens a paid renewal together with the tour that settled it', async () => {
    const { owner, tour, renewal } = await createRenewedTour();
    await setTourStatus(owner, tour, 'paid');

    const response = await setRenewalStatus(owner, renewal, 'invoiced');

    expect(response.body.tours).toMatchObject([
      { invoiceStatus: 'invoiced', unsettledRenewals: [{ invoiceStatus: 'invoiced' }] },
    ]);
  });
});

describe('a status for an end date that has since been renewed', () => {
  it('returns 409', async () => {
    const { owner, tour, renewal } = await createRenewedTour();
    const change = { id: tour.id, invoiceStatus: 'paid', termEndDate: renewal.previousEnd };

    const response = await owner.put('/invoice-statuses').send({ tours: [change] });

    expect(response.status).toBe(409);
  });
});

describe('undoing a renewal that was paid after it was logged', () => {
  it.each([
    ['on the renewal', ({ owner, renewal }) => setRenewalStatus(owner, renewal, 'paid')],
    ['on the tour', ({ owner, tour }) => setTourStatus(owner, tour, 'paid')],
  ])('keeps a payment that was recorded %s', async (_description, recordPayment) => {
    const { owner, tour, renewal } = await createRenewedTour();
    await recordPayment({ owner, tour, renewal });

    const response = await owner.post('/renewals/undo').send({ renewalIds: [renewal.id] });

    expect(response.body.tours).toMatchObject([{ invoiceStatus: 'paid', invoiceTerm: 'next' }]);
  });
});

describe('undo', () => {
  it('returns 409 once the tour has been renewed', async () => {
    const { owner, tour } = await createRenewedTour();
    const { undo } = (await setTourStatus(owner, tour, 'paid')).body;
    await owner.post(`/tours/${tour.id}/renewals`).send({ previousEnd: tour.termEndDate });

    expect((await owner.put('/invoice-statuses').send(undo)).status).toBe(409);
  });

  it('restores a renewal that one request both set and advanced', async () => {
    const { owner, tour, renewal } = await createRenewedTour();
    await setTourStatus(owner, tour, 'paid');
    const response = await owner.put('/invoice-statuses').send({
      tours: [{ id: tour.id, invoiceStatus: 'invoiced' }],
      renewals: [{ id: renewal.id, invoiceStatus: 'to_invoice' }],
    });

    expect(response.body.undo.renewals).toEqual([{ id: renewal.id, invoiceStatus: 'paid' }]);
  });

  it('restores the tour and the renewal that it advanced', async () => {
    const { owner, tour } = await createRenewedTour();
    const { undo } = (await setTourStatus(owner, tour, 'paid')).body;

    await owner.put('/invoice-statuses').send(undo);

    expect(await fetchTour(owner, tour)).toEqual(tour);
  });

  it('restores the renewal and the tour that moved with it', async () => {
    const { owner, tour, renewal } = await createRenewedTour();
    const [invoicedTour] = (await setTourStatus(owner, tour, 'invoiced')).body.tours;
    const { undo } = (await setRenewalStatus(owner, renewal, 'paid')).body;

    await owner.put('/invoice-statuses').send(undo);

    expect(await fetchTour(owner, tour)).toEqual(invoicedTour);
  });
});
