import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { context } from '../../../test/context.ts';
import {
  createAgent,
  createClient,
  createMember,
  createOwner,
  createTour,
  createUser,
  setStudioColumns,
  setTourColumns,
} from '../../../test/factories.ts';
import { createInvite, createTeamOwner, listEmails, startOutage } from '../../../test/members.ts';
import { pairExtension } from '../../../test/pairing.ts';
import { healthChecks } from '../../db/schema/health-checks.ts';
import { invites } from '../../db/schema/members.ts';
import { deliverAlerts } from '../alerts/deliver-alerts.ts';
import { createPushSender } from '../alerts/push-sender.ts';
import { createThumbnail } from '../thumbnails/service.ts';

async function countRowsByTable() {
  const { rows: tables } = await context.pool.query(
    `select tablename as name, format('select count(*)::int from %I', tablename) as statement
     from pg_tables where schemaname = 'public'`,
  );
  const rowCounts = {};
  for (const { name, statement } of tables) {
    rowCounts[name] = (await context.pool.query(statement)).rows[0].count;
  }
  return rowCounts;
}

async function createRenewedTour(user, fields = {}) {
  const tour = await createTour(user, { termEndDate: '2027-03-01', termMonths: 12, ...fields });
  await user.post(`/tours/${tour.id}/renewals`).send({ previousEnd: '2027-03-01' }).expect(201);
  return tour;
}

/** Returns the owner of a studio that has a row in every table. */
async function createPopulatedStudio() {
  const owner = await createTeamOwner();
  const member = await createMember(owner);
  await owner.post('/billing/verify').send(context.store.issueReceipt('studio'));
  await createInvite(owner);

  const idToken = await context.identityProvider.issueIdToken(member.email);
  await createAgent().post('/auth/google').send({ idToken });
  const pushToken = randomUUID();
  await member.put('/me/push-token').send({ token: pushToken });
  await member.post('/me/calendar-feed');
  await pairExtension(member);
  await member.post('/pairing-codes');

  const tour = await createRenewedTour(member, { clientId: (await createClient(owner)).id });
  const images = { largeImage: Buffer.from('large'), smallImage: Buffer.from('small') };
  await setTourColumns(tour, {
    thumbnailId: await createThumbnail(context, owner.studioId, images),
  });
  await context.db
    .insert(healthChecks)
    .values({ tourId: tour.id, checkedAt: context.clock.now(), result: 'failed' });
  await startOutage(owner, tour);
  const pushSender = createPushSender(context.db, context.clock);
  await deliverAlerts({ ...context, pushSender }, 'push');
  return owner;
}

function listTables(rowCounts, isMatch) {
  return Object.keys(rowCounts).filter((tableName) => isMatch(rowCounts[tableName]));
}

describe("an owner's deletion", () => {
  // A new table fails this test until createPopulatedStudio fills it, so the others cover it too.
  it('is tested with a row in every table', async () => {
    await createPopulatedStudio();

    expect(listTables(await countRowsByTable(), (rowCount) => rowCount === 0)).toEqual([]);
  });

  it('leaves no row in any table', async () => {
    const owner = await createPopulatedStudio();

    await owner.delete('/me').expect(204);

    expect(listTables(await countRowsByTable(), (rowCount) => rowCount > 0)).toEqual([]);
  });

  it('keeps every row of another studio', async () => {
    await createPopulatedStudio();
    const expectedRowCounts = await countRowsByTable();
    const owner = await createPopulatedStudio();

    await owner.delete('/me');

    expect(await countRowsByTable()).toEqual(expectedRowCounts);
  });

  it('signs the members out', async () => {
    const owner = await createTeamOwner();
    const member = await createMember(owner);

    await owner.delete('/me');

    expect((await member.get('/me')).status).toBe(401);
  });

  it('frees the slug', async () => {
    await (await createOwner({ plan: 'free', slug: 'north-lens' })).delete('/me');

    expect((await (await createUser()).get('/slugs/north-lens')).status).toBe(200);
  });
});

describe("a member's deletion", () => {
  it('removes only the member', async () => {
    const owner = await createTeamOwner();
    const teammate = await createMember(owner);

    await (await createMember(owner)).delete('/me').expect(204);

    expect(await listEmails(owner, '/members')).toEqual([owner.email, teammate.email]);
  });

  it("keeps the member's tours and renewals", async () => {
    const owner = await createTeamOwner();
    const member = await createMember(owner);
    const tour = await createRenewedTour(member);

    await member.delete('/me');

    expect((await owner.get(`/tours/${tour.id}/renewals`)).body.items).toMatchObject([
      { newEnd: '2028-03-01' },
    ]);
  });

  it("erases the member's address from the invite that they accepted", async () => {
    const invite = await createInvite(await createTeamOwner());
    const member = await createUser({ email: invite.email });
    await member.post(`/me/invites/${invite.id}/accept`).expect(200);

    await member.delete('/me');

    expect(await context.db.$count(invites)).toBe(0);
  });

  it("keeps another studio's invite, so that they can join it afterwards", async () => {
    const { email } = await createInvite(await createTeamOwner());

    await (await createMember(await createTeamOwner(), { email })).delete('/me');

    const newUser = await createUser({ email });
    expect((await newUser.get('/me/invites')).body.items).toMatchObject([{ refusalReason: null }]);
  });

  it('works while the member is read-only', async () => {
    const owner = await createTeamOwner();
    const member = await createMember(owner);
    await setStudioColumns(owner, { plan: 'free' });

    expect((await member.delete('/me')).status).toBe(204);
  });
});

describe('DELETE /me', () => {
  it('deletes a user without a studio', async () => {
    const user = await createUser();

    await user.delete('/me').expect(204);

    expect((await user.get('/me')).status).toBe(401);
  });

  it('refuses a caller who is not signed in', async () => {
    expect((await createAgent().delete('/me')).status).toBe(401);
  });
});
