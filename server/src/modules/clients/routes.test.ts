import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { context } from '../../../test/context.ts';
import {
  createClient,
  createMember,
  createOwner,
  createTour,
  fetchTour,
  setStudioColumns,
  setTourColumns,
} from '../../../test/factories.ts';

async function createClientWithTour() {
  const owner = await createOwner();
  const client = await createClient(owner);
  const tour = await createTour(owner, { clientId: client.id });
  return { owner, client, tour };
}

function waitForBlockedQuery() {
  return vi.waitUntil(async () => {
    const { rowCount } = await context.pool.query(
      `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
    );
    return rowCount > 0;
  }, 10_000);
}

describe('POST /clients', () => {
  it('stores an empty contact field as null', async () => {
    const client = await createClient(await createOwner(), { email: '', phone: ' ' });

    expect(client).toMatchObject({ email: null, phone: null });
  });

  it('returns a field error for a malformed e-mail address', async () => {
    const owner = await createOwner();

    const response = await owner.post('/clients').send({ name: 'Oakline', email: 'oakline' });

    expect(response.body.errors[0].field).toBe('email');
  });

  it('returns 409 for a name that differs only in case and spacing', async () => {
    const owner = await createOwner();
    await createClient(owner, { name: 'Café Müller' });

    const response = await owner.post('/clients').send({ name: ' CAFÉ  müller' });

    expect(response.body.code).toBe('duplicate_client');
  });
});

describe('GET /clients', () => {
  it('lists clients by name, ignoring case', async () => {
    const owner = await createOwner();
    await createClient(owner, { name: 'Oakline' });
    await createClient(owner, { name: 'crestview' });

    const response = await owner.get('/clients');

    expect(response.body.items.map((client) => client.name)).toEqual(['crestview', 'Oakline']);
  });
});

describe('PATCH /clients/{id}', () => {
  it("shows a new name on the client's tours", async () => {
    const { owner, client, tour } = await createClientWithTour();

    await owner.patch(`/clients/${client.id}`).send({ name: 'Oakline Group' });

    expect((await fetchTour(owner, tour)).clientName).toBe('Oakline Group');
  });

  it('keeps the fields that are not sent', async () => {
    const owner = await createOwner();
    const client = await createClient(owner, { phone: '+1 555 0142' });

    const response = await owner.patch(`/clients/${client.id}`).send({ notes: 'Net 30' });

    expect(response.body).toMatchObject({ phone: '+1 555 0142', notes: 'Net 30' });
  });
});

describe('DELETE /clients/{id}', () => {
  it('deletes a client without tours', async () => {
    const owner = await createOwner();
    const client = await createClient(owner);

    await owner.delete(`/clients/${client.id}`).expect(204);

    expect((await owner.get('/clients')).body.items).toEqual([]);
  });

  it('returns 409 for a client with tours', async () => {
    const { owner, client } = await createClientWithTour();

    expect((await owner.delete(`/clients/${client.id}`)).body.code).toBe('client_has_tours');
  });

  it('moves the tours to the client in reassignTo', async () => {
    const { owner, client, tour } = await createClientWithTour();
    const newClient = await createClient(owner, { name: 'Crestview Homes' });

    await owner.delete(`/clients/${client.id}?reassignTo=${newClient.id}`).expect(204);

    expect((await fetchTour(owner, tour)).clientName).toBe('Crestview Homes');
  });

  it('leaves the tours without a client when reassignTo is none', async () => {
    const { owner, client, tour } = await createClientWithTour();

    await owner.delete(`/clients/${client.id}?reassignTo=none`).expect(204);

    expect((await fetchTour(owner, tour)).clientId).toBeNull();
  });

  it("does not deadlock with a job that locks the client's tours in id order", async () => {
    const { owner, client, tour } = await createClientWithTour();
    const otherTour = await createTour(owner, { clientId: client.id });
    const [firstId, secondId] = [tour.id, otherTour.id].sort();
    // Rewrites the first row, so that a scan reaches it last.
    await setTourColumns({ id: firstId }, { clientId: null });
    await setTourColumns({ id: firstId }, { clientId: client.id });
    const job = await context.pool.connect();
    onTestFinished(() => job.release(true));
    await job.query('begin');
    await job.query('select from tours where id = $1 for no key update', [firstId]);

    const deletion = Promise.resolve(owner.delete(`/clients/${client.id}?reassignTo=none`));
    await waitForBlockedQuery();
    await job.query('select from tours where id = $1 for no key update', [secondId]);
    await job.query('commit');

    expect((await deletion).status).toBe(204);
  });

  it('returns 400 when reassignTo is the deleted client', async () => {
    const { owner, client } = await createClientWithTour();

    expect((await owner.delete(`/clients/${client.id}?reassignTo=${client.id}`)).status).toBe(400);
  });
});

describe.each([
  ['post', '/clients', 201],
  ['patch', '/clients/{id}', 200],
  ['delete', '/clients/{id}', 204],
])('%s %s', (method, path, successStatus) => {
  it.each([
    ['member', 'studio', successStatus],
    ['member', 'pro', 402],
    ['owner', 'free', 402],
  ])('answers the %s on the %s plan with %i', async (role, plan, expectedStatus) => {
    const owner = await createOwner({ plan: 'studio' });
    const client = await createClient(owner);
    const caller = role === 'owner' ? owner : await createMember(owner);
    await setStudioColumns(owner, { plan });

    const response = await caller[method](path.replace('{id}', client.id)).send({ name: 'New' });

    expect(response.status).toBe(expectedStatus);
  });
});

describe('after a downgrade', () => {
  async function createDowngradedStudio() {
    const studio = await createClientWithTour();
    await setStudioColumns(studio.owner, { plan: 'free' });
    return studio;
  }

  it('still lists the clients', async () => {
    const { owner } = await createDowngradedStudio();

    expect((await owner.get('/clients')).body.items).toHaveLength(1);
  });

  it('saves a tour that keeps its client', async () => {
    const { owner, client, tour } = await createDowngradedStudio();

    const response = await owner.patch(`/tours/${tour.id}`).send({ clientId: client.id });

    expect(response.status).toBe(200);
  });

  it('returns 402 when a client is assigned to another tour', async () => {
    const { owner, client } = await createDowngradedStudio();
    const tour = await createTour(owner);

    const response = await owner.patch(`/tours/${tour.id}`).send({ clientId: client.id });

    expect(response.status).toBe(402);
  });
});
