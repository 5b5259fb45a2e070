import type { Dependencies } from '../src/dependencies.ts';
import type { Fetcher } from '../src/outbound/fetcher.ts';
import { createFakeClock, type FakeClock } from './fake-clock.ts';
import { createFakeFetcher } from './fake-fetcher.ts';
import { createFakeIdentityProvider } from './fake-identity-provider.ts';
import { createFakeMailer } from './fake-mailer.ts';
import { createFakePushSender } from './fake-push-sender.ts';
import { createFakeStore } from './fake-store.ts';

interface FakeDependencyOptions extends Pick<Dependencies, 'config' | 'db' | 'logger'> {
  clock?: FakeClock;
  /** Answers for the hosts outside .example. Without it they are never contacted. */
  realFetcher?: Fetcher;
}

/** The real database, with a stand-in for every other dependency. */
export function createFakeDependencies(options: FakeDependencyOptions) {
  const { config, db, logger, clock = createFakeClock(), realFetcher } = options;
  const identityProvider = createFakeIdentityProvider(clock);
  const store = createFakeStore(clock);
  return {
    config,
    db,
    logger,
    clock,
    identityProvider,
    verifyIdToken: identityProvider.verifyIdToken,
    store,
    verifyReceipt: store.verifyReceipt,
    fetcher: createFakeFetcher(realFetcher),
    pushSender: createFakePushSender(),
    mailer: createFakeMailer(),
  };
}

export type FakeDependencies = ReturnType<typeof createFakeDependencies>;
