import { useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';

import { FieldGroup, FieldMessage, FormTextField } from '@/components';
import { useServices } from '@/services/services';

import {
  MAX_SLUG_LENGTH,
  MAX_STUDIO_NAME_LENGTH,
  suggestSlug,
  type StudioFormValues,
} from '../studio-form';
import { useSlugAvailability, type SlugAvailability } from '../use-slug-availability';

function SlugMessage({ slug, availability }: { slug: string; availability: SlugAvailability }) {
  switch (availability) {
    case 'available':
      return <FieldMessage tone="success" message={`${slug} is available`} />;
    case 'taken':
      return <FieldMessage tone="danger" message={`${slug} is taken. Try another address.`} />;
    case 'checking':
      return <FieldMessage tone="neutral" message="Checking the address…" />;
    case 'unknown':
      return <FieldMessage tone="neutral" message="Lowercase letters, digits and hyphens" />;
  }
}

interface StudioFieldsProps {
  form: UseFormReturn<StudioFormValues>;
  /** The saved slug of an existing studio. Without it, the slug follows the name until edited. */
  currentSlug?: string;
  disabled?: boolean;
}

export function StudioFields({ form, currentSlug, disabled }: StudioFieldsProps) {
  const { control } = form;
  const { publicBaseUrl } = useServices();
  const { errors, isSubmitted } = useFormState({ control });
  const [name, slug] = useWatch({ control, name: ['name', 'slug'] });
  const availability = useSlugAvailability(slug, slug !== currentSlug);

  function updateSuggestedSlug(nextName: string) {
    if (currentSlug !== undefined || slug !== suggestSlug(name)) return;
    form.setValue('slug', suggestSlug(nextName), { shouldValidate: isSubmitted });
  }

  return (
    <View className="gap-2.5">
      <FieldGroup>
        <FormTextField
          control={control}
          name="name"
          label="Studio name"
          autoCapitalize="words"
          autoComplete="organization"
          maxLength={MAX_STUDIO_NAME_LENGTH}
          returnKeyType="next"
          submitBehavior="submit"
          disabled={disabled}
          onChangeText={updateSuggestedSlug}
          onSubmitEditing={() => form.setFocus('slug')}
        />
        <FormTextField
          control={control}
          name="slug"
          label="Gallery address"
          prefix={`${publicBaseUrl.replace(/^https?:\/\//, '')}/g/`}
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={MAX_SLUG_LENGTH}
          returnKeyType="done"
          disabled={disabled}
        />
      </FieldGroup>
      {slug !== currentSlug && !errors.slug && (
        <SlugMessage slug={slug} availability={availability} />
      )}
    </View>
  );
}
