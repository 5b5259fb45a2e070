import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { isApiError } from '@/api/errors';
import { showFormError } from '@/api/show-error';
import { playHaptic, showToast, useDiscardGuard } from '@/components';
import type { Tour } from '@/features/tours/types';

import { tourFormSchema, type TourFormValues } from './form-values';
import { useLinkLookup } from './use-link-lookup';

interface TourFormOptions {
  /** May change while the form is open; fields that the user has edited keep their values. */
  initialValues: TourFormValues;
  editedTour?: Tour;
  saveTour: (values: TourFormValues, thumbnailId?: string) => Promise<unknown>;
}

export function useTourForm({ initialValues, editedTour, saveTour }: TourFormOptions) {
  const navigation = useNavigation();
  const form = useForm<TourFormValues>({
    resolver: zodResolver(tourFormSchema),
    defaultValues: initialValues,
    values: initialValues,
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const { control, getValues, setValue, formState } = form;
  const guard = useDiscardGuard(Object.values(formState.dirtyFields).includes(true));
  const lookup = useLinkLookup(useWatch({ control, name: 'url' }), editedTour);

  // A page title replaces only an empty title, or the title of the previous page.
  const previousPageTitle = useRef('');
  const pageTitle = lookup.preview?.title;
  useEffect(() => {
    if (!pageTitle) return;
    if (['', previousPageTitle.current].includes(getValues('title'))) {
      setValue('title', pageTitle, { shouldDirty: true, shouldValidate: true });
    }
    previousPageTitle.current = pageTitle;
  }, [pageTitle, getValues, setValue]);

  function showSaveError(error: unknown) {
    if (isApiError(error) && error.code === 'duplicate_tour') {
      form.setError('url', { message: error.message }, { shouldFocus: true });
      if (!lookup.isPending) void lookup.refetch();
    } else {
      showFormError(error, form);
    }
  }

  function submitForm(onSaved: () => void) {
    void form.handleSubmit(async (values) => {
      try {
        await saveTour(values, lookup.preview?.thumbnailId ?? undefined);
      } catch (error) {
        showSaveError(error);
        return;
      }
      playHaptic();
      onSaved();
    })();
  }

  function closeForm(message: string) {
    showToast(message);
    guard.allowLeave();
    // goBack closes the top screen, which is another one if the user left during the save.
    if (navigation.isFocused()) navigation.goBack();
  }

  return { form, guard, lookup, isSubmitting: formState.isSubmitting, submitForm, closeForm };
}

export type TourForm = ReturnType<typeof useTourForm>;
