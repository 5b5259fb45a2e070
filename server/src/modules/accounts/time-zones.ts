import { getTimeZones } from '@vvo/tzdb';
import { z } from 'zod';
import { isTimeZone } from '../../lib/calendar-date.ts';

export const timeZoneSchema = z
  .object({
    name: z.string().describe('The IANA name'),
    aliases: z.array(z.string()).describe('IANA names that keep the same time'),
    commonName: z.string().describe('Such as "Eastern Time"'),
    countryName: z.string(),
    cityNames: z.array(z.string()),
  })
  .meta({ id: 'TimeZone' });

let timeZones: z.infer<typeof timeZoneSchema>[] | undefined;

function getCityName(timeZoneName: string): string {
  return timeZoneName.slice(timeZoneName.lastIndexOf('/') + 1);
}

/** By city name. The app cannot list them itself: Hermes has no Intl.supportedValuesOf. */
export function listTimeZones() {
  timeZones ??= getTimeZones({ includeUtc: true })
    .filter(({ name }) => isTimeZone(name))
    .sort((first, second) => getCityName(first.name).localeCompare(getCityName(second.name)))
    .map(({ name, group, alternativeName, countryName, mainCities }) => ({
      name,
      aliases: group,
      commonName: alternativeName,
      countryName,
      cityNames: mainCities,
    }));
  return timeZones;
}
