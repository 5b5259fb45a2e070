import { z } from 'zod';
import { alertKindEnum } from '../../db/schema/alerts.ts';
import { idSchema, instantSchema } from '../../http/schemas.ts';

const alertSchema = z
  .object({
    id: idSchema,
    kind: z.enum(alertKindEnum.enumValues),
    tourId: idSchema,
    title: z.string(),
    body: z.string(),
    resolution: z
      .enum(['renewed', 'back_online', 'archived'])
      .nullable()
      .describe('What has happened to the tour since the alert'),
    isRead: z.boolean(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Alert' });

export const alertPageSchema = z
  .object({ items: z.array(alertSchema), nextCursor: z.string().nullable(), unreadCount: z.int() })
  .meta({ id: 'AlertPage' });

export const unreadCountSchema = z.object({ unreadCount: z.int() });

export const alertCursorSchema = z
  .string()
  .regex(/^[1-9]\d{0,14}$/, 'This page of alerts was not found.')
  .transform(Number);

export const pushTokenSchema = z
  .string()
  .regex(/^[!-~]{1,500}$/, 'This device could not be registered for notifications.');

export const pushMessageSchema = z
  .object({ id: idSchema, title: z.string(), body: z.string(), tourId: idSchema.nullable() })
  .meta({ id: 'PushMessage' });

export const emailAlertsSchema = z
  .object({
    isAvailable: z.boolean().describe('False when the server has no SMTP_URL'),
    isEnabled: z.boolean(),
  })
  .meta({ id: 'EmailAlerts' });

export type AlertResponse = z.infer<typeof alertSchema>;
