import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useId } from 'react';

import { useStudio } from '@/api/account';
import type { ApiClient } from '@/api/client';
import { ApiError } from '@/api/errors';
import { useApi } from '@/api/use-api';
import { playHaptic } from '@/components';
import { CLIENTS_KEY } from '@/features/clients/queries';
import { invalidateTours } from '@/features/tours/tour-cache';
import { useServices } from '@/services/services';

import type { ImportReport, ImportSource, Spreadsheet, Upload } from './types';

/** The server's limit. It is checked here too, so that a huge file is never loaded into memory. */
const MAX_FILE_BYTES = 5 * 1024 * 1024;
const FILE_TOO_LARGE = {
  status: 413,
  code: 'file_too_large',
  detail: 'That file is larger than 5 MB. Split it into smaller files.',
};
/** Long enough to upload the largest file over a slow connection. */
const UPLOAD_TIMEOUT_MS = 120_000;

function previewUpload(api: ApiClient, { contentBase64, options }: Upload, signal?: AbortSignal) {
  const body = { contentBase64, options };
  return api.post('/imports/spreadsheet/preview', { body, timeoutMs: UPLOAD_TIMEOUT_MS, signal });
}

async function readLayout(api: ApiClient, upload: Upload): Promise<Spreadsheet> {
  return { ...upload, layout: (await previewUpload(api, upload)).layout };
}

/** Resolves to null when the picker is dismissed. */
export function usePickSpreadsheet() {
  const { api, files } = useServices();
  return useMutation({
    meta: { isErrorHandled: true },
    mutationFn: async () => {
      const file = await files.pickFile();
      if (!file) return null;
      if (file.sizeBytes > MAX_FILE_BYTES) throw new ApiError(FILE_TOO_LARGE);
      const contentBase64 = await file.readBase64();
      return readLayout(api, { fileName: file.name, contentBase64, options: {} });
    },
  });
}

export function useReadLayout() {
  const api = useApi();
  return useMutation({ mutationFn: (upload: Upload) => readLayout(api, upload) });
}

/** `source` must not change while the caller is mounted: it is too large to be part of the key. */
export function useImportPreview(source: ImportSource) {
  const api = useApi();
  const { plan } = useStudio().data;
  return useQuery({
    queryKey: ['import-preview', useId(), plan],
    gcTime: 0,
    staleTime: Infinity,
    queryFn: async ({ signal }) =>
      'text' in source
        ? api.post('/imports/text/preview', { body: source, timeoutMs: UPLOAD_TIMEOUT_MS, signal })
        : (await previewUpload(api, source, signal)).report,
  });
}

/** `onImported` runs even if the user has gone back a step while the request was pending. */
export function useImport(onImported: (report: ImportReport) => void) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (source: ImportSource) =>
      'text' in source
        ? api.post('/imports/text', { body: source, timeoutMs: UPLOAD_TIMEOUT_MS })
        : api.post('/imports/spreadsheet', {
            body: { contentBase64: source.contentBase64, options: source.options },
            timeoutMs: UPLOAD_TIMEOUT_MS,
          }),
    onSuccess: (report) => {
      playHaptic();
      onImported(report);
    },
    // Also after a failure: the import may have been saved although its reply was lost.
    onSettled: () => {
      invalidateTours(queryClient);
      void queryClient.invalidateQueries({ queryKey: CLIENTS_KEY });
    },
  });
}
