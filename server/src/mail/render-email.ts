import { renderTemplate } from '../lib/templates.ts';
import type { MailMessage } from './mailer.ts';

interface EmailLink {
  label: string;
  url: string;
}

export interface EmailItem {
  badge: { label: string; tone: 'danger' | 'warning' };
  title: string;
  description: string;
  link: EmailLink;
}

/** Every field is plain text. The layout escapes it. */
interface EmailContent {
  subject: string;
  heading: string;
  paragraphs: string[];
  items?: EmailItem[];
  /** A paragraph below the items. */
  note?: string;
  button?: EmailLink;
  /** Why the reader receives this message. */
  footer: string;
}

function formatLink({ label, url }: EmailLink): string {
  return `${label}: ${url}`;
}

function renderText({ heading, paragraphs, items = [], note, button, footer }: EmailContent) {
  const itemBlocks = items.map(({ badge, title, description, link }) =>
    [`${title} (${badge.label})`, description, formatLink(link)].join('\n'),
  );
  return [heading, ...paragraphs, ...itemBlocks, note, button && formatLink(button), footer]
    .filter(Boolean)
    .join('\n\n');
}

export function renderEmail(to: string, content: EmailContent): MailMessage {
  return {
    to,
    subject: content.subject,
    text: renderText(content),
    html: renderTemplate('email', content),
  };
}
