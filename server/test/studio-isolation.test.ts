import { beforeEach, describe, expect, it } from 'vitest';
import { routes } from '../src/routes.ts';
import { createAgent, createClient, createOwner, createTour, createUser } from './factories.ts';

const ANY_ID = '11111111-2222-4333-8444-555555555555';

function listRoutes(...accessLevels) {
  return routes
    .filter((route) => accessLevels.includes(route.access))
    .map((route) => [route.method, route.path.replace(/\{\w+\}/g, ANY_ID)]);
}

describe('without credentials', () => {
  it.each(listRoutes('user', 'member', 'owner', 'importer'))(
    '%s %s returns 401',
    async (method, path) => {
      expect((await createAgent()[method](path)).status).toBe(401);
    },
  );
});

describe('a user without a studio', () => {
  it.each(listRoutes('member', 'owner', 'importer'))(
    'gets 403 from %s %s',
    async (method, path) => {
      expect((await (await createUser())[method](path)).status).toBe(403);
    },
  );
});

describe("an outsider who sends another studio's ids", () => {
  let outsider;
  let ids;

  beforeEach(async () => {
    const owner = await createOwner();
    const client = await createClient(owner);
    const tour = await createTour(owner, { termEndDate: '2026-01-20', termMonths: 12 });
    const { body } = await owner
      .post(`/tours/${tour.id}/renewals`)
      .send({ previousEnd: '2026-01-20' });
    outsider = await createOwner();
    ids = {
      $client: client.id,
      $tour: tour.id,
      $renewal: body.renewal.id,
      $ownClient: (await createClient(outsider, { name: 'Own client' })).id,
      $ownTour: (await createTour(outsider, { title: 'Own tour' })).id,
    };
  });

  function substituteIds(text) {
    return text.replace(/\$\w+/g, (name) => ids[name]);
  }

  it.each([
    ['get', '/tours/$tour', {}],
    ['patch', '/tours/$tour', { title: 'Changed' }],
    ['delete', '/tours/$tour', {}],
    ['post', '/tours', { url: 'https://tours.example/a', title: 'A', clientId: '$client' }],
    ['patch', '/tours/$ownTour', { clientId: '$client' }],
    ['post', '/tours/bulk-update', { tourIds: ['$ownTour', '$tour'], changes: { termMonths: 1 } }],
    ['post', '/tours/bulk-update', { tourIds: ['$ownTour'], changes: { clientId: '$client' } }],
    ['post', '/tours/bulk-delete', { tourIds: ['$tour'] }],
    ['get', '/tours/$tour/renewals', {}],
    ['post', '/tours/$tour/renewals', { previousEnd: '2027-01-20' }],
    ['post', '/renewals', { items: [{ tourId: '$tour', previousEnd: '2027-01-20' }] }],
    ['post', '/renewals/undo', { renewalIds: ['$renewal'] }],
    ['put', '/invoice-statuses', { tours: [{ id: '$tour', invoiceStatus: 'paid' }] }],
    ['put', '/invoice-statuses', { renewals: [{ id: '$renewal', invoiceStatus: 'paid' }] }],
    ['get', '/clients/$client', {}],
    ['patch', '/clients/$client', { name: 'Changed' }],
    ['delete', '/clients/$client', {}],
    ['delete', '/clients/$ownClient?reassignTo=$client', {}],
  ])('gets 404 from %s %s %j', async (method, path, body) => {
    const request = outsider[method](substituteIds(path));

    const response = await request.send(JSON.parse(substituteIds(JSON.stringify(body))));

    expect(response.status).toBe(404);
  });

  it('lists only its own tours', async () => {
    expect((await outsider.get('/tours')).body.items).toMatchObject([{ title: 'Own tour' }]);
  });

  it('lists only its own clients', async () => {
    expect((await outsider.get('/clients')).body.items).toMatchObject([{ name: 'Own client' }]);
  });

  it("does not get the other studio's tour defaults", async () => {
    expect((await outsider.get('/tour-defaults')).body.termMonths).toBeNull();
  });
});
