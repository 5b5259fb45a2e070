import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '@/theme/tokens';

export type RefreshHandler = () => Promise<unknown>;

/** The bottom padding that keeps scrolled content clear of the home indicator and tab bar. */
export function useBottomClearance(): number {
  const insets = useSafeAreaInsets();
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  const tabBarClearance = isInTab ? layout.tabBarHeight + layout.tabBarOverhang : 0;
  return insets.bottom + tabBarClearance + layout.gutter;
}

/** Tracks only refreshes that the user started, so a background refetch shows no spinner. */
export function usePullToRefresh(onRefresh?: RefreshHandler) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  return {
    refreshing: isRefreshing,
    onRefresh: () => {
      setIsRefreshing(true);
      void onRefresh().finally(() => setIsRefreshing(false));
    },
  };
}

/** Props for a virtualised list that fills a `Screen`. */
export function useListProps(onRefresh?: RefreshHandler) {
  const paddingBottom = useBottomClearance();
  const refreshProps = usePullToRefresh(onRefresh);
  return {
    ...refreshProps,
    contentContainerStyle: { paddingHorizontal: layout.gutter, paddingBottom },
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'on-drag',
  } as const;
}
