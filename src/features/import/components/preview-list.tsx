import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { ChipRow, Notice, useListProps } from '@/components';
import { groupBy } from '@/lib/group-by';
import { formatCount } from '@/lib/pluralize';

import { OUTCOME_PILLS } from '../labels';
import type { ImportReport, Outcome } from '../types';
import { ImportOfflineBanner } from './import-offline-banner';
import { PlanNotices } from './plan-notices';
import { PreviewRow } from './preview-row';
import { ReportFigures } from './report-figures';

const OUTCOMES = Object.keys(OUTCOME_PILLS) as Outcome[];

export function PreviewList({ report }: { report: ImportReport }) {
  const listProps = useListProps();
  const [filter, setFilter] = useState<Outcome | 'all'>('all');
  const rowsByOutcome = useMemo(() => groupBy(report.rows, (row) => row.outcome), [report]);
  const outcomeChips = OUTCOMES.flatMap((outcome) => {
    const count = rowsByOutcome.get(outcome)?.length;
    return count ? [{ value: outcome, label: OUTCOME_PILLS[outcome].label, count }] : [];
  });
  const filteredRows = filter === 'all' ? undefined : rowsByOutcome.get(filter);

  return (
    <FlashList
      {...listProps}
      data={filteredRows ?? report.rows}
      keyExtractor={(row) => String(row.rowNumber)}
      renderItem={({ item }) => <PreviewRow row={item} />}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <View className="gap-3 pt-1">
          <ImportOfflineBanner />
          <ReportFigures report={report} />
          <PlanNotices report={report} />
          {report.counts.invalid > 0 && (
            <Notice
              message={`${formatCount(report.counts.invalid, 'row')} can’t be imported. Fix and import again at any time: no tour is added twice.`}
            />
          )}
          {outcomeChips.length > 1 && (
            <ChipRow<Outcome | 'all'>
              options={[{ value: 'all', label: 'All', count: report.rows.length }, ...outcomeChips]}
              value={filteredRows ? filter : 'all'}
              onChange={setFilter}
            />
          )}
        </View>
      }
    />
  );
}
