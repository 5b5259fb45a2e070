import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';
import { createMailer } from '../src/mail/mailer.ts';
import { context } from './context.ts';

/** Points the production mailer at a loopback SMTP server, which stops when the test ends. */
export async function startSmtpServer() {
  const mailbox = { emails: [], isFull: false };
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, callback) {
      const error = Object.assign(new Error(`${address} is over quota`), { responseCode: 452 });
      callback(mailbox.isFull ? error : null);
    },
    async onData(stream, _session, callback) {
      mailbox.emails.push(await PostalMime.parse(await buffer(stream)));
      callback();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise((resolve) => smtpServer.close(resolve)));

  const SMTP_URL = `smtp://127.0.0.1:${listener.address().port}`;
  context.mailer = createMailer({ ...context.config, SMTP_URL });
  return mailbox;
}
