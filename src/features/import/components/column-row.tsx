import { View } from 'react-native';

import { Icon, Pill, Text, Touchable } from '@/components';

import { getColumnLetters } from '../columns';
import { FIELD_LABELS } from '../labels';
import type { ImportField, SpreadsheetColumn } from '../types';

interface ColumnRowProps {
  column: SpreadsheetColumn;
  columnIndex: number;
  field: ImportField | null;
  disabled: boolean;
  onPress: () => void;
}

export function getColumnName({ header }: SpreadsheetColumn, columnIndex: number): string {
  return header || `Column ${getColumnLetters(columnIndex)}`;
}

export function ColumnRow({ column, columnIndex, field, disabled, onPress }: ColumnRowProps) {
  const name = getColumnName(column, columnIndex);
  const fieldLabel = field ? FIELD_LABELS[field] : 'Skip';
  return (
    <Touchable
      aria-label={`${name}: ${fieldLabel}`}
      accessibilityHint="Changes what this column is imported as"
      disabled={disabled}
      onPress={() => onPress()}
      className="flex-row items-center gap-3 border-b border-divider py-3"
    >
      <View className="min-h-8 min-w-8 items-center justify-center rounded-lg bg-surface-muted">
        <Text preset="caption" weight="medium" color="neutral">
          {getColumnLetters(columnIndex)}
        </Text>
      </View>
      <View className="flex-1 gap-0.5">
        <Text preset="rowTitle" color={field ? 'text' : 'text-muted'} numberOfLines={1}>
          {name}
        </Text>
        <Text preset="secondary" color="text-muted" numberOfLines={1}>
          {column.examples.join(' • ') || 'Empty'}
        </Text>
      </View>
      <View className="flex-row items-center gap-1">
        <Pill label={fieldLabel} tone={field ? 'primary' : 'neutral'} />
        <Icon name="chevron-down" size={16} color="text-muted" />
      </View>
    </Touchable>
  );
}
