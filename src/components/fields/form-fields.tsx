import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { SwitchRow, type SwitchRowProps } from '../rows/switch-row';
import { DateField, type DateFieldProps } from './date-field';
import { SelectField, type SelectFieldProps } from './select-field';
import { TextField, type TextFieldProps } from './text-field';

export type FormFieldProps<Values extends FieldValues, Output, Props> = {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
} & Omit<Props, 'value' | 'onChange' | 'onValueChange' | 'error' | 'ref'>;

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  onChangeText,
  onBlur,
  ...props
}: FormFieldProps<Values, Output, TextFieldProps>) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value } = field;
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChangeText={(text) => {
        field.onChange(text);
        onChangeText?.(text);
      }}
      onBlur={(event) => {
        field.onBlur();
        onBlur?.(event);
      }}
    />
  );
}

export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output, SelectFieldProps<string>>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <SelectField<string>
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output, DateFieldProps>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateField
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function FormSwitchRow<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output, SwitchRowProps>) {
  const { field } = useController({ control, name });
  return <SwitchRow {...props} value={field.value} onValueChange={field.onChange} />;
}
