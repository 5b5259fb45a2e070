import { SelectField, type FieldProps } from '@/components';

import { useCurrencies } from '../queries';

interface CurrencyFieldProps extends Omit<FieldProps, 'label'> {
  value: string | null;
  onChange: (currency: string) => void;
  placeholder?: string;
}

export function CurrencyField({ error, ...props }: CurrencyFieldProps) {
  const currencies = useCurrencies();
  const options = (currencies.data ?? []).map(({ code, name }) => ({
    value: code,
    label: `${code} – ${name}`,
  }));
  const hasLoadError = currencies.isLoadingError && !props.disabled;

  return (
    <SelectField
      {...props}
      label="Currency"
      options={options}
      displayValue={props.value ?? undefined}
      error={hasLoadError ? "Couldn't load the other currencies." : error}
    />
  );
}
