import { clsx } from 'clsx';
import { View } from 'react-native';

import { Text } from '@/components';

const HEADERS = ['Link', 'Title', 'Client', 'Expires'];
const CELL_WIDTHS = [
  ['90%', '70%', '80%', '55%'],
  ['75%', '85%', '55%', '55%'],
] as const;

/** Shows the shape of a file that imports well. */
export function SpreadsheetArt() {
  return (
    <View aria-hidden className="flex-row overflow-hidden rounded-field border border-divider">
      {HEADERS.map((header, columnIndex) => (
        <View key={header} className={clsx('flex-1', columnIndex > 0 && 'border-l border-divider')}>
          <View className="bg-primary-tint px-2 py-1.5">
            <Text preset="caption" weight="medium" color="primary" numberOfLines={1}>
              {header}
            </Text>
          </View>
          {CELL_WIDTHS.map((widths) => (
            <View key={widths.join()} className="border-t border-divider px-2 py-2.5">
              <View
                className="h-1.5 rounded-full bg-skeleton"
                style={{ width: widths[columnIndex] }}
              />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
