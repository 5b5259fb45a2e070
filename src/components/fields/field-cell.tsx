import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/theme/tokens';

import { Icon, type IconName } from '../icon';
import { Text } from '../text';

export interface FieldProps {
  label: string;
  error?: string;
  disabled?: boolean;
}

interface FieldCellProps extends FieldProps {
  isFocused?: boolean;
  trailing?: ReactNode;
  children: ReactNode;
}

function getCellColors({ error, disabled, isFocused }: Partial<FieldCellProps>): {
  backgroundClass: string;
  labelColor: ColorName;
} {
  if (error) return { backgroundClass: 'bg-danger-tint/40', labelColor: 'danger' };
  if (disabled) return { backgroundClass: 'bg-surface-muted', labelColor: 'text-muted' };
  if (isFocused) return { backgroundClass: 'bg-primary-wash', labelColor: 'primary' };
  return { backgroundClass: 'bg-surface', labelColor: 'text-muted' };
}

/** Each cell draws its top and left dividers; `FieldGroup` clips those at its own edges. */
export function FieldCell({ label, error, trailing, children, ...state }: FieldCellProps) {
  const { backgroundClass, labelColor } = getCellColors({ error, ...state });
  return (
    <View className={clsx('-ml-px -mt-px grow border-l border-t border-skeleton', backgroundClass)}>
      <View className="min-h-14 flex-row items-center">
        <View className={clsx('flex-1 gap-0.5 py-2 pl-3.5', !trailing && 'pr-3.5')}>
          <Text preset="caption" color={labelColor} numberOfLines={1}>
            {label}
          </Text>
          {children}
        </View>
        {trailing}
      </View>
      {error ? (
        <Text
          role="alert"
          aria-live="polite"
          preset="caption"
          color="danger"
          className="px-3.5 pb-2"
        >
          {error}
        </Text>
      ) : null}
    </View>
  );
}

export interface ValueCellProps extends FieldProps {
  value: string | null;
  placeholder?: string;
  /** Null leaves the whole width to the value. */
  icon?: IconName | null;
}

/** A cell whose value is chosen in a picker. */
export function ValueCell({ value, placeholder, icon = 'chevron-down', ...props }: ValueCellProps) {
  const isUnset = value === null || value === placeholder;
  // A single word, such as a domain, is truncated rather than broken across lines.
  const lineCount = value?.includes(' ') ? 2 : 1;
  const trailing = icon && (
    <View className="pl-1 pr-3">
      <Icon name={icon} size={18} color="text-muted" />
    </View>
  );
  return (
    <FieldCell {...props} trailing={trailing}>
      <Text preset="value" color={isUnset ? 'text-muted' : 'text'} numberOfLines={lineCount}>
        {value ?? placeholder ?? 'Choose'}
      </Text>
    </FieldCell>
  );
}
