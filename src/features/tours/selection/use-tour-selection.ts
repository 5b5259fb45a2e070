import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { type ParamListBase, useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useLayoutEffect, useState } from 'react';
import { BackHandler } from 'react-native';

/** Selection mode of the Attention list. `selectedIds` is null outside that mode. */
export function useTourSelection() {
  const navigation = useNavigation<BottomTabNavigationProp<ParamListBase>>();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const isSelecting = selectedIds !== null;

  // The selection's action bar takes the place of the tab bar.
  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: { display: isSelecting ? 'none' : 'flex' } });
  }, [navigation, isSelecting]);

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedIds(null);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting]),
  );

  const toggleTour = useCallback((tourId: string) => {
    setSelectedIds((previousIds) => {
      const nextIds = new Set(previousIds);
      if (!nextIds.delete(tourId)) nextIds.add(tourId);
      return nextIds;
    });
  }, []);

  return {
    selectedIds,
    isSelecting,
    toggleTour,
    selectTours: (tourIds: string[]) => setSelectedIds(new Set(tourIds)),
    endSelection: () => setSelectedIds(null),
  };
}
