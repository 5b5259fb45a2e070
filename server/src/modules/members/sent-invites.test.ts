import { describe, expect, it } from 'vitest';
import { captureLogLines } from '../../../test/alerts.ts';
import { context } from '../../../test/context.ts';
import {
  createMember,
  createOwner,
  createUser,
  setStudioColumns,
} from '../../../test/factories.ts';
import { createInvite, createTeamOwner, listEmails, postInvite } from '../../../test/members.ts';
import { startSmtpServer } from '../../../test/smtp-server.ts';

function inviteMany(owner, inviteCount) {
  return Promise.all(
    Array.from({ length: inviteCount }, (_, index) =>
      postInvite(owner, `shooter${index}@example.com`),
    ),
  );
}

describe('POST /invites', () => {
  it('stores the address trimmed and in lower case', async () => {
    const owner = await createTeamOwner();

    await createInvite(owner, ' Jo@Example.COM ');

    expect(await listEmails(owner, '/invites')).toEqual(['jo@example.com']);
  });

  it('e-mails the invitation over SMTP', async () => {
    const mailbox = await startSmtpServer();
    const owner = await createTeamOwner({ email: 'maya.chen@example.com', name: 'Café Lens' });

    const invite = await createInvite(owner);

    expect(invite.isEmailSent).toBe(true);
    expect(mailbox.emails).toMatchObject([
      {
        to: [{ address: 'jo@example.com' }],
        subject: 'Maya Chen invited you to Café Lens on Panokeep',
        text: expect.stringContaining('as jo@example.com, and tap “Join Café Lens”'),
      },
    ]);
  });

  it("keeps markup in the studio's name as text", async () => {
    await createInvite(await createTeamOwner({ name: '<b>Lens</b>' }));

    expect(context.mailer.messages[0].html).toContain('Join &lt;b&gt;Lens&lt;/b&gt;');
    expect(context.mailer.messages[0].html).not.toContain('<b>Lens');
  });

  it('returns a text to share', async () => {
    expect((await createInvite(await createTeamOwner())).shareText).toBe(
      'You are invited to join North Lens on Panokeep. Open the Panokeep app on your phone, continue with Google as jo@example.com, and tap “Join North Lens”.',
    );
  });

  it('logs a refused e-mail without the address', async () => {
    const logLines = captureLogLines();
    const mailbox = await startSmtpServer();
    mailbox.isFull = true;

    await createInvite(await createTeamOwner());

    expect(logLines.join()).toContain('Invitation e-mail failed');
    expect(logLines.join()).not.toContain('jo@example.com');
  });

  it('keeps the invite when the SMTP server refuses the e-mail', async () => {
    const owner = await createTeamOwner();
    const mailbox = await startSmtpServer();
    mailbox.isFull = true;

    await createInvite(owner);

    expect((await owner.get('/invites')).body.items).toMatchObject([
      { email: 'jo@example.com', isEmailSent: false },
    ]);
  });

  it('keeps the invite when no mail server is configured', async () => {
    context.mailer = null;

    expect((await createInvite(await createTeamOwner())).isEmailSent).toBe(false);
  });

  it.each(['jo', 'jo@example.com, al@example.com', 'jo@example.com\r\nBcc: al@example.com'])(
    'gives a field error for %j',
    async (email) => {
      const response = await postInvite(await createTeamOwner(), email);

      expect(response.body).toMatchObject({ status: 400, errors: [{ field: 'email' }] });
    },
  );

  it('refuses an address that is already invited', async () => {
    const owner = await createTeamOwner();
    await createInvite(owner);

    expect((await postInvite(owner, 'JO@example.com')).body).toMatchObject({
      status: 409,
      code: 'already_invited',
    });
  });

  it("refuses a member's address", async () => {
    const owner = await createTeamOwner();
    const member = await createMember(owner);

    expect((await postInvite(owner, member.email)).body).toMatchObject({
      status: 409,
      code: 'already_member',
    });
  });

  it.each([
    ['Free', { plan: 'free' }],
    ['Pro', { plan: 'pro' }],
    ['an expired Studio plan', { plan: 'studio', planExpiresAt: new Date('2027-01-01') }],
  ])('returns 402 on %s', async (_, columns) => {
    const response = await postInvite(await createOwner(columns));

    expect(response.body).toMatchObject({
      status: 402,
      detail: 'Members come with the Studio plan.',
    });
  });

  it('stops at ten people, owner and members included, under simultaneous invites', async () => {
    const owner = await createTeamOwner();
    await createMember(owner);

    const responses = await inviteMany(owner, 20);

    expect(responses.filter(({ status }) => status === 402)).toHaveLength(12);
    expect(await listEmails(owner, '/invites')).toHaveLength(8);
  });

  it('refuses a member', async () => {
    expect((await postInvite(await createMember(await createTeamOwner()))).status).toBe(403);
  });

  it('refuses a user without a studio', async () => {
    expect((await postInvite(await createUser())).status).toBe(403);
  });
});

describe('GET /invites', () => {
  it('lists the pending invites for a member', async () => {
    const owner = await createTeamOwner();
    await createInvite(owner);

    expect(await listEmails(await createMember(owner), '/invites')).toEqual(['jo@example.com']);
  });

  it("hides another studio's invites", async () => {
    await createInvite(await createTeamOwner());

    expect(await listEmails(await createTeamOwner(), '/invites')).toEqual([]);
  });
});

describe('POST /invites/{id}/resend', () => {
  it('sends an e-mail that failed before', async () => {
    const owner = await createTeamOwner();
    const mailbox = await startSmtpServer();
    mailbox.isFull = true;
    const invite = await createInvite(owner);
    mailbox.isFull = false;

    await owner.post(`/invites/${invite.id}/resend`).expect(204);

    expect(mailbox.emails).toHaveLength(1);
    expect((await owner.get('/invites')).body.items[0].isEmailSent).toBe(true);
  });

  it('returns 503 when the e-mail fails', async () => {
    const owner = await createTeamOwner();
    const invite = await createInvite(owner);
    const mailbox = await startSmtpServer();
    mailbox.isFull = true;

    expect((await owner.post(`/invites/${invite.id}/resend`)).body).toMatchObject({
      status: 503,
      code: 'email_unavailable',
    });
  });

  it('returns 402 after a downgrade', async () => {
    const owner = await createTeamOwner();
    const invite = await createInvite(owner);
    await setStudioColumns(owner, { plan: 'pro' });

    expect((await owner.post(`/invites/${invite.id}/resend`)).status).toBe(402);
  });
});

describe('DELETE /invites/{id}', () => {
  it('frees a seat in a full studio', async () => {
    const owner = await createTeamOwner();
    const [{ body: invite }] = await inviteMany(owner, 9);

    await owner.delete(`/invites/${invite.id}`).expect(204);

    expect((await postInvite(owner)).status).toBe(201);
  });

  it('lets the address be invited again', async () => {
    const owner = await createTeamOwner();
    await owner.delete(`/invites/${(await createInvite(owner)).id}`);

    expect((await postInvite(owner)).status).toBe(201);
  });

  it('works after a downgrade', async () => {
    const owner = await createTeamOwner();
    const invite = await createInvite(owner);
    await setStudioColumns(owner, { plan: 'free' });

    await owner.delete(`/invites/${invite.id}`);

    expect(await listEmails(owner, '/invites')).toEqual([]);
  });
});

describe.each([
  ['post', '/resend'],
  ['delete', ''],
])('access to %s /invites/{id}%s', (method, suffix) => {
  it('returns 403 to a member', async () => {
    const owner = await createTeamOwner();
    const invite = await createInvite(owner);
    const member = await createMember(owner);

    expect((await member[method](`/invites/${invite.id}${suffix}`)).status).toBe(403);
  });

  it('returns 404 to an outsider', async () => {
    const invite = await createInvite(await createTeamOwner());
    const outsider = await createTeamOwner();

    expect((await outsider[method](`/invites/${invite.id}${suffix}`)).status).toBe(404);
  });
});
