import { useController, type FieldValues } from 'react-hook-form';

import type { FormFieldProps } from '@/components';

import { ClientField, type ClientFieldProps } from './client-field';
import { PriceField, type PriceFieldProps } from './price-field';
import { TermLengthField, type TermLengthFieldProps } from './term-length-field';

export function FormClientField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output, ClientFieldProps>) {
  const { field, fieldState } = useController({ control, name });
  const { value, onChange } = field;
  return (
    <ClientField {...props} value={value} onChange={onChange} error={fieldState.error?.message} />
  );
}

export function FormTermLengthField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output, TermLengthFieldProps>) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  return (
    <TermLengthField
      {...props}
      ref={ref}
      value={value}
      onChange={onChange}
      error={fieldState.error?.message}
    />
  );
}

export function FormPriceField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output, PriceFieldProps>) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  return (
    <PriceField
      {...props}
      ref={ref}
      value={value}
      onChange={onChange}
      error={fieldState.error?.message}
    />
  );
}
