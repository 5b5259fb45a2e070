import os from 'node:os';
import { environmentSchema, parseEnvironment, type Config } from '../src/config.ts';
import { DEV_CLIENT_ID } from './fake-identity-provider.ts';

export const isOffline = process.env.DEV_OFFLINE === '1';

/** The address at which a phone on the same network reaches this computer. */
function getPublicHostname(): string {
  const lanInterface = Object.values(os.networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  return lanInterface && !isOffline ? lanInterface.address : 'localhost';
}

export function getDefaultDatabaseUrl(): string {
  const username = encodeURIComponent(process.env.PGUSER ?? os.userInfo().username);
  return `postgres://${username}@127.0.0.1:5432/panokeep_dev`;
}

export function createDevConfig(environment: NodeJS.ProcessEnv): Config {
  return parseEnvironment(environmentSchema, {
    DATABASE_URL: getDefaultDatabaseUrl(),
    PUBLIC_BASE_URL: `http://${getPublicHostname()}:${environment.PORT ?? 4000}`,
    ACCESS_TOKEN_SECRET: 'development-only-access-token-secret',
    GOOGLE_CLIENT_IDS: DEV_CLIENT_ID,
    BILLING_CONTACT_EMAIL: 'billing@panokeep.example',
    LOG_LEVEL: 'warn',
    ...environment,
  });
}
