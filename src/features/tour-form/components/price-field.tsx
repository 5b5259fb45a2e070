import { TextField, type TextFieldProps } from '@/components';

export interface PriceFieldProps extends Pick<
  TextFieldProps,
  'placeholder' | 'error' | 'disabled' | 'ref'
> {
  /** The amount as typed, or '' for none. The server reads a decimal point or comma. */
  value: string;
  onChange: (value: string) => void;
}

export function PriceField({ onChange, placeholder = 'No price', ...props }: PriceFieldProps) {
  return (
    <TextField
      {...props}
      label="Renewal price"
      onChangeText={onChange}
      placeholder={placeholder}
      keyboardType="decimal-pad"
      returnKeyType="done"
    />
  );
}
