import { registerRootComponent } from 'expo';
import { useState } from 'react';
import { Platform, Share } from 'react-native';

import { createApiClient } from '@/api/client';
import { App } from '@/app';
import { showToast } from '@/components';
import { DatePicker } from '@/components/date-picker';
import type { Services } from '@/services/services';

import { AccountChooser } from './account-chooser';
import { CalendarDatePicker } from './calendar-date-picker';
import { createDevApi } from './dev-api';
import { createFakeBilling } from './fake-billing';
import { createFakeFiles } from './fake-files';
import { createFakePushGateway } from './fake-push-gateway';
import { getDevServerUrl } from './server-url';
import { useRestartCount } from './use-restart-count';

type EmailRequest = { resolve: (email: string | null) => void };

const serverUrl = getDevServerUrl();
const devApi = createDevApi(serverUrl);

function createDevServices(requestEmail: () => Promise<string | null>): Services {
  const api = createApiClient({ baseUrl: serverUrl });
  const isBrowser = Platform.OS === 'web';
  return {
    api,
    publicBaseUrl: serverUrl,
    googleSignIn: {
      async requestIdToken() {
        const email = await requestEmail();
        return email === null ? null : devApi.createIdToken(email);
      },
    },
    pushGateway: createFakePushGateway(api),
    billing: createFakeBilling(devApi),
    files: createFakeFiles(),
    DatePicker: isBrowser ? CalendarDatePicker : DatePicker,
    shareText: async (content) =>
      isBrowser ? showToast(`Shared: ${content.message}`) : Share.share(content),
  };
}

function DevApp() {
  const [emailRequest, setEmailRequest] = useState<EmailRequest | null>(null);
  const [services] = useState(() =>
    createDevServices(() => new Promise((resolve) => setEmailRequest({ resolve }))),
  );

  function closeChooser(email: string | null) {
    emailRequest?.resolve(email);
    setEmailRequest(null);
  }

  return (
    <>
      <App services={services} />
      {emailRequest && <AccountChooser devApi={devApi} onClose={closeChooser} />}
    </>
  );
}

function RestartableApp() {
  return <DevApp key={useRestartCount()} />;
}

registerRootComponent(RestartableApp);
