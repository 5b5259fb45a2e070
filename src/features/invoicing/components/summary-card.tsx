import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { View } from 'react-native';

import { Card, Icon, Text, Touchable } from '@/components';
import type { RankedTour } from '@/features/tours/attention';
import { formatShortMoney, type Money } from '@/lib/money';
import { useToday } from '@/lib/use-today';

import { getSummary } from '../summary';

interface SummaryCardProps {
  rankedTours: RankedTour[];
  onShowInvoicing: () => void;
}

export function SummaryCard({ rankedTours, onShowInvoicing }: SummaryCardProps) {
  const navigation = useNavigation();
  const today = useToday();
  const summary = useMemo(() => getSummary(rankedTours, today), [rankedTours, today]);

  return (
    <Card variant="primary" isPadded={false}>
      <View className="flex-row">
        <Touchable onPress={onShowInvoicing} className="flex-1 py-3 pl-4 pr-2">
          <SummaryFigure label="To invoice now" totals={summary.toInvoiceTotals} color="accent" />
        </Touchable>
        <View className="my-3.5 w-px bg-surface/15" />
        <Touchable
          onPress={() => navigation.navigate('Forecast')}
          className="flex-[1.2] flex-row py-3 pl-4 pr-3"
        >
          <SummaryFigure label="Next 12 months" totals={summary.forecastTotals} color="surface" />
          <View className="self-center">
            <Icon name="chevron-forward" size={18} color="surface" />
          </View>
        </Touchable>
      </View>
      {summary.followUp !== null && (
        <Touchable
          onPress={onShowInvoicing}
          className="min-h-11 flex-row items-center gap-2 border-t border-surface/15 py-2 pl-4 pr-3"
        >
          <Text preset="secondary" color="on-primary-muted" className="flex-1">
            {summary.followUp}
          </Text>
          <Icon name="chevron-forward" size={18} color="on-primary-muted" />
        </Touchable>
      )}
    </Card>
  );
}

interface SummaryFigureProps {
  label: string;
  totals: Money[];
  color: 'accent' | 'surface';
}

function SummaryFigure({ label, totals: [mainTotal, ...otherTotals], color }: SummaryFigureProps) {
  return (
    <View className="grow shrink">
      <Text preset="caption" color="on-primary-muted">
        {label}
      </Text>
      <Text preset="figure" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {mainTotal ? formatShortMoney(mainTotal) : 'No prices'}
      </Text>
      {otherTotals.map((total) => (
        <Text
          key={total.currency}
          preset="caption"
          color="on-primary-muted"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          + {formatShortMoney(total)}
        </Text>
      ))}
    </View>
  );
}
