import { useState } from 'react';

import { formatDate } from '@/lib/dates';
import { useServices } from '@/services/services';

import { useIsNarrow } from '../layout/use-is-narrow';
import type { FieldProps } from './field-cell';
import { PressableField } from './pressable-field';

export interface DateFieldProps extends FieldProps {
  /** A calendar date as YYYY-MM-DD. */
  value: string | null;
  onChange: (value: string | null) => void;
  placeholder?: string;
}

export function DateField({ value, onChange, placeholder = 'No date', ...props }: DateFieldProps) {
  const { DatePicker } = useServices();
  const isNarrow = useIsNarrow();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <PressableField
        {...props}
        icon={isNarrow && value ? null : 'calendar-outline'}
        value={value ? formatDate(value) : null}
        placeholder={placeholder}
        onPress={() => setIsPickerOpen(true)}
      />
      <DatePicker
        isOpen={isPickerOpen}
        title={props.label}
        value={value}
        onClose={() => setIsPickerOpen(false)}
        onChange={(date) => {
          setIsPickerOpen(false);
          onChange(date);
        }}
      />
    </>
  );
}
