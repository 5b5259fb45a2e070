import type { FakeDependencies } from './fake-dependencies.ts';

export async function seedInvites(_dependencies: FakeDependencies): Promise<void> {}
