import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { useStudio } from '@/api/account';
import { useIsOffline } from '@/api/connectivity';
import { getErrorMessage } from '@/api/errors';
import {
  LockedNotice,
  Notice,
  SectionHeader,
  showErrorToast,
  showToast,
  Skeleton,
  Text,
  TextButton,
} from '@/components';
import type { Tour } from '@/features/tours/types';

import { getHealthStatus } from '../health-status';
import { describeCheck, summarizeChecks } from '../labels';
import { useCheckTour, useHealthChecks } from '../queries';
import type { CheckOutcome } from '../types';
import { BAR_HEIGHT, CheckBars } from './check-bars';
import { CheckList } from './check-list';
import { HealthNotice } from './health-notice';
import { StatusLine } from './status-line';

export function HealthSection({ tour }: { tour: Tour }) {
  const navigation = useNavigation();
  const { data: studio } = useStudio();
  const isMonitored = studio.hasPaidFeatures && !tour.isArchived;

  return (
    <View className="gap-2.5">
      <SectionHeader title="Health" action={isMonitored && <CheckNowButton tour={tour} />} />
      {isMonitored ? (
        <CheckHistory key={tour.id} tour={tour} />
      ) : studio.hasPaidFeatures ? (
        <Text color="text-muted">Archived tours are not checked.</Text>
      ) : (
        <LockedNotice
          message="With Pro, we check this link every 6 hours and alert you if the tour goes offline."
          onSeePlans={() => navigation.navigate('Plans')}
        />
      )}
    </View>
  );
}

function CheckNowButton({ tour }: { tour: Tour }) {
  const isOffline = useIsOffline();
  const checkTour = useCheckTour(tour.id);
  return (
    <TextButton
      label="Check now"
      className="-my-2.5"
      isLoading={checkTour.isPending}
      disabled={isOffline}
      onPress={() => checkTour.mutate(undefined, { onSuccess: showCheckOutcome })}
    />
  );
}

function showCheckOutcome(outcome: CheckOutcome): void {
  if (outcome.result === 'ok') showToast('The link responded.');
  else if (outcome.result === 'failed') showErrorToast(`${describeCheck(outcome)}.`);
  else showErrorToast(`Couldn’t check. ${describeCheck(outcome)}.`);
}

function CheckHistory({ tour }: { tour: Tour }) {
  const isOffline = useIsOffline();
  const { data: checks, error, isPending, refetch } = useHealthChecks(tour);

  return (
    <>
      {isPending && <Skeleton height={BAR_HEIGHT} radius={6} />}
      {checks && <CheckBars checks={checks} />}
      <StatusLine
        status={getHealthStatus(tour)}
        summary={checks?.length ? summarizeChecks(checks) : undefined}
      />
      <HealthNotice tour={tour} />
      {checks && <CheckList checks={checks} />}
      {!checks && error && isOffline && (
        <Text color="text-muted">The recent checks will load when you’re back online.</Text>
      )}
      {!checks && error && !isOffline && (
        <Notice
          tone="danger"
          title="Couldn’t load the recent checks"
          message={getErrorMessage(error)}
          action={{ label: 'Retry', onPress: () => void refetch() }}
        />
      )}
    </>
  );
}
