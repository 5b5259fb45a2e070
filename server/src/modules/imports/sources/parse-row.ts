import type { z } from 'zod';

import { calendarDateSchema, notesSchema } from '../../../http/schemas.ts';
import { clientChangesSchema } from '../../clients/schemas.ts';
import { termMonthsSchema } from '../../tours/schemas.ts';
import { selectReading } from '../cells/column-format.ts';
import { getDateReadings, type DateOrder } from '../cells/dates.ts';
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
import type { ImportRow } from '../import-row.ts';
import { createImportRow } from './links.ts';
import type { PriceValues } from './price-column.ts';

const MAX_GALLERY_ORDER = 1_000_000;
const clientFieldSchemas = clientChangesSchema.shape;

type TextSchema = z.ZodType<string | null | undefined>;

export interface RowInput {
  rowNumber: number;
  getCell: (field: ImportField) => Cell;
  getHeader: (field: ImportField) => string;
  dateOrder: DateOrder | null;
  price: PriceValues;
}

export function parseRow({ rowNumber, getCell, getHeader, dateOrder, price }: RowInput): ImportRow {
  const row = createImportRow(rowNumber, getLinkText(getCell('url')), getCell('title').text);

  function readValue<Value>(
    field: ImportField,
    parse: (text: string, header: string) => Value | undefined,
    complaint: string,
  ): Value | undefined {
    const { text } = getCell(field);
    if (isEmptyValue(text)) return undefined;
    const value = parse(text, getHeader(field));
    if (value === undefined) row.errors.push(`${quoteText(text)} ${complaint}`);
    return value;
  }

  function readText(text: string, schema: TextSchema, label: string, faults: string[]) {
    const { data, error } = schema.safeParse(text);
    if (error) faults.push(`${label}: ${error.issues[0]?.message}`);
    return data ?? undefined;
  }

  // A faulty contact detail is a warning, since it is not part of the tour.
  function readClientText(field: ImportField, schema: TextSchema, label: string) {
    const { text } = getCell(field);
    const faults = field === 'clientName' ? row.errors : row.warnings;
    return isPlaceholder(text) ? undefined : readText(text, schema, label, faults);
  }

  row.values = {
    ...row.values,
    clientName: readClientText('clientName', clientFieldSchemas.name, 'Client'),
    clientCompany: readClientText('clientCompany', clientFieldSchemas.company, 'Company skipped'),
    clientEmail: readClientText('clientEmail', clientFieldSchemas.email, 'E-mail skipped'),
    clientPhone: readClientText('clientPhone', clientFieldSchemas.phone, 'Phone skipped'),
    notes: readText(getCell('notes').text, notesSchema, 'Notes', row.errors),
    termEndDate: readValue(
      'termEndDate',
      (text) => calendarDateSchema.safeParse(selectReading(getDateReadings(text), dateOrder)).data,
      'isn’t a valid date. Use a day, month and year, such as 2027-03-31.',
    ),
    termMonths: readValue(
      'termMonths',
      (text, header) => termMonthsSchema.safeParse(parseTermMonths(text, header)).data,
      'isn’t a term length. Use whole months, up to 10 years.',
    ),
    termAnchorDay: readValue(
      'termAnchorDay',
      (text) => parseInteger(text, 31),
      'isn’t a day of the month.',
    ),
    renewalPrice: price.renewalPrice,
    currency: price.currency,
    invoiceStatus: readValue(
      'invoiceStatus',
      parseInvoiceStatus,
      'isn’t an invoice status. Use Not invoiced, To invoice, Invoiced or Paid.',
    ),
    invoiceTerm: readValue('invoiceTerm', parseInvoiceTerm, 'must be Current term or Next term.'),
    host: readValue('host', parseHost, 'isn’t a host.'),
    inGallery: readValue('inGallery', parseBoolean, 'must be Yes or No, for the gallery.'),
    galleryOrder: readValue(
      'galleryOrder',
      (text) => parseInteger(text, MAX_GALLERY_ORDER),
      'isn’t a position in the gallery.',
    ),
    isArchived: readValue('isArchived', parseBoolean, 'must be Yes or No, for the archive.'),
  };
  if (price.error) row.errors.push(price.error);
  return row;
}

function parseInteger(text: string, maximum: number): number | undefined {
  return /^[1-9]\d*$/.test(text) && Number(text) <= maximum ? Number(text) : undefined;
}
