import path from 'node:path';
import { build } from 'wxt';

export async function setup() {
  // Vitest sets NODE_ENV to "test", which would bundle React's development build.
  const nodeEnv = process.env.NODE_ENV;
  process.env.NODE_ENV = 'production';
  await build({ root: path.resolve(import.meta.dirname, '..') });
  process.env.NODE_ENV = nodeEnv;
}
