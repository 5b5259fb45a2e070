import { splitPrice } from '../cells/amounts.ts';
import { getDateReadings } from '../cells/dates.ts';
import { parseBoolean, parseInvoiceStatus, parseTermMonths } from '../cells/keywords.ts';
import { hasLink } from '../cells/links.ts';
import type { Cell } from '../files/sheet.ts';

/** A column that matches two fields equally well takes the earlier one. */
export const IMPORT_FIELDS = [
  'url',
  'title',
  'clientName',
  'clientCompany',
  'clientEmail',
  'clientPhone',
  'termEndDate',
  'termMonths',
  'renewalPrice',
  'currency',
  'isPaid',
  'invoiceStatus',
  'invoiceTerm',
  'termAnchorDay',
  'notes',
  'host',
  'inGallery',
  'galleryOrder',
  'isArchived',
] as const;

export type ImportField = (typeof IMPORT_FIELDS)[number];

/** Headers are compared in the form that `toKeyword` gives. */
interface FieldMatcher {
  /** Whole headers, the most specific first. */
  headers: string[];
  /** Matches part of a header. It counts only where `accepts` holds for one of the cells. */
  pattern?: RegExp;
  accepts?: (cell: Cell, header: string) => boolean;
}

const splitList = (list: string) => list.split(', ');
const isCheckbox = ({ text }: Cell) => parseBoolean(text) !== undefined;
const isName = ({ text }: Cell) => /\p{L}/u.test(text) && !text.includes('@') && !hasLink({ text });

export const FIELD_MATCHERS: Record<ImportField, FieldMatcher> = {
  url: {
    headers: splitList('tour link, tour url, link, url, virtual tour link, lien, enlace'),
    pattern: /\b(?:links?|urls?|embed|matterport|iguide|web address)\b/,
    accepts: hasLink,
  },
  title: {
    headers: splitList(
      'title, tour title, tour name, property, property name, name, property address, address, listing, project, space, location, titel, objekt, adresse, titre, titulo',
    ),
    pattern: /^(?:tour|(?:property|listing|project|space|street|job)(?: name| address| title)?)$/,
    accepts: isName,
  },
  clientName: {
    headers: splitList(
      'client, client name, customer, customer name, agent, agent name, realtor, bill to, kunde, cliente, klant',
    ),
    pattern:
      /^(?:(?:listing )?(?:agent|client|customer|realtor|broker|owner|contact)s?(?: name)? ?)+$|^(?:company|agency|brokerage)(?: name)?$/,
    accepts: isName,
  },
  clientCompany: {
    headers: splitList('client company, customer company'),
    pattern: /^(?:company|agency|brokerage|firma)(?: name)?$/,
    accepts: isName,
  },
  clientEmail: {
    headers: splitList('client e mail, client email, e mail, email'),
    pattern: /\be ?mail\b/,
    accepts: ({ text }) => text.includes('@'),
  },
  clientPhone: {
    headers: splitList('client phone, phone, telephone, mobile, telefon'),
    pattern: /\bphone\b/,
    accepts: ({ text }) => /\d/.test(text),
  },
  termEndDate: {
    headers: splitList(
      'term end, term ends, term end date, end date, expires, expiry, expiry date, expiration, expiration date, renewal date, ablaufdatum',
    ),
    pattern:
      /^(?!.*\b(?:last|previous|start|renewed|invoice|payment|reminder)\b).*\b(?:expir|renew|ends?\b|until|through|due|ablauf|bis\b|echeance|venc)/,
    accepts: ({ text }) => Object.values(getDateReadings(text)).some(Boolean),
  },
  termMonths: {
    headers: splitList('term months, term length, term in months, months, laufzeit'),
    pattern: /\b(?:term|months|years|duration|period|cycle|length|duree)\b/,
    accepts: ({ text }, header) => parseTermMonths(text, header) !== undefined,
  },
  renewalPrice: {
    headers: splitList(
      'renewal price, renewal fee, hosting fee, hosting price, price, fee, amount, preis, prix, precio',
    ),
    pattern:
      /^(?!.*\b(?:list|listing|sale|asking|shoot|scan|setup)\b).*\b(?:price|fee|amount|cost|rate|charge|preis|betrag|prix)\b/,
    accepts: ({ text }) => splitPrice(text) !== null,
  },
  currency: { headers: splitList('currency, currency code, wahrung, devise, moneda') },
  isPaid: { headers: [], pattern: /^paid$/, accepts: isCheckbox },
  invoiceStatus: {
    headers: splitList('invoice status, payment status, billing status'),
    pattern: /\b(?:status|invoiced?|paid|payment|billed|billing|statut|estado)\b/,
    accepts: ({ text }, header) => parseInvoiceStatus(text, header) !== undefined,
  },
  invoiceTerm: { headers: splitList('invoice is for, invoice term') },
  termAnchorDay: { headers: splitList('renews on day') },
  notes: { headers: splitList('notes, note, comments, comment, remarks, notizen, notas') },
  host: { headers: splitList('host, platform, hosting platform') },
  inGallery: {
    headers: splitList('in gallery, show in gallery'),
    pattern: /^(?:gallery|portfolio)$/,
    accepts: isCheckbox,
  },
  galleryOrder: { headers: splitList('gallery order') },
  isArchived: { headers: splitList('archived, not renewing') },
};
