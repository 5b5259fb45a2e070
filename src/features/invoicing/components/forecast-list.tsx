import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { View } from 'react-native';

import { useIsOffline } from '@/api/connectivity';
import { ChipRow, IconButton, OfflineBanner, Text, useListProps } from '@/components';
import { type CalendarDate, formatMonth } from '@/lib/dates';
import { formatShortMoney } from '@/lib/money';
import { formatCount } from '@/lib/pluralize';

import type { Forecast } from '../forecast';
import { ForecastChart } from './forecast-chart';
import { ForecastRow } from './forecast-row';

interface ForecastListProps {
  forecast: Forecast;
  currencies: string[];
  today: CalendarDate;
  onCurrencyChange: (currency: string) => void;
  onRefresh: () => Promise<unknown>;
}

export function ForecastList(props: ForecastListProps) {
  const { forecast, currencies, today, onCurrencyChange, onRefresh } = props;
  const { months, total, renewalCount, unpricedTourCount } = forecast;
  const [monthIndex, setMonthIndex] = useState(() =>
    months.findIndex(({ renewals }) => renewals.length > 0),
  );
  const isOffline = useIsOffline();
  const listProps = useListProps(onRefresh);
  const month = months[monthIndex];

  const header = (
    <View className="gap-3">
      {isOffline && <OfflineBanner message="These figures may be out of date." />}
      <View>
        <Text preset="display" numberOfLines={1} adjustsFontSizeToFit>
          {formatShortMoney(total)}
        </Text>
        <Text color="text-muted">
          from {formatCount(renewalCount, 'renewal')}
          {unpricedTourCount > 0 &&
            ` • ${formatCount(unpricedTourCount, 'tour has', 'tours have')} no price`}
        </Text>
      </View>
      {currencies.length > 1 && (
        <ChipRow
          options={currencies.map((currency) => ({ value: currency, label: currency }))}
          value={total.currency}
          onChange={onCurrencyChange}
        />
      )}
      <ForecastChart
        months={months}
        today={today}
        selectedIndex={monthIndex}
        onSelect={setMonthIndex}
      />
      {/* The bars are narrower than a thumb, so these buttons reach every month too. */}
      {month && (
        <View className="-mr-3 flex-row items-center">
          <Text role="heading" preset="section" className="flex-1">
            {formatMonth(month.date, today)} • {formatShortMoney(month.total)}
          </Text>
          <IconButton
            icon="chevron-back"
            label="Previous month"
            variant="plain"
            disabled={monthIndex === 0}
            onPress={() => setMonthIndex(monthIndex - 1)}
          />
          <IconButton
            icon="chevron-forward"
            label="Next month"
            variant="plain"
            disabled={monthIndex === months.length - 1}
            onPress={() => setMonthIndex(monthIndex + 1)}
          />
        </View>
      )}
    </View>
  );

  return (
    <FlashList
      {...listProps}
      data={month?.renewals}
      keyExtractor={(renewal) => renewal.tour.id}
      renderItem={({ item }) => <ForecastRow renewal={item} today={today} />}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <Text color="text-muted" className="py-8 text-center">
          No renewals this month.
        </Text>
      }
    />
  );
}
