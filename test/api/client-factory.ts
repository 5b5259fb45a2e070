import { randomUUID } from 'node:crypto';

import type { Client } from '@/features/clients/queries';

export function buildClient(overrides: Partial<Client> = {}): Client {
  return {
    id: randomUUID(),
    name: 'Oakline Realty',
    company: null,
    email: null,
    phone: null,
    notes: null,
    createdAt: '2026-01-01T12:00:00.000Z',
    ...overrides,
  };
}
