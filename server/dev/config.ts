import os from 'node:os';
import { environmentSchema, parseEnvironment, type Config } from '../src/config.ts';
import { DEV_CLIENT_ID } from './fake-identity-provider.ts';

export function getDefaultDatabaseUrl(): string {
  const username = encodeURIComponent(process.env.PGUSER ?? os.userInfo().username);
  return `postgres://${username}@127.0.0.1:5432/panokeep_dev`;
}

export function createDevConfig(environment: NodeJS.ProcessEnv): Config {
  return parseEnvironment(environmentSchema, {
    DATABASE_URL: getDefaultDatabaseUrl(),
    PUBLIC_BASE_URL: `http://localhost:${environment.PORT ?? 4000}`,
    ACCESS_TOKEN_SECRET: 'development-only-access-token-secret',
    GOOGLE_CLIENT_IDS: DEV_CLIENT_ID,
    BILLING_CONTACT_EMAIL: 'billing@panokeep.example',
    LOG_LEVEL: 'warn',
    ...environment,
  });
}
