import { openLink } from '@/components';
import { createMailtoUrl } from '@/lib/mailto';

export function openEmail(address: string): void {
  openLink(createMailtoUrl(address), 'No mail app is set up on this phone.');
}

export function openDialer(phone: string): void {
  // Text after the number, such as "ext. 12", must not add its digits to it.
  const number = /\+?\d[\d\s()./-]*/.exec(phone.replace('(0)', ''))?.[0].replace(/[^+\d]/g, '');
  openLink(`tel:${number ?? ''}`, "This device can't make calls.");
}
