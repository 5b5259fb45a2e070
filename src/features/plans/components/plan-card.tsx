import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { useMe, useStudio, type Studio } from '@/api/account';
import { Card, ProgressBar, Text, Touchable } from '@/components';

import { formatPlanExpiry, formatTourUsage, PLAN_NAMES } from '../plan-labels';

function describeUsage(studio: Studio): string {
  const expiry = studio.hasPaidFeatures && formatPlanExpiry(studio);
  return expiry ? `${formatTourUsage(studio)} • until ${expiry}` : formatTourUsage(studio);
}

/** The studio's plan and how much of it is used. It opens Plans. */
export function PlanCard() {
  const navigation = useNavigation();
  const studio = useStudio().data;
  const ownerActionLabel = studio.hasPaidFeatures ? 'Manage' : 'Upgrade';
  const actionLabel = useMe().data.role === 'owner' ? ownerActionLabel : 'Compare';
  const title = `${PLAN_NAMES[studio.plan]} plan`;

  return (
    <Touchable
      aria-label={`${title}, ${describeUsage(studio)}`}
      accessibilityHint="Opens Plans"
      onPress={() => navigation.navigate('Plans')}
    >
      <Card variant="primary" className="gap-2.5">
        <View className="flex-row items-center gap-3">
          <Text preset="title" color="surface" className="flex-1">
            {title}
          </Text>
          <View className="rounded-full bg-accent px-2.5 py-[3px]">
            <Text preset="secondary" weight="medium">
              {actionLabel}
            </Text>
          </View>
        </View>
        {studio.tourLimit !== null && (
          <ProgressBar value={studio.tourCount / studio.tourLimit} label="Tours used" isOnPrimary />
        )}
        <Text preset="secondary" color="on-primary-muted">
          {describeUsage(studio)}
        </Text>
      </Card>
    </Touchable>
  );
}
