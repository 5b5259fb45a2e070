import { type MutationMeta, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useStudio } from '@/api/account';
import { PERSISTED_QUERY_OPTIONS } from '@/api/cache-persister';
import type { RequestBody, Schemas } from '@/api/types';
import { useApi } from '@/api/use-api';
import { invalidateTours, TOURS_KEY } from '@/features/tours/tour-cache';
import type { Tour } from '@/features/tours/types';

import { applyGalleryOrder, applyInGallery } from './gallery-tours';

export type Gallery = Schemas['Gallery'];

const GALLERY_KEY = ['gallery'];
const GALLERY_TOURS_MUTATION_KEY = ['gallery-tours'];

export function useGallery() {
  const api = useApi();
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: GALLERY_KEY,
    queryFn: ({ signal }) => api.get('/gallery', { signal }),
  });
}

export function useUpdateGallery(meta?: MutationMeta) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    meta,
    scope: { id: 'gallery' },
    mutationFn: (body: RequestBody<'patch', '/gallery'>) => api.patch('/gallery', { body }),
    onSuccess: (gallery) => queryClient.setQueryData(GALLERY_KEY, gallery),
  });
}

export function useGalleryQrCode() {
  const api = useApi();
  const { galleryUrl } = useStudio().data;
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: ['gallery-qr-code', galleryUrl],
    queryFn: ({ signal }) => api.get('/gallery/qr-code', { signal }),
  });
}

/** Shows a change before it is saved. Requests go out in order; the last one refetches the list. */
function useOptimisticTourChange<Change>(
  saveChange: (change: Change) => Promise<unknown>,
  applyChange: (tours: Tour[], change: Change) => Tour[],
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: GALLERY_TOURS_MUTATION_KEY,
    scope: { id: 'gallery-tours' },
    mutationFn: saveChange,
    onMutate: async (change) => {
      await queryClient.cancelQueries({ queryKey: TOURS_KEY });
      const previousTours = queryClient.getQueryData<Tour[]>(TOURS_KEY);
      queryClient.setQueryData(TOURS_KEY, applyChange(previousTours ?? [], change));
      return previousTours;
    },
    onError: (_error, _change, previousTours) => queryClient.setQueryData(TOURS_KEY, previousTours),
    onSettled: () => {
      const pendingCount = queryClient.isMutating({ mutationKey: GALLERY_TOURS_MUTATION_KEY });
      if (pendingCount === 1) invalidateTours(queryClient);
    },
  });
}

export function useReorderGallery() {
  const api = useApi();
  return useOptimisticTourChange(
    (tourIds: string[]) => api.put('/gallery/order', { body: { tourIds } }),
    applyGalleryOrder,
  );
}

export function useSetInGallery() {
  const api = useApi();
  return useOptimisticTourChange(
    ({ tourIds, inGallery }) =>
      api.post('/tours/bulk-update', { body: { tourIds, changes: { inGallery } } }),
    applyInGallery,
  );
}
