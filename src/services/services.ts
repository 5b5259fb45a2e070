import { createContext, use, type ComponentType } from 'react';

import type { ApiClient } from '@/api/client';
import type { DatePickerProps } from '@/components/date-picker';

import type { Billing } from './billing';
import type { Files } from './files';
import type { GoogleSignIn } from './google-sign-in';
import type { PushGateway } from './push-gateway';

/** Everything that an entry point hands to the app. */
export type Services = {
  api: ApiClient;
  /** The web origin of public galleries, without a trailing slash. */
  publicBaseUrl: string;
  googleSignIn: GoogleSignIn;
  pushGateway: PushGateway;
  billing: Billing;
  files: Files;
  DatePicker: ComponentType<DatePickerProps>;
  shareText(content: { message: string; title?: string }): Promise<unknown>;
};

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices must be called inside <App>');
  return services;
}
