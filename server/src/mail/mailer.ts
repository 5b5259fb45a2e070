import nodemailer from 'nodemailer';
import { z } from 'zod';
import type { Config } from '../config.ts';
import { SECOND_MS } from '../lib/clock.ts';

// nodemailer's default of 10 minutes would outlast a delivery's lease.
const SMTP_TIMEOUT_MS = 20 * SECOND_MS;

const mailErrorSchema = z.object({
  code: z.string().optional(),
  responseCode: z.number().optional(),
});

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  send(message: MailMessage): Promise<void>;
}

export function createMailer({ SMTP_URL, MAIL_FROM, PUBLIC_BASE_URL }: Config): Mailer | null {
  if (!SMTP_URL) return null;
  const from = MAIL_FROM ?? `Panokeep <no-reply@${new URL(PUBLIC_BASE_URL).hostname}>`;
  const transport = nodemailer.createTransport(
    {
      url: SMTP_URL,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from, headers: { 'Auto-Submitted': 'auto-generated' } },
  );
  return {
    async send(message) {
      await transport.sendMail(message);
    },
  };
}

/** The part of a send error that may be logged. Its message can quote the recipient's address. */
export function getMailErrorFields(error: unknown) {
  return mailErrorSchema.safeParse(error).data ?? {};
}
