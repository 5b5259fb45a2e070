import { isApiError } from '@/api/errors';

/** Returns the server's validation message for `field`, if `error` holds one. */
export function getFieldErrorMessage(error: unknown, field: string): string | undefined {
  if (!isApiError(error)) return undefined;
  return error.problem.errors?.find((fieldError) => fieldError.field === field)?.message;
}
