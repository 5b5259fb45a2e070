import { z } from 'zod';

/** A start-up failure whose message tells the operator which setting to correct. */
export class ConfigurationError extends Error {}

const commaSeparatedListSchema = z
  .string()
  .transform((text) => text.split(',').map((item) => item.trim()))
  .pipe(z.array(z.string().min(1)));

export const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  PUBLIC_BASE_URL: z
    .url({ protocol: /^https?$/ })
    .regex(/^https?:\/\/[^/?#]+\/?$/, 'must be an origin, with no path')
    .transform((url) => new URL(url).origin),
  ACCESS_TOKEN_SECRET: z.string().min(32),
  GOOGLE_CLIENT_IDS: commaSeparatedListSchema,
  PROCESS_ROLE: z.enum(['all', 'api', 'worker']).default('all'),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().optional(),
  BILLING_CONTACT_EMAIL: z.email().optional(),
  HOST_REQUESTS_PER_SECOND: z.coerce.number().positive().default(5),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

export type Config = z.infer<typeof environmentSchema>;

export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.infer<Schema> {
  const nonEmptyVariables = Object.entries(environment).filter(([, value]) => value);
  const result = schema.safeParse(Object.fromEntries(nonEmptyVariables), {
    error: (issue) => (issue.input === undefined ? 'required but not set' : undefined),
  });
  if (result.success) return result.data;

  const problems = result.error.issues.map((issue) => `${String(issue.path[0])}: ${issue.message}`);
  throw new ConfigurationError(`Invalid configuration. ${problems.join('; ')}.`);
}

export function exitWithError(error: unknown): never {
  console.error(error instanceof ConfigurationError ? error.message : error);
  process.exit(1);
}
