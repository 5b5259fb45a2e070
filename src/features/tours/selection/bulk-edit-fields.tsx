import { type Control, Controller } from 'react-hook-form';

import { useStudio } from '@/api/account';
import { FieldGroup, FieldRow, FormDateField, FormSelectField } from '@/components';
import { CurrencyField } from '@/features/tour-form/components/currency-field';
import {
  FormClientField,
  FormPriceField,
  FormTermLengthField,
} from '@/features/tour-form/components/form-fields';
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
        <FormClientField control={control} name="clientId" placeholder={PLACEHOLDER} />
      )}
      <FieldRow>
        <FormDateField
          control={control}
          name="termEndDate"
          label="Term ends"
          placeholder={PLACEHOLDER}
        />
        <FormTermLengthField control={control} name="termMonths" placeholder={PLACEHOLDER} />
      </FieldRow>
      <FieldRow>
        <FormPriceField control={control} name="renewalPrice" placeholder={PLACEHOLDER} />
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
