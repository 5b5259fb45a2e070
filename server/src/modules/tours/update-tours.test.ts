import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  createClient,
  createOwner,
  createTour,
  fetchTour,
  insertTours,
  setTourColumns,
} from '../../../test/factories.ts';

async function patchNewTour(fields, changes) {
  const owner = await createOwner();
  const tour = await createTour(owner, fields);
  return owner.patch(`/tours/${tour.id}`).send(changes);
}

function updateInBulk(user, tours, changes) {
  return user.post('/tours/bulk-update').send({ tourIds: tours.map((tour) => tour.id), changes });
}

describe('PATCH /tours/{id}', () => {
  it('keeps the fields that are not sent', async () => {
    const fields = { notes: 'Gate code 12', termEndDate: '2027-06-30', renewalPrice: '120.50' };

    const response = await patchNewTour(fields, { title: 'Renamed' });

    expect(response.body).toMatchObject({ ...fields, title: 'Renamed' });
  });

  it('clears a field that is sent as null', async () => {
    const response = await patchNewTour({ termEndDate: '2027-06-30' }, { termEndDate: null });

    expect(response.body.termEndDate).toBeNull();
  });

  it("gives the price the new currency's digits", async () => {
    const response = await patchNewTour({ renewalPrice: '120' }, { currency: 'JPY' });

    expect(response.body.renewalPrice).toBe('120');
  });

  it('converts the digits of a three-decimal price that fits the new currency', async () => {
    const fields = { renewalPrice: '1.25', currency: 'KWD' };

    expect((await patchNewTour(fields, { currency: 'USD' })).body.renewalPrice).toBe('1.25');
  });

  it('returns a field error when the new currency cannot hold the price', async () => {
    const response = await patchNewTour({ renewalPrice: '86.40' }, { currency: 'JPY' });

    expect(response.body.errors[0].field).toBe('renewalPrice');
  });

  it('detects the host of a new link', async () => {
    const response = await patchNewTour({}, { url: 'https://app.cloudpano.com/tours/_Qw3rT7yUi0' });

    expect(response.body.host).toBe('cloudpano');
  });

  it("accepts another form of the tour's own link", async () => {
    const url = 'https://my.matterport.com/show/?m=k3Vd8Qp2Lxa';

    expect((await patchNewTour({ url }, { url: `${url}&mls=1` })).body.url).toBe(`${url}&mls=1`);
  });

  it("returns 409 for another tour's link", async () => {
    const owner = await createOwner();
    const otherTour = await createTour(owner);
    const tour = await createTour(owner);

    const response = await owner.patch(`/tours/${tour.id}`).send({ url: otherTour.url });

    expect(response.body.existingTour.id).toBe(otherTour.id);
  });

  it.each([
    ['resets health when the link changes', 'https://tours.example/new', 'unknown'],
    ['keeps health when the same link is sent', 'https://tours.example/old', 'offline'],
  ])('%s', async (_description, url, expectedHealth) => {
    const owner = await createOwner();
    const tour = await createTour(owner, { url: 'https://tours.example/old' });
    await setTourColumns(tour, { health: 'offline' });

    const response = await owner.patch(`/tours/${tour.id}`).send({ url });

    expect(response.body.health).toBe(expectedHealth);
  });

  it.each([
    ['uses up a payment when the end date moves by a whole term', '2020-02-01', 'current'],
    ['keeps a payment for the next term when the end date is corrected', '2020-01-08', 'next'],
  ])('%s inside the renewal window', async (_description, termEndDate, expectedTerm) => {
    const fields = { termEndDate: '2020-01-01', invoiceStatus: 'paid' };

    const response = await patchNewTour(fields, { termEndDate });

    expect(response.body.invoiceTerm).toBe(expectedTerm);
  });

  it('puts a tour at the end of the gallery', async () => {
    const owner = await createOwner();
    const tour = await createTour(owner);
    const shownTour = await createTour(owner, { inGallery: true });

    const response = await owner.patch(`/tours/${tour.id}`).send({ inGallery: true });

    expect(response.body.galleryOrder).toBeGreaterThan(shownTour.galleryOrder);
  });
});

describe('POST /tours/bulk-update', () => {
  it('applies the changes to every selected tour', async () => {
    const owner = await createOwner();
    const client = await createClient(owner);
    const tours = await insertTours(owner, 2);
    const changes = { clientId: client.id, termEndDate: '2027-06-30', renewalPrice: '90.00' };

    const response = await updateInBulk(owner, tours, changes);

    expect(response.body.items).toMatchObject([changes, changes]);
  });

  it('leaves unselected tours unchanged', async () => {
    const owner = await createOwner();
    const [selectedTour, otherTour] = await insertTours(owner, 2);

    await updateInBulk(owner, [selectedTour], { isArchived: true });

    expect((await fetchTour(owner, otherTour)).isArchived).toBe(false);
  });

  it('changes nothing when one tour is missing', async () => {
    const owner = await createOwner();
    const [tour] = await insertTours(owner, 1);

    await updateInBulk(owner, [tour, { id: randomUUID() }], { termMonths: 6 }).expect(404);

    expect((await fetchTour(owner, tour)).termMonths).toBeNull();
  });

  it('accepts 5,000 tours in one request', async () => {
    const owner = await createOwner({ plan: 'studio' });
    const tours = await insertTours(owner, 5000);

    expect((await updateInBulk(owner, tours, { termMonths: 6 })).body.items).toHaveLength(5000);
  });
});

describe('POST /tours/bulk-delete', () => {
  it('deletes only the selected tours', async () => {
    const owner = await createOwner();
    const [first, , third] = await insertTours(owner, 3);

    await owner.post('/tours/bulk-delete').send({ tourIds: [first.id, third.id] });

    expect((await owner.get('/tours')).body.items).toMatchObject([{ title: 'Tour 2' }]);
  });
});
