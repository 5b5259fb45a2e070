import { View } from 'react-native';

import { OptionRow, Sheet } from '@/components';

import { FIELD_LABELS } from '../labels';
import type { ImportField } from '../types';

const FIELDS = Object.keys(FIELD_LABELS) as ImportField[];

interface FieldSheetProps {
  isOpen: boolean;
  columnName: string;
  field: ImportField | null;
  onSelect: (field: ImportField | null) => void;
  onClose: () => void;
}

export function FieldSheet({ isOpen, columnName, field, onSelect, onClose }: FieldSheetProps) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={columnName} subtitle="What is in this column?">
      <View role="radiogroup">
        {[null, ...FIELDS].map((option) => (
          <OptionRow
            key={option ?? 'skip'}
            role="radio"
            label={option ? FIELD_LABELS[option] : 'Skip this column'}
            isChecked={option === field}
            onPress={() => {
              if (option !== field) onSelect(option);
              onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
