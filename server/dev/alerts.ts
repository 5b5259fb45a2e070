import type { Route } from '../src/http/route.ts';
import type { FakeDependencies } from './fake-dependencies.ts';

export function createAlertDevRoutes(_dependencies: FakeDependencies): Route[] {
  return [];
}

export async function seedAlerts(_dependencies: FakeDependencies): Promise<void> {}
