import { z } from 'zod';
import { NotFoundError } from '../src/http/errors.ts';
import { defineRoute, type Route } from '../src/http/route.ts';
import { createListSchema } from '../src/http/schemas.ts';
import { createReminders } from '../src/modules/alerts/reminders.ts';
import { deliverAllAlerts } from './deliver-all-alerts.ts';
import type { FakeDependencies } from './fake-dependencies.ts';

const pushSchema = z.object({ token: z.string(), title: z.string(), body: z.string() });
const permissionSchema = z.object({ permission: z.enum(['granted', 'denied']) });

export function createAlertDevRoutes({ pushSender, mailer }: FakeDependencies): Route[] {
  const fetchedPushes = new WeakSet<object>();
  let devicePermission: z.infer<typeof permissionSchema> = { permission: 'granted' };
  return [
    defineRoute({
      method: 'post',
      path: '/dev/jobs/reminders',
      summary: "Create every studio's due reminders, whatever the hour, and deliver them",
      access: 'public',
      response: z.object({ reminderCount: z.int() }),
      async handle({ dependencies }) {
        const reminderCount = await createReminders(dependencies);
        await deliverAllAlerts(dependencies);
        return { reminderCount };
      },
    }),
    defineRoute({
      method: 'get',
      path: '/dev/pushes',
      summary: 'List every recorded push',
      access: 'public',
      response: createListSchema(pushSchema),
      handle: () => ({
        items: pushSender.pushes.map(({ token, title, body }) => ({ token, title, body })),
      }),
    }),
    defineRoute({
      method: 'post',
      path: '/dev/pushes/fetch',
      summary: 'Return the recorded pushes that the device with this token has not fetched yet',
      access: 'public',
      body: pushSchema.pick({ token: true }),
      response: createListSchema(pushSchema.extend({ tourId: z.string().nullable() })),
      handle({ body }) {
        const items = pushSender.pushes.filter(
          (push) => push.token === body.token && !fetchedPushes.has(push),
        );
        for (const push of items) fetchedPushes.add(push);
        return { items };
      },
    }),
    defineRoute({
      method: 'get',
      path: '/dev/push-permission',
      summary: "Get the notification permission of the dev app's stand-in",
      access: 'public',
      response: permissionSchema,
      handle: () => devicePermission,
    }),
    defineRoute({
      method: 'put',
      path: '/dev/push-permission',
      summary:
        'Grant or deny notifications; the dev app reads it when it returns to the foreground',
      access: 'public',
      body: permissionSchema,
      handle({ body }) {
        devicePermission = body;
      },
    }),
    defineRoute({
      method: 'get',
      path: '/dev/mail',
      summary: 'List every recorded e-mail',
      access: 'public',
      response: createListSchema(
        z.object({ to: z.string(), subject: z.string(), text: z.string(), html: z.string() }),
      ),
      handle: () => ({ items: mailer.messages }),
    }),
    defineRoute({
      method: 'get',
      path: '/dev/mail/latest',
      summary: 'Show the latest recorded e-mail as a page',
      access: 'public',
      contentType: 'text/html',
      handle() {
        const message = mailer.messages.at(-1);
        if (!message) throw new NotFoundError('e-mail');
        return message.html;
      },
    }),
  ];
}
