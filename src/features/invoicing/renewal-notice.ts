import { type CalendarDate, formatLongDate } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import { formatCount, pluralize } from '@/lib/pluralize';

import { type Charge, sumCharges } from './charges';

type RenewalNotice = { subject: string; body: string };

type NoticeInput = {
  charges: Charge[];
  clientName: string | null;
  studioName: string;
  today: CalendarDate;
};

/** Writes the plain-text e-mail for one client's charges. */
export function createRenewalNotice(input: NoticeInput): RenewalNotice {
  const { charges, clientName, studioName, today } = input;
  const tourTitles = [...new Map(charges.map(({ tour }) => [tour.id, tour.title])).values()];
  const tourCount = tourTitles.length;
  const isRenewed = charges.every((charge) => charge.renewal !== null);
  const yourTours = `your virtual ${pluralize(tourCount, 'tour')}`;

  const paragraphs = [
    clientName ? `Hello ${clientName},` : 'Hello,',
    isRenewed
      ? `We have renewed the hosting for ${yourTours}:`
      : `The hosting for ${yourTours} is due for renewal:`,
    ...charges.map((charge) => describeCharge(charge, today)),
    describeTotal(charges),
    isRenewed
      ? 'Please reply if you have any questions about this renewal.'
      : `Please reply to confirm the renewal, or let us know if you no longer need ${pluralize(tourCount, 'this tour', 'any of these tours')}.`,
    `Thank you,\n${studioName}`,
  ];

  return {
    subject: `Hosting renewal for ${tourCount === 1 ? tourTitles[0] : `${tourCount} virtual tours`}`,
    body: paragraphs.filter((paragraph) => paragraph !== null).join('\n\n'),
  };
}

function describeCharge(charge: Charge, today: CalendarDate): string {
  const { tour, renewal, price } = charge;
  const label =
    renewal === null && tour.termMonths !== null
      ? `Renewal for ${formatCount(tour.termMonths, 'month')}`
      : 'Renewal';
  const lines = [
    tour.title,
    tour.url,
    describeTerm(charge, today),
    `${label}: ${price ? formatMoney(price) : 'price to be confirmed'}`,
  ];
  return lines.filter((line) => line !== null).join('\n');
}

function describeTerm({ tour, renewal }: Charge, today: CalendarDate): string | null {
  if (renewal) {
    return `Renewed from ${formatLongDate(renewal.previousEnd)} to ${formatLongDate(renewal.newEnd)}`;
  }
  if (tour.termEndDate === null) return null;
  return `Term ${tour.termEndDate < today ? 'ended' : 'ends'} on ${formatLongDate(tour.termEndDate)}`;
}

function describeTotal(charges: Charge[]): string | null {
  const totals = sumCharges(charges);
  if (totals.length === 0) return null;
  const isComplete = charges.every((charge) => charge.price !== null);
  return `${isComplete ? 'Total' : 'Total so far'}: ${totals.map(formatMoney).join(' + ')}`;
}
