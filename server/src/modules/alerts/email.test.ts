import { beforeEach, describe, expect, it } from 'vitest';
import {
  captureLogLines,
  insertOfflineTours,
  insertRemindedTours,
  runDelivery,
} from '../../../test/alerts.ts';
import { context } from '../../../test/context.ts';
import { createClient, createMember, createOwner, createUser } from '../../../test/factories.ts';
import { startSmtpServer } from '../../../test/smtp-server.ts';
import { pendingDeliveries } from '../../db/schema/alerts.ts';
import { createMailer } from '../../mail/mailer.ts';

let owner;
let mailbox;

beforeEach(async () => {
  owner = await createOwner({ plan: 'studio', email: 'maya@example.com' });
  mailbox = await startSmtpServer();
});

function getReceivedAddresses() {
  return mailbox.emails.map((email) => email.to[0].address);
}

describe('an alert e-mail', () => {
  it('arrives over SMTP with the reminder as its subject', async () => {
    const client = await createClient(owner);
    await insertRemindedTours(owner, 1, { title: 'Café Müller', clientId: client.id });

    await runDelivery();

    expect(mailbox.emails).toMatchObject([
      {
        from: { address: 'no-reply@panokeep.example' },
        to: [{ address: 'maya@example.com' }],
        subject: "Tour 'Café Müller' ends in 7 days — invoice Oakline Realty.",
      },
    ]);
  });

  it.each(['text', 'html'])('describes every alert in its %s part', async (part) => {
    const [tour] = await insertRemindedTours(owner, 1);
    await insertOfflineTours(owner, 1);

    await runDelivery();

    expect(mailbox.emails[0][part]).toContain('The hosting term ends on January 17, 2027.');
    expect(mailbox.emails[0][part]).toContain('the page was not found');
    expect(mailbox.emails[0][part]).toContain(tour.url);
  });

  it('shows markup in a title as text', async () => {
    await insertRemindedTours(owner, 1, { title: '<b>Loft</b>' });

    await runDelivery();

    expect(mailbox.emails[0].html).toContain('&lt;b&gt;Loft&lt;/b&gt;');
    expect(mailbox.emails[0].html).not.toContain('<b>');
  });

  it('lists 50 alerts and counts the rest', async () => {
    await insertOfflineTours(owner, 200);

    await runDelivery();

    expect(mailbox.emails[0].html.match(/<h2/g)).toHaveLength(50);
    expect(mailbox.emails[0].text).toContain('See 150 more under Alerts in the app.');
  });

  it('is sent on the next run after the SMTP server refuses it', async () => {
    await insertRemindedTours(owner, 1);
    mailbox.isFull = true;
    await runDelivery();

    mailbox.isFull = false;
    await runDelivery();

    expect(getReceivedAddresses()).toEqual(['maya@example.com']);
  });

  it('has its refusal logged without the address', async () => {
    const logLines = captureLogLines();
    await insertRemindedTours(owner, 1);
    mailbox.isFull = true;

    await runDelivery();

    expect(JSON.parse(logLines[0])).toMatchObject({ code: 'EENVELOPE', responseCode: 452 });
    expect(logLines.join()).not.toContain('maya');
  });
});

describe('the e-mail switch', () => {
  it('is on by default', async () => {
    const response = await owner.get('/me/email-alerts');

    expect(response.body).toEqual({ isAvailable: true, isEnabled: true });
  });

  it('stops e-mail for that user only', async () => {
    const member = await createMember(owner);
    await member.put('/me/email-alerts').send({ isEnabled: false }).expect(200);
    await insertRemindedTours(owner, 1);

    await runDelivery();

    expect(getReceivedAddresses()).toEqual(['maya@example.com']);
  });

  it('stops an e-mail that was already pending', async () => {
    await insertRemindedTours(owner, 1);

    await owner.put('/me/email-alerts').send({ isEnabled: false });
    await runDelivery();

    expect(mailbox.emails).toEqual([]);
  });

  it('can be turned on again', async () => {
    await owner.put('/me/email-alerts').send({ isEnabled: false });

    const response = await owner.put('/me/email-alerts').send({ isEnabled: true });

    expect(response.body).toEqual({ isAvailable: true, isEnabled: true });
  });

  it.each(['get', 'put'])('refuses %s from a user with no studio', async (method) => {
    const user = await createUser();

    await user[method]('/me/email-alerts').expect(403);
  });
});

describe('without SMTP_URL', () => {
  beforeEach(() => {
    context.mailer = createMailer({ ...context.config, SMTP_URL: undefined });
  });

  it('e-mail alerts are unavailable', async () => {
    const response = await owner.get('/me/email-alerts');

    expect(response.body).toEqual({ isAvailable: false, isEnabled: false });
  });

  it('the switch cannot be turned on', async () => {
    await owner.put('/me/email-alerts').send({ isEnabled: true }).expect(409);
  });

  it('no backlog builds up', async () => {
    await insertRemindedTours(owner, 1);

    await runDelivery();

    expect(await context.db.$count(pendingDeliveries)).toBe(0);
  });
});
