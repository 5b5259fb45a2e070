import { type Control, Controller } from 'react-hook-form';

import { useStudio } from '@/api/account';
import { FieldGroup, FieldRow, FormDateField, FormSelectField } from '@/components';
import { ClientField } from '@/features/tour-form/components/client-field';
import { CurrencyField } from '@/features/tour-form/components/currency-field';
import { PriceField } from '@/features/tour-form/components/price-field';
import { TermLengthField } from '@/features/tour-form/components/term-length-field';
import { INVOICE_STATUS_OPTIONS } from '@/features/tour-form/options';

import { type BulkEditValues, NO_CHANGE } from './bulk-edit-values';

const PLACEHOLDER = 'No change';
const NO_CHANGE_OPTION = { value: NO_CHANGE, label: PLACEHOLDER };
const INVOICE_OPTIONS = [NO_CHANGE_OPTION, ...INVOICE_STATUS_OPTIONS];
const GALLERY_OPTIONS = [
  NO_CHANGE_OPTION,
  { value: 'show', label: 'Show' },
  { value: 'hide', label: 'Hide' },
];

interface BulkEditFieldsProps {
  control: Control<BulkEditValues>;
  sharedCurrency: string | null;
}

export function BulkEditFields({ control, sharedCurrency }: BulkEditFieldsProps) {
  const { hasPaidFeatures } = useStudio().data;

  return (
    <FieldGroup>
      {hasPaidFeatures && (
        <Controller
          control={control}
          name="clientId"
          render={({ field, fieldState }) => (
            <ClientField
              value={field.value}
              onChange={field.onChange}
              placeholder={PLACEHOLDER}
              error={fieldState.error?.message}
            />
          )}
        />
      )}
      <FieldRow>
        <FormDateField
          control={control}
          name="termEndDate"
          label="Term ends"
          placeholder={PLACEHOLDER}
        />
        <Controller
          control={control}
          name="termMonths"
          render={({ field, fieldState }) => (
            <TermLengthField
              value={field.value}
              onChange={field.onChange}
              placeholder={PLACEHOLDER}
              error={fieldState.error?.message}
            />
          )}
        />
      </FieldRow>
      <FieldRow>
        <Controller
          control={control}
          name="renewalPrice"
          render={({ field, fieldState }) => (
            <PriceField
              value={field.value}
              onChange={field.onChange}
              placeholder={PLACEHOLDER}
              error={fieldState.error?.message}
            />
          )}
        />
        <Controller
          control={control}
          name="currency"
          render={({ field, fieldState }) => (
            <CurrencyField
              value={field.value ?? sharedCurrency}
              onChange={field.onChange}
              placeholder={PLACEHOLDER}
              error={fieldState.error?.message}
            />
          )}
        />
      </FieldRow>
      <FieldRow>
        <FormSelectField
          control={control}
          name="invoiceStatus"
          label="Invoice"
          options={INVOICE_OPTIONS}
          placeholder={PLACEHOLDER}
        />
        <FormSelectField
          control={control}
          name="gallery"
          label="Gallery"
          options={GALLERY_OPTIONS}
          placeholder={PLACEHOLDER}
        />
      </FieldRow>
    </FieldGroup>
  );
}
