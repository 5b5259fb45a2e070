import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import {
  EmptyState,
  ErrorState,
  LockedState,
  Screen,
  ScreenHeader,
  ScrollScreen,
  Skeleton,
  SkeletonList,
} from '@/components';
import { useTours } from '@/features/tours/queries';
import { useAttentionContext } from '@/features/tours/use-attention-context';

import { ForecastList } from '../components/forecast-list';
import { getForecasts } from '../forecast';

export function ForecastScreen() {
  const { today, hasPaidFeatures } = useAttentionContext();
  const { data: tours, refetch } = useTours();
  const forecasts = useMemo(() => getForecasts(tours ?? [], today), [tours, today]);
  const [currency, setCurrency] = useState<string | null>(null);
  const forecast = forecasts.find(({ total }) => total.currency === currency) ?? forecasts[0];
  const header = <ScreenHeader title="Renewals" subtitle="Next 12 months" />;

  if (!hasPaidFeatures || !forecast) {
    return (
      <ScrollScreen header={header}>
        <MissingForecast />
      </ScrollScreen>
    );
  }

  return (
    <Screen header={header}>
      <ForecastList
        key={forecast.total.currency}
        forecast={forecast}
        currencies={forecasts.map(({ total }) => total.currency)}
        today={today}
        onCurrencyChange={setCurrency}
        onRefresh={refetch}
      />
    </Screen>
  );
}

function MissingForecast() {
  const navigation = useNavigation();
  const { hasPaidFeatures } = useAttentionContext();
  const { data: tours, error, refetch } = useTours();

  if (!hasPaidFeatures) {
    return (
      <LockedState
        icon="bar-chart-outline"
        title="See the year ahead"
        message="Pro shows the renewals and income due in each of the next 12 months."
        onSeePlans={() => navigation.navigate('Plans')}
      />
    );
  }
  if (tours) {
    return (
      <EmptyState
        icon="bar-chart-outline"
        title="No renewals ahead"
        message="Give your tours a term end date and a price to see what each month brings."
        action={{ label: 'Back to tours', onPress: navigation.goBack }}
      />
    );
  }
  if (error) return <ErrorState message={getErrorMessage(error)} onRetry={refetch} />;
  return (
    <View className="gap-3">
      <Skeleton width={160} height={40} />
      <Skeleton height={200} radius={16} />
      <SkeletonList rowCount={3} />
    </View>
  );
}
