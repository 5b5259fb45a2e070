import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { Pressable, View, type TextInput, type TextInputProps } from 'react-native';

import { Input } from '../input';
import { Text } from '../text';
import { FieldCell, type FieldProps } from './field-cell';

export interface TextFieldProps extends FieldProps, TextInputProps {
  prefix?: string;
  suffix?: string;
  trailing?: ReactNode;
  ref?: Ref<Pick<TextInput, 'focus'>>;
}

/** An invisible copy of `value` positions the suffix directly after the typed text. */
function Suffix({ value, suffix }: Pick<TextFieldProps, 'value' | 'suffix'>) {
  return (
    <View className="absolute inset-x-0 flex-row gap-1" style={{ pointerEvents: 'none' }}>
      <Text aria-hidden preset="value" className="opacity-0">
        {value}
      </Text>
      <Text preset="value" numberOfLines={1} className="shrink">
        {suffix}
      </Text>
    </View>
  );
}

export function TextField({
  label,
  error,
  disabled = false,
  prefix,
  suffix,
  trailing,
  ref,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const focusInput = () => inputRef.current?.focus();
  useImperativeHandle(ref, () => ({ focus: focusInput }));

  return (
    <Pressable accessible={false} tabIndex={-1} onPress={focusInput} className="grow">
      <FieldCell
        label={label}
        error={error}
        disabled={disabled}
        isFocused={isFocused}
        trailing={trailing}
      >
        <View className="flex-row items-center">
          {prefix ? (
            <Text preset="value" color="text-muted" numberOfLines={1} className="max-w-[60%]">
              {prefix}
            </Text>
          ) : null}
          <Input
            ref={inputRef}
            aria-label={label}
            accessibilityHint={error}
            editable={!disabled}
            textAlignVertical={inputProps.multiline ? 'top' : 'center'}
            className={inputProps.multiline ? 'min-h-[66px] flex-1' : 'min-h-[22px] flex-1'}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            {...inputProps}
          />
          {suffix ? <Suffix value={inputProps.value} suffix={suffix} /> : null}
        </View>
      </FieldCell>
    </Pressable>
  );
}
