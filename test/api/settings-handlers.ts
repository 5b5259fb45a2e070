import type { TimeZone } from '@/features/settings/time-zones';

import type { FakeServer } from './fake-server';

const TIME_ZONES: TimeZone[] = [
  {
    name: 'America/New_York',
    aliases: ['America/Detroit'],
    commonName: 'Eastern Time',
    countryName: 'United States',
    cityNames: ['Philadelphia'],
  },
  {
    name: 'Asia/Kolkata',
    aliases: ['Asia/Calcutta'],
    commonName: 'India Time',
    countryName: 'India',
    cityNames: ['Mumbai'],
  },
];

export function registerHandlers(server: FakeServer): void {
  server.on('get', '/time-zones', () => ({ items: TIME_ZONES }));
  server.on('delete', '/me', () => undefined);
}
