import type { Logger } from 'pino';
import type { Config } from './config.ts';
import type { Database } from './db/client.ts';
import type { Clock } from './lib/clock.ts';
import type { Mailer } from './mail/mailer.ts';
import type { PushSender } from './modules/alerts/push-sender.ts';
import type { IdTokenVerifier } from './modules/auth/id-tokens.ts';
import type { ReceiptVerifier } from './modules/billing/receipt-verifier.ts';
import type { Fetcher } from './outbound/fetcher.ts';

/** Everything that a service reaches outside the process. An entry point builds it. */
export interface Dependencies {
  config: Config;
  db: Database;
  clock: Clock;
  logger: Logger;
  verifyIdToken: IdTokenVerifier;
  verifyReceipt: ReceiptVerifier;
  fetcher: Fetcher;
  pushSender: PushSender;
  /** Null when SMTP_URL is not set. */
  mailer: Mailer | null;
}
