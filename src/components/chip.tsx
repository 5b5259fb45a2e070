import { clsx } from 'clsx';
import { useEffect, useRef } from 'react';
import { ScrollView, useWindowDimensions, View, type ViewProps } from 'react-native';

import { formatNumber } from '@/lib/pluralize';
import { layout } from '@/theme/tokens';

import type { Option } from './option';
import { Text } from './text';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  onLayout: ViewProps['onLayout'];
  disabled?: boolean;
}

function Chip({ label, isSelected, onPress, onLayout, disabled = false }: ChipProps) {
  return (
    <Touchable
      aria-selected={isSelected}
      disabled={disabled}
      onPress={() => onPress()}
      onLayout={onLayout}
      className={clsx('min-h-11 justify-center', disabled && 'opacity-50')}
    >
      <View
        className={clsx(
          'min-h-9 justify-center rounded-full border px-3',
          isSelected ? 'border-chip-active bg-chip-active' : 'border-skeleton',
        )}
      >
        <Text preset="secondary" weight="medium" color={isSelected ? 'surface' : 'neutral'}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface ChipRowProps<Value> {
  options: readonly (Option<Value> & { count?: number })[];
  value: Value | null;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

/** Extends through the parent's gutter, so that chips scroll to the edges of the screen. */
export function ChipRow<Value extends string | number>({
  options,
  value,
  onChange,
  disabled,
}: ChipRowProps<Value>) {
  const scrollViewRef = useRef<ScrollView>(null);
  const chipEndOffsets = useRef(new Map<Value | null, number>());
  const windowWidth = useWindowDimensions().width;

  // `value` can also change from outside the row, to a chip that is scrolled out of view.
  useEffect(() => {
    const endOffset = chipEndOffsets.current.get(value);
    if (endOffset === undefined) return;
    scrollViewRef.current?.scrollTo({ x: Math.max(endOffset + layout.gutter - windowWidth, 0) });
  }, [value, windowWidth]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-gutter shrink-0 grow-0"
      contentContainerClassName="gap-1.5 px-gutter"
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          label={
            option.count === undefined
              ? option.label
              : `${option.label} ${formatNumber(option.count)}`
          }
          isSelected={option.value === value}
          disabled={disabled}
          onPress={() => onChange(option.value)}
          onLayout={({ nativeEvent: { layout: frame } }) =>
            chipEndOffsets.current.set(option.value, frame.x + frame.width)
          }
        />
      ))}
    </ScrollView>
  );
}
