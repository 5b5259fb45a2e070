import { z } from 'zod';

export const exportKindSchema = z.enum(['tours', 'clients', 'renewals']).meta({ id: 'ExportKind' });

export const exportCountsSchema = z
  .object({ tours: z.int(), clients: z.int(), renewals: z.int() })
  .meta({ id: 'ExportCounts' });

export const exportFileSchema = z
  .object({
    fileName: z.string(),
    content: z.string().describe('CSV text that starts with a byte-order mark'),
  })
  .meta({ id: 'ExportFile' });

export type ExportKind = z.infer<typeof exportKindSchema>;
