import { z } from 'zod';

import { currencySchema } from '../../http/schemas.ts';
import { invoiceStatusSchema } from '../tours/schemas.ts';
import { DECIMAL_SEPARATORS } from './cells/amounts.ts';
import { DATE_ORDERS } from './cells/dates.ts';
import { IMPORT_FIELDS } from './columns/fields.ts';
import { MAX_COLUMN_COUNT, MAX_FILE_BYTES, MAX_ROW_COUNT } from './files/sheet.ts';

/** A file of MAX_FILE_BYTES in base64, with room for the options. */
export const MAX_IMPORT_BODY_BYTES = Math.ceil((MAX_FILE_BYTES * 4) / 3) + 100_000;
const MAX_PASTED_TEXT_LENGTH = 2_000_000;

export const linksBodySchema = z.object({
  links: z
    .array(z.object({ url: z.string(), title: z.string().nullish() }))
    .min(1, 'Choose at least one tour.')
    .max(MAX_ROW_COUNT, 'One import takes up to 10,000 links.'),
});

export const textBodySchema = z.object({
  text: z
    .string()
    .trim()
    .min(1, 'Paste at least one link.')
    .max(MAX_PASTED_TEXT_LENGTH, 'That is too much text. Paste it in smaller parts.'),
});

const importFieldSchema = z.enum(IMPORT_FIELDS);
const currencyChoiceSchema = z.object({ sign: z.string(), currency: currencySchema });

const spreadsheetOptionsSchema = z
  .object({
    sheetName: z.string().optional(),
    fields: z
      .array(importFieldSchema.nullable())
      .max(MAX_COLUMN_COUNT)
      .refine(
        (fields) => fields.every((field, index) => !field || fields.indexOf(field) === index),
        'Two columns cannot hold the same thing.',
      )
      .optional()
      .describe('The field of each column, null to skip it. By default they are matched by name.'),
    dateOrder: z.enum(DATE_ORDERS).optional(),
    decimalSeparator: z.enum(DECIMAL_SEPARATORS).optional(),
    currencies: z.array(currencyChoiceSchema).max(MAX_COLUMN_COUNT).optional(),
  })
  .meta({ id: 'SpreadsheetOptions' });

export const spreadsheetBodySchema = z.object({
  contentBase64: z.base64('The file could not be read. Pick it again.'),
  options: spreadsheetOptionsSchema.optional(),
});

function createQuestionSchema<Format extends string>(formats: readonly Format[]) {
  const formatSchema = z.enum(formats);
  return z
    .object({
      example: z.string(),
      choices: z.array(z.object({ format: formatSchema, value: z.string() })),
      answer: formatSchema.nullable(),
    })
    .nullable();
}

const spreadsheetLayoutSchema = z
  .object({
    sheetNames: z.array(z.string()),
    sheetName: z.string().nullable(),
    columns: z.array(
      z.object({
        header: z.string(),
        examples: z.array(z.string()),
        field: importFieldSchema.nullable(),
      }),
    ),
    hasLinkColumn: z.boolean(),
    dateQuestion: createQuestionSchema(DATE_ORDERS),
    decimalQuestion: createQuestionSchema(DECIMAL_SEPARATORS),
    currencies: z.array(currencyChoiceSchema),
  })
  .meta({ id: 'SpreadsheetLayout' });

const reportRowSchema = z
  .object({
    rowNumber: z.int(),
    outcome: z.enum(['new', 'updated', 'existing', 'duplicate', 'over_limit', 'invalid']),
    title: z.string(),
    url: z.string().nullable(),
    hostName: z.string().nullable(),
    messages: z.array(z.string()),
    values: z
      .object({
        clientName: z.string().optional(),
        termEndDate: z.string().optional(),
        termMonths: z.int().optional(),
        renewalPrice: z.string().optional(),
        currency: z.string().optional(),
        invoiceStatus: invoiceStatusSchema.optional(),
      })
      .describe('What the row itself says. It never holds a stored value.'),
  })
  .meta({ id: 'ImportReportRow' });

export const importReportSchema = z
  .object({
    counts: z.object({
      new: z.int(),
      updated: z.int(),
      existing: z.int(),
      duplicate: z.int(),
      overLimit: z.int(),
      invalid: z.int(),
    }),
    newClientCount: z.int(),
    areClientsSkipped: z
      .boolean()
      .describe('Rows name clients, and the plan has no client records'),
    tourLimit: z.int().nullable(),
    rows: z.array(reportRowSchema),
  })
  .meta({ id: 'ImportReport' });

export const spreadsheetPreviewSchema = z
  .object({ layout: spreadsheetLayoutSchema, report: importReportSchema })
  .meta({ id: 'SpreadsheetPreview' });

export type SpreadsheetBody = z.output<typeof spreadsheetBodySchema>;
export type SpreadsheetOptions = z.output<typeof spreadsheetOptionsSchema>;
export type SpreadsheetLayout = z.output<typeof spreadsheetLayoutSchema>;
export type ImportReport = z.output<typeof importReportSchema>;
export type ImportOutcome = ImportReport['rows'][number]['outcome'];
