import type { Route } from '../src/http/route.ts';
import type { FakeDependencies } from './fake-dependencies.ts';

export function createBillingDevRoutes(_dependencies: FakeDependencies): Route[] {
  return [];
}
