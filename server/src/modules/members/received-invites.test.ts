import { describe, expect, it } from 'vitest';
import {
  createMember,
  createOwner,
  createTour,
  createUser,
  setStudioColumns,
} from '../../../test/factories.ts';
import { createInvite, createTeamOwner, INVITED_EMAIL, listEmails } from '../../../test/members.ts';

async function createInvitedUser() {
  const owner = await createTeamOwner({ email: 'maya.chen@example.com' });
  const invite = await createInvite(owner);
  return { owner, invite, user: await createUser({ email: INVITED_EMAIL }) };
}

function acceptInvite(user, invite) {
  return user.post(`/me/invites/${invite.id}/accept`);
}

async function listReceivedInvites(user) {
  return (await user.get('/me/invites').expect(200)).body.items;
}

describe('GET /me/invites', () => {
  it('offers the studio to the invited address', async () => {
    const { invite, user } = await createInvitedUser();

    expect(await listReceivedInvites(user)).toEqual([
      { id: invite.id, studioName: 'North Lens', ownerName: 'Maya Chen', refusalReason: null },
    ]);
  });

  it('matches the address in any letter case', async () => {
    await createInvite(await createTeamOwner(), 'JO@example.com');

    expect(await listReceivedInvites(await createUser({ email: 'Jo@Example.com' }))).toHaveLength(
      1,
    );
  });

  it('offers nothing to another address', async () => {
    await createInvitedUser();

    expect(await listReceivedInvites(await createUser())).toEqual([]);
  });

  it('tells someone with a studio why they cannot join', async () => {
    await createInvite(await createTeamOwner());

    const [invite] = await listReceivedInvites(await createOwner({ email: INVITED_EMAIL }));

    expect(invite.refusalReason).toContain('An account belongs to one studio');
  });

  it('says when the inviting studio no longer has the Studio plan', async () => {
    const { owner, user } = await createInvitedUser();
    await setStudioColumns(owner, { planExpiresAt: new Date('2027-01-01') });

    const [invite] = await listReceivedInvites(user);

    expect(invite.refusalReason).toContain('North Lens is no longer on the Studio plan');
  });
});

describe('POST /me/invites/{id}/accept', () => {
  it('makes the user a member', async () => {
    const { owner, invite, user } = await createInvitedUser();

    await acceptInvite(user, invite).expect(200);

    expect((await user.get('/me')).body).toMatchObject({
      role: 'member',
      studioId: owner.studioId,
    });
  });

  it("gives access to the studio's tours with the same token", async () => {
    const { owner, invite, user } = await createInvitedUser();
    await createTour(owner, { title: 'Smith loft' });

    await acceptInvite(user, invite);

    expect((await user.get('/tours')).body.items).toMatchObject([{ title: 'Smith loft' }]);
  });

  it('closes the invite', async () => {
    const { owner, invite, user } = await createInvitedUser();

    await acceptInvite(user, invite);

    expect(await listEmails(owner, '/invites')).toEqual([]);
  });

  it('returns 404 for a revoked invite', async () => {
    const { owner, invite, user } = await createInvitedUser();
    await owner.delete(`/invites/${invite.id}`);

    expect((await acceptInvite(user, invite)).status).toBe(404);
  });

  it("returns 404 for another address's invite", async () => {
    const { invite } = await createInvitedUser();

    expect((await acceptInvite(await createUser(), invite)).status).toBe(404);
  });

  it.each([
    ['an owner', () => createOwner({ email: INVITED_EMAIL })],
    ['a member', async () => createMember(await createTeamOwner(), { email: INVITED_EMAIL })],
  ])('refuses %s of another studio and keeps the invite', async (_, createCaller) => {
    const owner = await createTeamOwner();
    const invite = await createInvite(owner);

    const response = await acceptInvite(await createCaller(), invite);

    expect(response.body).toMatchObject({ status: 409, code: 'already_in_studio' });
    expect(await listEmails(owner, '/invites')).toEqual(['jo@example.com']);
  });

  it('refuses after a downgrade', async () => {
    const { owner, invite, user } = await createInvitedUser();
    await setStudioColumns(owner, { plan: 'pro' });

    expect((await acceptInvite(user, invite)).body).toMatchObject({
      status: 409,
      code: 'team_plan_ended',
    });
  });

  it('joins one of two studios that are accepted at once', async () => {
    const { invite, user } = await createInvitedUser();
    const otherInvite = await createInvite(await createTeamOwner());

    const responses = await Promise.all([
      acceptInvite(user, invite),
      acceptInvite(user, otherInvite),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});

describe('DELETE /me/invites/{id}', () => {
  it('closes the invite', async () => {
    const { owner, invite, user } = await createInvitedUser();

    await user.delete(`/me/invites/${invite.id}`).expect(204);

    expect(await listEmails(owner, '/invites')).toEqual([]);
  });

  it("returns 404 for another address's invite", async () => {
    const { invite } = await createInvitedUser();

    expect((await (await createUser()).delete(`/me/invites/${invite.id}`)).status).toBe(404);
  });
});
