import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { Share } from 'react-native';
import { z } from 'zod';

import { createApiClient } from '@/api/client';
import { App } from '@/app';
import { DatePicker } from '@/components/date-picker';
import { createBilling } from '@/services/billing';
import { createFiles } from '@/services/files';
import { createGoogleSignIn } from '@/services/google-sign-in';
import { createPushGateway } from '@/services/push-gateway';
import type { Services } from '@/services/services';

const originSchema = z.url().transform((url) => url.replace(/\/+$/, ''));

// app.config.ts fills these from the build's environment variables.
const settings = z
  .object({
    apiUrl: originSchema,
    publicBaseUrl: originSchema,
    googleWebClientId: z.string(),
    googleIosClientId: z.string().optional(),
  })
  .parse(Constants.expoConfig?.extra);

const api = createApiClient({ baseUrl: settings.apiUrl });

const services: Services = {
  api,
  publicBaseUrl: settings.publicBaseUrl,
  googleSignIn: createGoogleSignIn({
    webClientId: settings.googleWebClientId,
    iosClientId: settings.googleIosClientId,
  }),
  pushGateway: createPushGateway(api),
  billing: createBilling(),
  files: createFiles(),
  DatePicker,
  shareText: (content) => Share.share(content),
};

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
