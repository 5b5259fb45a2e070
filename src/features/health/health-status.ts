import type { Tour } from '@/features/tours/types';

export type HealthStatus =
  'offline' | 'soft_404' | 'inconclusive' | 'failing' | 'online' | 'pending';

/** Returns the most urgent thing that the checks say about the tour. */
export function getHealthStatus(tour: Tour): HealthStatus {
  if (tour.health === 'offline') return 'offline';
  if (tour.isSoft404) return 'soft_404';
  if (tour.inconclusiveSince !== null) return 'inconclusive';
  if (tour.consecutiveFailures > 0) return 'failing';
  return tour.health === 'online' ? 'online' : 'pending';
}
