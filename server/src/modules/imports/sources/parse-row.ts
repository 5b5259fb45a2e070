import type { z } from 'zod';
import { calendarDateSchema, notesSchema } from '../../../http/schemas.ts';
import { clientChangesSchema } from '../../clients/schemas.ts';
import { termMonthsSchema } from '../../tours/schemas.ts';
import { getBillingPeriodMonths } from '../cells/amounts.ts';
import {
  parseBoolean,
  parseHost,
  parseInvoiceStatus,
  parseInvoiceTerm,
  parseTermMonths,
} from '../cells/keywords.ts';
import { getLinkText } from '../cells/links.ts';
import { isEmptyValue, isPlaceholder, quoteText } from '../cells/text.ts';
import type { ImportField } from '../columns/fields.ts';
import type { Cell } from '../files/sheet.ts';
import type { ImportRow, ImportValues } from '../import-row.ts';
import { createImportRow } from './links.ts';
import type { PriceValues } from './price-column.ts';

const MAX_GALLERY_ORDER = 1_000_000;

interface RowInput {
  rowNumber: number;
  cells: Map<ImportField, Cell>;
  headers: Map<ImportField, string>;
  /** The date and the price depend on their whole column, so they are read beforehand. */
  termEndDate: string | undefined;
  price: PriceValues;
}

type ValueField = ImportField & keyof ImportValues;
type FieldReader = (row: ImportRow, input: RowInput) => void;

/** `parse` returns undefined for invalid text, which makes the row invalid. */
function createValueReader<Field extends ValueField>(
  field: Field,
  parse: (text: string, header: string, input: RowInput) => ImportValues[Field] | undefined,
  errorMessage: string,
): FieldReader {
  return (row, input) => {
    const text = input.cells.get(field)?.text ?? '';
    if (isEmptyValue(text)) return;
    const value = parse(text, input.headers.get(field) ?? '', input);
    if (value === undefined) row.errors.push(`${quoteText(text)} ${errorMessage}`);
    else row.values[field] = value;
  };
}

function createTextReader(
  field: 'notes' | 'clientName' | 'clientCompany' | 'clientEmail' | 'clientPhone',
  schema: z.ZodType<string | null | undefined>,
  label: string,
  severity: 'errors' | 'warnings',
): FieldReader {
  return (row, input) => {
    const text = input.cells.get(field)?.text ?? '';
    if (field === 'notes' ? text === '' : isPlaceholder(text)) return;
    const { data, error } = schema.safeParse(text);
    if (error) row[severity].push(`${label}: ${error.issues[0]?.message}`);
    row.values[field] = data ?? undefined;
  };
}

/** A yes overrides the status column. A no keeps it, since the tour may be invoiced and unpaid. */
function readPaidCheckbox({ values, errors }: ImportRow, { cells }: RowInput): void {
  const text = cells.get('isPaid')?.text ?? '';
  if (isEmptyValue(text)) return;
  const status = parseInvoiceStatus(text, 'Paid');
  if (status === undefined) errors.push(`${quoteText(text)} must be Yes or No, for paid.`);
  else if (status === 'paid') values.invoiceStatus = status;
  else values.invoiceStatus ??= status;
}

/** An unlisted name, such as `Matterport Pro3`, leaves the host that the link gives. */
function readHost({ values }: ImportRow, { cells }: RowInput): void {
  values.host = parseHost(cells.get('host')?.text ?? '');
}

function readPrice({ values, errors }: ImportRow, { cells, price }: RowInput): void {
  values.renewalPrice = price.renewalPrice;
  values.currency = price.currency;
  if (price.error) errors.push(price.error);
  if (!price.renewalPrice || !values.termMonths) return;

  const text = cells.get('renewalPrice')?.text ?? '';
  const periodMonths = getBillingPeriodMonths(text);
  if (periodMonths && periodMonths !== values.termMonths) {
    errors.push(
      `${quoteText(text)} is for another period than the term. Use the price of one whole term.`,
    );
  }
}

function parseInteger(text: string, maximum: number): number | undefined {
  return /^[1-9]\d*$/.test(text) && Number(text) <= maximum ? Number(text) : undefined;
}

const clientSchemas = clientChangesSchema.shape;

/** In order: `readPaidCheckbox` follows the invoice status, and `readPrice` the term length. */
const FIELD_READERS: FieldReader[] = [
  createTextReader('clientName', clientSchemas.name, 'Client', 'errors'),
  // A faulty contact detail is only a warning, since it is not part of the tour.
  createTextReader('clientCompany', clientSchemas.company, 'Company skipped', 'warnings'),
  createTextReader('clientEmail', clientSchemas.email, 'E-mail skipped', 'warnings'),
  createTextReader('clientPhone', clientSchemas.phone, 'Phone skipped', 'warnings'),
  createTextReader('notes', notesSchema, 'Notes', 'errors'),
  createValueReader(
    'termEndDate',
    (_text, _header, { termEndDate }) => calendarDateSchema.safeParse(termEndDate).data,
    'isn’t a valid date. Use a day, month and year, such as 2027-03-31.',
  ),
  createValueReader(
    'termMonths',
    (text, header) => termMonthsSchema.safeParse(parseTermMonths(text, header)).data,
    'isn’t a term length. Use whole months, up to 10 years.',
  ),
  createValueReader('termAnchorDay', (text) => parseInteger(text, 31), 'isn’t a day of the month.'),
  createValueReader(
    'invoiceStatus',
    parseInvoiceStatus,
    'isn’t an invoice status. Use Not invoiced, To invoice, Invoiced or Paid.',
  ),
  readPaidCheckbox,
  createValueReader('invoiceTerm', parseInvoiceTerm, 'must be Current term or Next term.'),
  createValueReader('inGallery', parseBoolean, 'must be Yes or No, for the gallery.'),
  createValueReader(
    'galleryOrder',
    (text) => parseInteger(text, MAX_GALLERY_ORDER),
    'isn’t a position in the gallery.',
  ),
  createValueReader('isArchived', parseBoolean, 'must be Yes or No, for the archive.'),
  readHost,
  readPrice,
];

export function parseRow(input: RowInput): ImportRow {
  const { rowNumber, cells } = input;
  const linkCell = cells.get('url');
  const row = createImportRow(
    rowNumber,
    linkCell ? getLinkText(linkCell) : '',
    cells.get('title')?.text,
  );
  for (const readField of FIELD_READERS) readField(row, input);
  return row;
}
