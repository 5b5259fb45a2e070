import type { Server } from 'node:http';
import type pg from 'pg';
import type { FakeDependencies } from '../dev/fake-dependencies.ts';

export const START_TIME = '2027-01-10T12:00:00.000Z';
export const PUBLIC_BASE_URL = 'https://panokeep.example';

/**
 * The server's dependencies in the current test: an empty database, new fakes, and a clock that
 * stands at START_TIME. Pass it to a service, or assign to it to replace a dependency.
 */
export const context = {} as FakeDependencies & { pool: pg.Pool; server: Server };
