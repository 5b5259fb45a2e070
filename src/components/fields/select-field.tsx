import { StyleSheet, View } from 'react-native';
import PickerSelect from 'react-native-picker-select';

import { colors, fonts } from '@/theme/tokens';

import type { Option } from '../option';
import { ValueCell, type FieldProps } from './field-cell';

const FILL = { width: '100%', height: '100%' } as const;

// The picker is a transparent layer over the cell, which draws the label and value.
const PICKER_STYLE = {
  viewContainer: FILL,
  headlessAndroidContainer: FILL,
  inputWeb: { ...FILL, opacity: 0 },
  done: { fontFamily: fonts.semibold, color: colors.primary },
  chevronContainer: { display: 'none' },
} as const;

export interface SelectFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  placeholder?: string;
  /** Shown in the cell in place of the selected option's label. */
  displayValue?: string;
}

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  placeholder = 'Choose',
  displayValue,
  ...props
}: SelectFieldProps<Value>) {
  const selectedOption = options.find((option) => option.value === value);
  const valueLabel = displayValue ?? selectedOption?.label ?? null;

  // PickerSelect also reports changes of its own props, which are not a choice by the user.
  function handleValueChange(pickedValue: unknown) {
    const option = options.find((candidate) => candidate.value === pickedValue);
    if (option && option.value !== value) onChange(option.value);
  }

  return (
    <View className="grow">
      <ValueCell {...props} value={valueLabel} placeholder={placeholder} />
      <View style={StyleSheet.absoluteFill}>
        <PickerSelect
          items={[...options]}
          value={value}
          onValueChange={handleValueChange}
          placeholder={selectedOption ? {} : { label: placeholder, value: null }}
          disabled={props.disabled}
          style={PICKER_STYLE}
          fixAndroidTouchableBug
          pickerProps={{ accessibilityLabel: props.label }}
          touchableWrapperProps={{
            role: 'button',
            'aria-label': props.label,
            'aria-valuetext': valueLabel ?? placeholder,
            testID: `${props.label} picker`,
            style: FILL,
          }}
        >
          <View style={FILL} />
        </PickerSelect>
      </View>
    </View>
  );
}
