import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { UnavailableError } from './errors.ts';
import { defineRoute } from './route.ts';

const statusSchema = z.object({ status: z.literal('ok') });

export const statusRoutes = [
  defineRoute({
    method: 'get',
    path: '/health',
    summary: 'Liveness: the process answers',
    access: 'public',
    response: statusSchema,
    handle: () => ({ status: 'ok' as const }),
  }),
  defineRoute({
    method: 'get',
    path: '/ready',
    summary: 'Readiness: the database answers; 503 when it does not',
    access: 'public',
    response: statusSchema,
    async handle({ dependencies }) {
      await dependencies.db.execute(sql`select 1`).catch((error: unknown) => {
        throw new UnavailableError(
          'database_unavailable',
          'The database cannot be reached.',
          error,
        );
      });
      return { status: 'ok' as const };
    },
  }),
];
