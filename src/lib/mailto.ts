type MailDraft = { subject: string; body: string };

/** Builds an RFC 6068 URL. Every value is percent-encoded, so it cannot add a header. */
export function createMailtoUrl(address: string, draft?: MailDraft): string {
  const recipient = address.split('@').map(encodeURIComponent).join('@');
  if (!draft) return `mailto:${recipient}`;
  const encodedBody = encodeURIComponent(draft.body.replaceAll('\n', '\r\n'));
  return `mailto:${recipient}?subject=${encodeURIComponent(draft.subject)}&body=${encodedBody}`;
}
