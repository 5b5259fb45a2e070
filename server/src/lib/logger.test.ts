import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { context } from '../../test/context.ts';
import { createLogger } from './logger.ts';

it("logs a failed query without its parameters' values", async () => {
  const lines = [];
  const logger = createLogger('error', { write: (line) => lines.push(line) });
  const query = sql`insert into users (email) values (${'maya@lumen.example'})`;
  const error = await context.db.execute(query).catch((queryError) => queryError);

  logger.error({ error }, 'Request failed');

  expect(lines[0]).toContain('violates not-null constraint');
  expect(lines[0]).not.toContain('maya@lumen.example');
});
