import type { Database } from '../../db/client.ts';
import type { Clock } from '../../lib/clock.ts';

export interface PushSender {
  send(token: string, title: string, body: string): Promise<void>;
}

export function createPushSender(_db: Database, _clock: Clock): PushSender {
  return { send: () => Promise.reject(new Error('Push delivery is not implemented')) };
}
