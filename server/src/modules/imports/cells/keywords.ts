import type { InvoiceStatus, TourRow } from '../../../db/schema/tours.ts';
import { TOUR_HOSTS, type TourHost } from '../../links/platforms.ts';
import { toKeyword } from './text.ts';

function createKeywordParser<Value>(entries: [Value, string][]) {
  const valuesByKeyword = new Map(
    entries.flatMap(([value, keywords]) =>
      keywords.split(', ').map((keyword) => [keyword, value] as const),
    ),
  );
  return (text: string) => valuesByKeyword.get(toKeyword(text.replace(/[✓✔✅☑]/gu, 'yes')));
}

export const parseBoolean = createKeywordParser([
  [true, 'yes, y, true, 1, x, ja, oui, si, wahr, vrai, shown, archived'],
  [false, 'no, n, false, 0, nein, non, falsch, faux, hidden, active'],
]);

const parseStatusKeyword = createKeywordParser<InvoiceStatus>([
  ['none', 'none, not invoiced, not billed, not sent, uninvoiced, no charge'],
  ['to_invoice', 'to invoice, to be invoiced, to bill, to send, needs invoice, due, a facturer'],
  [
    'invoiced',
    'invoiced, billed, sent, invoice sent, unpaid, not paid, outstanding, overdue, awaiting payment, offen, berechnet, facture, facturado',
  ],
  ['paid', 'paid, paid in full, settled, received, bezahlt, paye, pagado, pagato, betaald'],
]);

/** Under a header that is itself a status, such as `Paid?`, a yes means that status. */
export function parseInvoiceStatus(text: string, header: string): InvoiceStatus | undefined {
  const isChecked = parseBoolean(text);
  const headerStatus = toKeyword(header) === 'invoice' ? 'invoiced' : parseStatusKeyword(header);
  if (headerStatus && isChecked !== undefined) return isChecked ? headerStatus : 'none';
  return parseStatusKeyword(text);
}

export const parseInvoiceTerm = createKeywordParser<TourRow['invoiceTerm']>([
  ['current', 'current, current term'],
  ['next', 'next, next term, renewal'],
]);

export function parseHost(text: string): TourHost | undefined {
  const keyword = toKeyword(text).replaceAll(' ', '');
  return TOUR_HOSTS.find((host) => host === keyword);
}

const parseTermKeyword = createKeywordParser([
  [1, 'monthly, month, one month, monatlich, mensuel, mensual'],
  [3, 'quarterly, quarter, three months'],
  [6, 'half yearly, half year, semi annual, semiannual, semi annually, six months'],
  [12, 'annual, annually, yearly, year, one year, twelve months, jahrlich, annuel, anual'],
  [24, 'biennial, two years'],
]);

const YEAR_UNIT = /\b(?:y|yrs?|years?|jahre?n?|ans?|anos?|ann[oi]|jaar)\b/;
const MONTH_UNIT = /\b(?:m|mos?|mths?|months?|monate?n?|mois|mes(?:es|i|e)?|maand(?:en)?)\b/;
const SHORTER_UNIT = /\b(?:days?|weeks?)\b/;
const QUANTITY = /(\d+(?:[.,]\d+)?)(\D*)/g;

/** Reads `12`, `1.5 years` or `1 yr 6 mo` as months. A bare number takes the header's unit. */
export function parseTermMonths(text: string, header: string): number | undefined {
  const normalizedText = text.normalize('NFKC');
  if (!/^\d/.test(normalizedText)) return parseTermKeyword(text);

  const headerKeyword = toKeyword(header);
  let monthCount = 0;
  for (const [, quantity = '', unitText = ''] of normalizedText.matchAll(QUANTITY)) {
    const unit = unitText === '' ? headerKeyword : toKeyword(unitText);
    const isInYears = YEAR_UNIT.test(unit);
    const isInMonths = unitText === '' ? !SHORTER_UNIT.test(unit) : MONTH_UNIT.test(unit);
    if (!isInYears && !isInMonths) return undefined;
    monthCount += Number(quantity.replace(',', '.')) * (isInYears ? 12 : 1);
  }
  return Number.isInteger(monthCount) ? monthCount : undefined;
}
