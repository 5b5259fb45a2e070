import { z } from 'zod';
import { createLineSchema } from '../../http/schemas.ts';

function normalizeHex(text: string): string {
  const digits = text.trim().toLowerCase().replace(/^#/, '');
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
}

export const galleryChangesSchema = z
  .object({
    galleryPublished: z.boolean(),
    galleryHeadline: createLineSchema(80),
    accentHex: z
      .string()
      .overwrite(normalizeHex)
      .refine((hex) => /^#[0-9a-f]{6}$/.test(hex), 'Enter a hex colour, such as #274b46.'),
  })
  .partial()
  .meta({ id: 'GalleryChanges' });

export const gallerySchema = z
  .object({
    galleryPublished: z.boolean(),
    galleryHeadline: z.string().describe("Empty shows the studio's name"),
    accentHex: z.string(),
    accentTextHex: z.string().describe('The text colour that is readable on accentHex'),
    galleryUrl: z.string(),
  })
  .meta({ id: 'Gallery' });

export type GalleryChanges = z.infer<typeof galleryChangesSchema>;
export type Gallery = z.infer<typeof gallerySchema>;
