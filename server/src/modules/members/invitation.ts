import type { MailMessage } from '../../mail/mailer.ts';

export function createInvitationText(studioName: string, email: string): string {
  return (
    `You are invited to join ${studioName} on Panokeep. Open the Panokeep app on your phone, ` +
    `continue with Google as ${email}, and tap “Join ${studioName}”.`
  );
}

export function createInvitationEmail(
  studioName: string,
  ownerName: string,
  email: string,
): MailMessage {
  return {
    to: email,
    subject: `${ownerName} invited you to ${studioName} on Panokeep`,
    text: createInvitationText(studioName, email),
    html: '',
  };
}
