import { Controller, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { ChipRow, FieldGroup, FieldRow, FormDateField, SectionHeader } from '@/components';
import { addMonths } from '@/lib/dates';
import { useToday } from '@/lib/use-today';

import type { TourForm } from '../use-tour-form';
import { CurrencyField } from './currency-field';
import { FormPriceField, FormTermLengthField } from './form-fields';

const QUICK_TERMS = [
  { value: 3, label: 'In 3 months' },
  { value: 6, label: 'In 6 months' },
  { value: 12, label: 'In 1 year' },
];

interface TermSectionProps extends Pick<TourForm, 'form'> {
  disabled: boolean;
}

export function TermSection({ form, disabled }: TermSectionProps) {
  const { control } = form;
  const today = useToday();
  const termEndDate = useWatch({ control, name: 'termEndDate' });
  const quickTerm = QUICK_TERMS.find((term) => addMonths(today, term.value) === termEndDate);

  function applyQuickTerm(monthCount: number) {
    const options = { shouldDirty: true, shouldValidate: true };
    form.setValue('termEndDate', addMonths(today, monthCount), options);
    // A term length that matches the previous chip is replaced along with its date.
    if (['', quickTerm?.value.toString()].includes(form.getValues('termMonths'))) {
      form.setValue('termMonths', monthCount.toString(), options);
    }
  }

  return (
    <View className="gap-2">
      <SectionHeader title="Hosting term" />
      <FieldGroup>
        <FieldRow>
          <FormDateField
            control={control}
            name="termEndDate"
            label="Term ends"
            disabled={disabled}
          />
          <FormTermLengthField control={control} name="termMonths" disabled={disabled} />
        </FieldRow>
        <FieldRow>
          <FormPriceField control={control} name="renewalPrice" disabled={disabled} />
          <Controller
            control={control}
            name="currency"
            render={({ field, fieldState }) => (
              <CurrencyField
                value={field.value}
                onChange={field.onChange}
                error={fieldState.error?.message}
                disabled={disabled}
              />
            )}
          />
        </FieldRow>
      </FieldGroup>
      <ChipRow
        options={QUICK_TERMS}
        value={quickTerm?.value ?? null}
        onChange={applyQuickTerm}
        disabled={disabled}
      />
    </View>
  );
}
