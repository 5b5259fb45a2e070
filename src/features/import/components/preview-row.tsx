import { View } from 'react-native';

import { Pill, Text } from '@/components';

import { OUTCOME_PILLS } from '../labels';
import { formatRowValues } from '../report';
import type { ReportRow } from '../types';

export function PreviewRow({ row }: { row: ReportRow }) {
  const title = row.title.replace(/^https:\/\//, '') || 'No title';
  const details = formatRowValues(row);
  const pill = OUTCOME_PILLS[row.outcome];
  return (
    <View
      accessible
      testID="preview-row"
      aria-label={[`Row ${row.rowNumber}`, title, pill.label, details, ...row.messages]
        .filter(Boolean)
        .join(', ')}
      className="flex-row gap-2 border-b border-divider py-3"
    >
      <Text preset="secondary" color="text-muted" className="min-w-6 pt-0.5">
        {row.rowNumber}
      </Text>
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-start gap-2">
          <Text preset="rowTitle" numberOfLines={2} className="flex-1">
            {title}
          </Text>
          <Pill {...pill} />
        </View>
        {details !== '' && (
          <Text preset="secondary" color="text-muted">
            {details}
          </Text>
        )}
        {row.messages.length > 0 && (
          <Text preset="secondary" color={row.outcome === 'invalid' ? 'danger' : 'text'}>
            {row.messages.join('\n')}
          </Text>
        )}
      </View>
    </View>
  );
}
