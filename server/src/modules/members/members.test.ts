import { describe, expect, it } from 'vitest';
import { deliverAllAlerts } from '../../../dev/deliver-all-alerts.ts';
import { context, PUBLIC_BASE_URL } from '../../../test/context.ts';
import {
  createAgent,
  createMember,
  createTour,
  createUser,
  setStudioColumns,
} from '../../../test/factories.ts';
import { createInvite, createTeamOwner, listEmails, startOutage } from '../../../test/members.ts';
import { pairExtension } from '../../../test/pairing.ts';

async function createTeam() {
  const owner = await createTeamOwner({ email: 'zoe@example.com' });
  return { owner, member: await createMember(owner, { email: 'sam@example.com' }) };
}

function removeMember(user, member) {
  return user.delete(`/members/${member.userId}`);
}

describe('GET /members', () => {
  it.each(['owner', 'member'])('lists the owner first for the %s', async (role) => {
    const team = await createTeam();

    expect(await listEmails(team[role], '/members')).toEqual([
      'zoe@example.com',
      'sam@example.com',
    ]);
  });

  it("hides another studio's members", async () => {
    await createTeam();
    const outsider = await createTeamOwner();

    expect(await listEmails(outsider, '/members')).toEqual([outsider.email]);
  });

  it('still lists members after a downgrade', async () => {
    const { owner, member } = await createTeam();
    await setStudioColumns(owner, { plan: 'free' });

    expect(await listEmails(member, '/members')).toHaveLength(2);
  });

  it('refuses a user without a studio', async () => {
    expect((await (await createUser()).get('/members')).status).toBe(403);
  });
});

describe('DELETE /members/{id}', () => {
  it("ends the member's access on their next request", async () => {
    const { owner, member } = await createTeam();

    await removeMember(owner, member).expect(204);

    expect((await member.get('/tours')).status).toBe(401);
  });

  it("ends the member's calendar feed", async () => {
    const { owner, member } = await createTeam();
    const feedPath = (await member.post('/me/calendar-feed')).body.url.replace(PUBLIC_BASE_URL, '');
    await createAgent().get(feedPath).expect(200);

    await removeMember(owner, member);

    expect((await createAgent().get(feedPath)).status).toBe(404);
  });

  it("ends the member's extension token", async () => {
    const { owner, member } = await createTeam();
    const extension = await pairExtension(member);

    await removeMember(owner, member);

    expect((await extension.get('/extension/settings')).status).toBe(401);
  });

  it("drops the member's pending alerts and delivers the owner's", async () => {
    const { owner, member } = await createTeam();
    await owner.put('/me/push-token').send({ token: 'owner-device' });
    await member.put('/me/push-token').send({ token: 'member-device' });
    await startOutage(owner, await createTour(owner));

    await removeMember(owner, member);
    await deliverAllAlerts(context);

    expect(context.pushSender.pushes.map(({ token }) => token)).toEqual(['owner-device']);
    expect(context.mailer.messages.map(({ to }) => to)).toEqual(['zoe@example.com']);
  });

  it('keeps the tours that the member added', async () => {
    const { owner, member } = await createTeam();
    await createTour(member, { title: 'Smith loft' });

    await removeMember(owner, member);

    expect((await owner.get('/tours')).body.items).toMatchObject([{ title: 'Smith loft' }]);
  });

  it('lets the address be invited again', async () => {
    const { owner, member } = await createTeam();

    await removeMember(owner, member);

    expect((await createInvite(owner, member.email)).email).toBe('sam@example.com');
  });

  it('works after a downgrade', async () => {
    const { owner, member } = await createTeam();
    await setStudioColumns(owner, { plan: 'free' });

    expect((await removeMember(owner, member)).status).toBe(204);
  });

  it('refuses to remove the owner', async () => {
    const { owner } = await createTeam();

    expect((await removeMember(owner, owner)).body).toMatchObject({
      status: 409,
      code: 'owner_not_removable',
    });
  });

  it('returns 403 to a member', async () => {
    const { owner, member } = await createTeam();

    expect((await removeMember(await createMember(owner), member)).status).toBe(403);
  });

  it('returns 404 to an outsider', async () => {
    const { member } = await createTeam();

    expect((await removeMember(await createTeamOwner(), member)).status).toBe(404);
  });
});
