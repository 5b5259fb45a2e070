import type { PairedBrowser } from '@/features/extension/queries';

import { buildMe } from './account-factory';
import type { FakeServer } from './fake-server';

declare module './fake-server' {
  interface FakeState {
    pairedBrowsers: PairedBrowser[];
  }
}

export function buildPairedBrowser(overrides: Partial<PairedBrowser> = {}): PairedBrowser {
  const me = buildMe();
  return {
    id: 'browser-1',
    name: 'Chrome on Mac',
    userId: me.id,
    userName: me.displayName,
    createdAt: '2027-01-04T09:00:00.000Z',
    lastUsedAt: '2027-01-08T15:30:00.000Z',
    ...overrides,
  };
}

export function registerHandlers(server: FakeServer): void {
  const { state } = server;
  state.pairedBrowsers = [];

  server.on('post', '/pairing-codes', () => ({ code: 'K7QM-4XW2', expiresInSeconds: 600 }));
  server.on('get', '/paired-browsers', () => ({ items: state.pairedBrowsers }));
  server.on('delete', '/paired-browsers/{id}', ({ params }) => {
    state.pairedBrowsers = state.pairedBrowsers.filter((browser) => browser.id !== params.id);
  });
}
