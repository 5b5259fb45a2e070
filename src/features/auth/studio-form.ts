import { z } from 'zod';

import { normalizeText } from '@/lib/search';

export const MAX_STUDIO_NAME_LENGTH = 60;
export const MAX_SLUG_LENGTH = 30;

export const slugSchema = z
  .string()
  .regex(/^[a-z0-9-]*$/, 'Use only lowercase letters, digits and hyphens.')
  .min(3, 'Use at least 3 characters.')
  .max(MAX_SLUG_LENGTH, `Use at most ${MAX_SLUG_LENGTH} characters.`);

export const studioFormSchema = z.object({
  name: z.string().trim().min(1, 'Enter your studio’s name.'),
  slug: slugSchema,
});

export type StudioFormValues = z.infer<typeof studioFormSchema>;

/** Returns the slug that a studio name suggests: "Café Nord & Co" gives "cafe-nord-co". */
export function suggestSlug(name: string): string {
  const words =
    normalizeText(name)
      .replace(/['’]/g, '')
      .match(/[a-z0-9]+/g) ?? [];
  return words.join('-').slice(0, MAX_SLUG_LENGTH).replace(/-$/, '');
}
