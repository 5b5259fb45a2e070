import { clsx } from 'clsx';
import { View } from 'react-native';

import { Card, Text, Touchable } from '@/components';
import { type CalendarDate, formatMonth } from '@/lib/dates';
import { formatShortMoney } from '@/lib/money';
import { formatCount } from '@/lib/pluralize';

import type { ForecastMonth } from '../forecast';

const MAX_BAR_HEIGHT = 144;
const MIN_BAR_HEIGHT = 4;

interface ForecastChartProps {
  months: ForecastMonth[];
  today: CalendarDate;
  selectedIndex: number;
  onSelect: (monthIndex: number) => void;
}

export function ForecastChart({ months, today, selectedIndex, onSelect }: ForecastChartProps) {
  const maxAmount = Math.max(...months.map((month) => Number(month.total.amount)));

  return (
    <Card isPadded={false} role="tablist" className="flex-row px-3">
      {months.map(({ date, total, renewals }, monthIndex) => {
        const isSelected = monthIndex === selectedIndex;
        const name = formatMonth(date, today);
        const ratio = maxAmount > 0 ? Number(total.amount) / maxAmount : 0;
        return (
          <Touchable
            key={date}
            role="tab"
            aria-selected={isSelected}
            aria-label={`${name}, ${formatShortMoney(total)}, ${formatCount(renewals.length, 'renewal')}`}
            onPress={() => onSelect(monthIndex)}
            className="flex-1 gap-1.5 px-[3px] pb-3.5 pt-5"
          >
            <View className="justify-end" style={{ height: MAX_BAR_HEIGHT }}>
              <View
                className={clsx('rounded-md', isSelected ? 'bg-primary' : 'bg-primary-soft')}
                style={{ height: Math.max(ratio * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT) }}
              />
            </View>
            <Text
              preset="caption"
              weight={isSelected ? 'semibold' : 'regular'}
              color={isSelected ? 'text' : 'text-muted'}
              className="text-center"
            >
              {name.charAt(0)}
            </Text>
          </Touchable>
        );
      })}
    </Card>
  );
}
