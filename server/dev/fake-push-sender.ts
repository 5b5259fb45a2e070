import type { PushSender } from '../src/modules/alerts/push-sender.ts';

interface FakePushSender extends PushSender {
  pushes: { token: string; title: string; body: string; tourId: string | null }[];
}

export function createFakePushSender(): FakePushSender {
  const pushes: FakePushSender['pushes'] = [];
  return {
    pushes,
    send(token, title, body, { tourId }) {
      pushes.push({ token, title, body, tourId });
      return Promise.resolve();
    },
  };
}
