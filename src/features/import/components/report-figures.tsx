import { View } from 'react-native';

import { Card, Text } from '@/components';
import { formatNumber } from '@/lib/pluralize';

import { countSkippedRows } from '../report';
import type { ImportReport } from '../types';

export function ReportFigures({ report }: { report: ImportReport }) {
  const figures = [
    { label: 'New', count: report.counts.new },
    { label: 'Updated', count: report.counts.updated },
    { label: 'Skipped', count: countSkippedRows(report) },
    ...(report.newClientCount > 0 ? [{ label: 'New clients', count: report.newClientCount }] : []),
  ];
  return (
    <Card className="flex-row flex-wrap gap-3">
      {figures.map(({ label, count }) => (
        <View key={label} accessible aria-label={`${label}: ${count}`} className="grow">
          <Text preset="secondary" color="text-muted">
            {label}
          </Text>
          <Text preset="figure" color={count > 0 ? 'text' : 'text-muted'}>
            {formatNumber(count)}
          </Text>
        </View>
      ))}
    </Card>
  );
}
