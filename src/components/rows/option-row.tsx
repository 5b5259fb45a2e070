import { clsx } from 'clsx';
import type { ReactNode } from 'react';

import { Checkbox } from '../checkbox';
import { Touchable } from '../touchable';
import { RowLabel } from './row-label';

interface OptionRowProps {
  label: string;
  description?: string;
  isChecked: boolean;
  onPress: () => void;
  role?: 'checkbox' | 'radio';
  leading?: ReactNode;
  trailing?: ReactNode;
  disabled?: boolean;
}

export function OptionRow({
  label,
  description,
  isChecked,
  onPress,
  role = 'checkbox',
  leading,
  trailing,
  disabled = false,
}: OptionRowProps) {
  return (
    <Touchable
      role={role}
      aria-label={label}
      accessibilityHint={description}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={() => onPress()}
      className={clsx(
        'min-h-14 flex-row items-center gap-3 border-b border-divider py-2.5',
        disabled && 'opacity-50',
      )}
    >
      {leading}
      <RowLabel label={label} description={description} />
      {trailing}
      <Checkbox isChecked={isChecked} />
    </Touchable>
  );
}
