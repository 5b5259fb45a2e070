import { expect, it } from 'vitest';
import { environmentSchema, parseEnvironment } from './config.ts';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://panokeep@db.example/panokeep',
  PUBLIC_BASE_URL: 'https://panokeep.example/',
  ACCESS_TOKEN_SECRET: 'a'.repeat(32),
  GOOGLE_CLIENT_IDS: 'web-id, ios-id',
};

function parseWith(variables) {
  return parseEnvironment(environmentSchema, { ...REQUIRED_VARIABLES, ...variables });
}

it.each(Object.keys(REQUIRED_VARIABLES))('has no default for %s', (name) => {
  expect(() => parseWith({ [name]: '' })).toThrow(`${name}: required but not set`);
});

it('rejects a short ACCESS_TOKEN_SECRET', () => {
  expect(() => parseWith({ ACCESS_TOKEN_SECRET: 'secret' })).toThrow('ACCESS_TOKEN_SECRET');
});

it('splits GOOGLE_CLIENT_IDS at commas', () => {
  expect(parseWith({}).GOOGLE_CLIENT_IDS).toEqual(['web-id', 'ios-id']);
});

it('removes the trailing slash of PUBLIC_BASE_URL', () => {
  expect(parseWith({}).PUBLIC_BASE_URL).toBe('https://panokeep.example');
});
