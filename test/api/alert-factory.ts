import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/api/types';

export function buildAlert(overrides: Partial<Schemas['Alert']> = {}): Schemas['Alert'] {
  return {
    id: randomUUID(),
    kind: 'expiry',
    tourId: randomUUID(),
    title: 'Renewal due',
    body: "Tour 'Smith loft' ends in 7 days — invoice Oakline Realty.",
    resolution: null,
    isRead: false,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}
