import { useNavigation } from '@react-navigation/native';

import { LockedNotice } from '@/components';

export function ReadOnlyNotice() {
  const navigation = useNavigation();
  return (
    <LockedNotice
      message="This tour is read-only on your studio's current plan."
      onSeePlans={() => navigation.navigate('Plans')}
    />
  );
}
