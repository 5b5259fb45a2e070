import { createApiClient } from '@/api/client';

import { CalendarDatePicker } from '../dev/calendar-date-picker';
import { createFakeBilling } from './fake-billing';
import { createFakeFiles } from './fake-files';
import { createFakePushGateway } from './fake-push-gateway';
import { createNetworkAdapter } from './network';

export function createTestServices({ baseUrl = 'https://panokeep.example', adapter }, overrides) {
  return {
    api: createApiClient({ baseUrl, adapter: createNetworkAdapter(adapter) }),
    publicBaseUrl: baseUrl,
    googleSignIn: { requestIdToken: jest.fn(async () => 'id-token') },
    pushGateway: createFakePushGateway(),
    billing: createFakeBilling(),
    files: createFakeFiles(),
    DatePicker: CalendarDatePicker,
    shareText: jest.fn(async () => undefined),
    ...overrides,
  };
}
