import { z } from 'zod';
import { isCurrencyCode } from '../lib/money.ts';

const MAX_BULK_ITEM_COUNT = 10_000;
const MAX_NOTES_LENGTH = 2000;

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

/** For responses: a Date in code, an ISO 8601 string in JSON. */
export const instantSchema = z.date();

export const calendarDateSchema = z.iso
  .date({ error: 'Enter a valid date.', abort: true })
  .refine((date) => date >= '1990' && date < '2200', 'Enter a date between 1990 and 2199.');

export const currencySchema = z
  .string()
  .toUpperCase()
  .refine(isCurrencyCode, 'Choose a currency from the list.');

export const emailSchema = z
  .string()
  .trim()
  .max(254, 'Use at most 254 characters.')
  .regex(z.regexes.html5Email, 'Enter an e-mail address, such as name@example.com.');

/** Any text that PostgreSQL can store: it rejects NUL and unpaired surrogates. */
export const storableTextSchema = z
  .string()
  .refine(
    (text) => !text.includes('\0') && text.isWellFormed(),
    'This text has a character that cannot be saved.',
  );

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** One line of users' text. */
export function createLineSchema(maxLength: number) {
  return storableTextSchema
    .overwrite(collapseWhitespace)
    .max(maxLength, `Use at most ${maxLength} characters.`);
}

/** Stores an emptied field as null. */
export function allowEmpty<Schema extends z.ZodType<string, string>>(schema: Schema) {
  return z
    .string()
    .trim()
    .nullable()
    .transform((text) => text || null)
    .pipe(schema.nullable());
}

export const notesSchema = allowEmpty(
  storableTextSchema.max(MAX_NOTES_LENGTH, `Use at most ${MAX_NOTES_LENGTH} characters.`),
);

export function createBulkSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.array(itemSchema).max(MAX_BULK_ITEM_COUNT, 'Select at most 10,000 at a time.');
}

export function createListSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema) });
}

export const problemSchema = z
  .object({
    title: z.string(),
    status: z.int(),
    code: z.string(),
    detail: z.string(),
    errors: z.array(z.object({ field: z.string(), message: z.string() })).optional(),
    existingTour: z.object({ id: idSchema, title: z.string(), isArchived: z.boolean() }).optional(),
  })
  .meta({ id: 'Problem' });
