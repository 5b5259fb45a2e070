import type { MailMessage } from '../../mail/mailer.ts';
import { renderEmail } from '../../mail/render-email.ts';

function describeJoining(studioName: string, email: string): string {
  return `Open the Panokeep app on your phone, continue with Google as ${email}, and tap “Join ${studioName}”.`;
}

export function createInvitationText(studioName: string, email: string): string {
  return `You are invited to join ${studioName} on Panokeep. ${describeJoining(studioName, email)}`;
}

export function createInvitationEmail(
  studioName: string,
  ownerName: string,
  email: string,
): MailMessage {
  return renderEmail(email, {
    subject: `${ownerName} invited you to ${studioName} on Panokeep`,
    heading: `Join ${studioName}`,
    paragraphs: [
      `${ownerName} invited you to the team on Panokeep, where ${studioName} keeps its virtual tours, clients and renewal dates.`,
      describeJoining(studioName, email),
    ],
    footer: `You received this because ${ownerName} entered your address. If you did not expect it, ignore it: nothing happens unless you join.`,
  });
}
