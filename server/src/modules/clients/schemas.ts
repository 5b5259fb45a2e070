import { z } from 'zod';
import {
  allowEmpty,
  createLineSchema,
  emailSchema,
  idSchema,
  instantSchema,
  notesSchema,
} from '../../http/schemas.ts';

const clientNameSchema = createLineSchema(120).min(1, "Enter the client's name.");

export const clientChangesSchema = z
  .object({
    name: clientNameSchema,
    company: allowEmpty(createLineSchema(120)),
    email: allowEmpty(emailSchema),
    phone: allowEmpty(createLineSchema(40)),
    notes: notesSchema,
  })
  .partial()
  .meta({ id: 'ClientChanges' });

export const newClientSchema = z
  .object({ ...clientChangesSchema.shape, name: clientNameSchema })
  .meta({ id: 'NewClient' });

export const clientSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    company: z.string().nullable(),
    email: z.string().nullable(),
    phone: z.string().nullable(),
    notes: z.string().nullable(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Client' });

export type NewClient = z.infer<typeof newClientSchema>;
export type ClientChanges = z.infer<typeof clientChangesSchema>;
