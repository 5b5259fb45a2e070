import { TextField, type TextFieldProps } from '@/components';
import { pluralize } from '@/lib/pluralize';

export interface TermLengthFieldProps extends Pick<
  TextFieldProps,
  'placeholder' | 'error' | 'disabled' | 'ref'
> {
  /** A number of months as typed, or '' for none. */
  value: string;
  onChange: (value: string) => void;
}

export function TermLengthField({
  value,
  onChange,
  placeholder = 'In months',
  ...props
}: TermLengthFieldProps) {
  return (
    <TextField
      {...props}
      label="Term length"
      value={value}
      onChangeText={onChange}
      placeholder={placeholder}
      suffix={value === '' ? undefined : pluralize(Number(value), 'month')}
      keyboardType="number-pad"
      returnKeyType="done"
      maxLength={3}
    />
  );
}
