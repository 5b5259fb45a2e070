import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { toast } from 'sonner-native';

import { getErrorMessage, isApiError } from './errors';

/** Shows `error` as a toast. A 402 is skipped, because it opens Plans with its reason. */
export function showError(error: unknown): void {
  if (isApiError(error, 402)) return;
  const message = getErrorMessage(error);
  toast.error(message, { id: message });
}

/** Puts the server's field errors on the fields of `form`, and shows anything else as a toast. */
export function showFormError<Values extends FieldValues>(
  error: unknown,
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
): void {
  const isFormField = (field: string): field is Path<Values> => field in form.getValues();
  const fieldErrors = (isApiError(error) && error.problem.errors) || [];
  if (fieldErrors.length === 0) showError(error);

  fieldErrors.forEach(({ field, message }, index) => {
    if (isFormField(field)) form.setError(field, { message }, { shouldFocus: index === 0 });
    else toast.error(message, { id: message });
  });
}
