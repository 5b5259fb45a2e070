import { clsx } from 'clsx';
import { View } from 'react-native';

import { shadows } from '@/theme/tokens';

import type { Option } from './option';
import { Text } from './text';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  disabled = false,
}: SegmentedControlProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={clsx('flex-row rounded-button bg-surface-muted', disabled && 'opacity-60')}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => !isSelected && onChange(option.value)}
            className="min-h-11 flex-auto p-[3px]"
          >
            <View
              style={isSelected ? shadows.card : undefined}
              className={clsx(
                'grow items-center justify-center rounded-field border px-0.5',
                isSelected ? 'border-skeleton bg-surface' : 'border-transparent',
              )}
            >
              <Text
                preset="secondary"
                weight="medium"
                color={isSelected ? 'text' : 'neutral'}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
