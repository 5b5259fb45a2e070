import type { Schemas } from '@/api/types';
import { filterBySearch } from '@/lib/search';

export type TimeZone = Schemas['TimeZone'];

/** "America/New_York" gives "New York". */
export function formatTimeZone(name: string): string {
  return name.slice(name.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** A device may report an older name of a zone, such as Asia/Calcutta for Asia/Kolkata. */
export function findTimeZone(timeZones: TimeZone[], name: string): TimeZone | undefined {
  return (
    timeZones.find((zone) => zone.name === name) ??
    timeZones.find((zone) => zone.aliases.includes(name))
  );
}

export function searchTimeZones(timeZones: TimeZone[], query: string): TimeZone[] {
  return filterBySearch(timeZones, query, (zone) => [
    zone.name,
    zone.commonName,
    zone.countryName,
    ...zone.cityNames,
    ...zone.aliases.map(formatTimeZone),
  ]);
}
