import { View } from 'react-native';

import { Card, Skeleton } from '@/components';

function PlanOptionSkeleton() {
  return (
    <Card className="gap-3.5">
      <View className="flex-row items-center gap-3">
        <Skeleton width={38} height={38} radius={19} />
        <View className="flex-1 gap-2">
          <Skeleton width="30%" height={16} />
          <Skeleton width="45%" height={12} />
        </View>
      </View>
      <Skeleton width="70%" height={14} />
      <Skeleton width="50%" height={14} />
      <Skeleton width="60%" height={14} />
    </Card>
  );
}

export function PlansSkeleton() {
  return (
    <View accessible aria-label="Loading" className="gap-5 pt-3">
      <PlanOptionSkeleton />
      <PlanOptionSkeleton />
      <PlanOptionSkeleton />
    </View>
  );
}
