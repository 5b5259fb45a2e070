import { getFieldErrorMessage } from '@/api/errors';
import type { Tour } from '@/features/tours/types';
import { useDebouncedValue } from '@/lib/use-debounced-value';

import { useLinkPreview, useParsedLink } from './queries';

const LOOKUP_DELAY_MS = 400;

/**
 * Asks the server about the text of the link field. Every result is for the current text, never for
 * an earlier one. The unchanged link of `editedTour` is not looked up.
 */
export function useLinkLookup(linkText: string, editedTour?: Tour) {
  const text = linkText.trim();
  const hasNewLink = text !== '' && text !== editedTour?.url;
  const isSettled = useDebouncedValue(text, LOOKUP_DELAY_MS) === text;

  const parsed = useParsedLink(hasNewLink && isSettled ? text : null);
  const existingTour = parsed.data?.existingTour ?? null;
  const duplicate = existingTour?.id === editedTour?.id ? null : existingTour;
  const preview = useLinkPreview(parsed.data && !duplicate ? parsed.data.url : null);

  return {
    hasNewLink,
    isPending: hasNewLink && (!isSettled || parsed.isLoading || preview.isLoading),
    link: hasNewLink ? parsed.data : editedTour,
    preview: preview.data,
    duplicate,
    error: getFieldErrorMessage(parsed.error, 'text'),
    refetch: parsed.refetch,
  };
}

export type LinkLookup = ReturnType<typeof useLinkLookup>;
