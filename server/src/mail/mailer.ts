import nodemailer from 'nodemailer';
import type { Config } from '../config.ts';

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
  const transport = nodemailer.createTransport(SMTP_URL, { from });
  return {
    async send(message) {
      await transport.sendMail(message);
    },
  };
}
