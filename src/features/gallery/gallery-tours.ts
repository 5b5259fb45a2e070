import type { Tour } from '@/features/tours/types';

/** The tours of the public page, in its order. */
export function getShownTours(tours: Tour[]): Tour[] {
  return tours
    .filter((tour) => tour.inGallery && !tour.isArchived)
    .sort((a, b) => a.galleryOrder - b.galleryOrder);
}

export function applyGalleryOrder(tours: Tour[], tourIds: string[]): Tour[] {
  const indexByTourId = new Map(tourIds.map((tourId, index) => [tourId, index]));
  return tours.map((tour) => ({
    ...tour,
    galleryOrder: indexByTourId.get(tour.id) ?? tour.galleryOrder,
  }));
}

/** Added tours go last, as they do on the server. */
export function applyInGallery(
  tours: Tour[],
  { tourIds, inGallery }: { tourIds: string[]; inGallery: boolean },
): Tour[] {
  const changedIds = new Set(tourIds);
  const galleryOrder = tours.reduce((last, tour) => Math.max(last, tour.galleryOrder), 0) + 1;
  return tours.map((tour) =>
    changedIds.has(tour.id) ? { ...tour, inGallery, galleryOrder } : tour,
  );
}
