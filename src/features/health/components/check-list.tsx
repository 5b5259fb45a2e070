import { useState } from 'react';
import { View } from 'react-native';

import { Text, TextButton } from '@/components';
import { formatDateTime } from '@/lib/dates';
import { useToday } from '@/lib/use-today';

import { describeCheck } from '../labels';
import type { HealthCheck } from '../types';

const COLLAPSED_ROW_COUNT = 3;

export function CheckList({ checks }: { checks: HealthCheck[] }) {
  const today = useToday();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleChecks = isExpanded ? checks : checks.slice(0, COLLAPSED_ROW_COUNT);

  return (
    <View>
      {visibleChecks.map((check) => (
        <CheckRow key={check.id} check={check} time={formatDateTime(check.checkedAt, today)} />
      ))}
      {checks.length > COLLAPSED_ROW_COUNT && (
        <TextButton
          label={isExpanded ? 'Show fewer checks' : `Show all ${checks.length} checks`}
          onPress={() => setIsExpanded(!isExpanded)}
          className="self-start"
        />
      )}
    </View>
  );
}

function CheckRow({ check, time }: { check: HealthCheck; time: string }) {
  return (
    <View accessible className="min-h-11 flex-row gap-4 border-b border-divider py-3">
      <Text>{time}</Text>
      <View className="flex-1">
        {check.result === 'inconclusive' && <Text className="text-right">Couldn’t check</Text>}
        <Text
          preset={check.result === 'inconclusive' ? 'secondary' : 'body'}
          color={check.result === 'failed' ? 'danger' : 'text-muted'}
          className="text-right"
        >
          {describeCheck(check)}
        </Text>
      </View>
    </View>
  );
}
