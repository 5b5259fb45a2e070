import type { PushSender } from '../src/modules/alerts/push-sender.ts';

export interface FakePushSender extends PushSender {
  pushes: { token: string; title: string; body: string }[];
}

export function createFakePushSender(): FakePushSender {
  const pushes: FakePushSender['pushes'] = [];
  return {
    pushes,
    send(token, title, body) {
      pushes.push({ token, title, body });
      return Promise.resolve();
    },
  };
}
