import { useMutation, useQuery } from '@tanstack/react-query';

import type { Schemas } from '@/api/types';
import { useApi } from '@/api/use-api';
import { useServices } from '@/services/services';

export type ExportKind = Schemas['ExportKind'];

const DOWNLOAD_TIMEOUT_MS = 60_000;

export function useExportCounts() {
  const api = useApi();
  // A cached count of zero would disable an export that now has rows.
  return useQuery({ queryKey: ['export-counts'], queryFn: () => api.get('/exports'), gcTime: 0 });
}

export function useShareExport() {
  const { api, files } = useServices();
  return useMutation({
    mutationFn: async (kind: ExportKind) =>
      files.shareCsv(
        await api.get('/exports/{kind}', { path: { kind }, timeoutMs: DOWNLOAD_TIMEOUT_MS }),
      ),
  });
}
