import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { RefreshControl, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '@/theme/tokens';

import { ActionBar } from './action-bar';
import { useBottomClearance, usePullToRefresh, type RefreshHandler } from './scrolling';

interface ScreenProps {
  header?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ header, footer, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {header ? <View className="px-gutter">{header}</View> : null}
      <View className="flex-1">{children}</View>
      {footer ? <ActionBar>{footer}</ActionBar> : null}
    </View>
  );
}

interface ScrollScreenProps extends ScreenProps {
  onRefresh?: RefreshHandler;
  contentClassName?: string;
}

export function ScrollScreen({
  header,
  footer,
  onRefresh,
  contentClassName = 'gap-4',
  children,
}: ScrollScreenProps) {
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomClearance = useBottomClearance();
  const refreshProps = usePullToRefresh(onRefresh);

  return (
    <Screen header={header}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + layout.gutter}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshProps && <RefreshControl {...refreshProps} />}
        contentContainerStyle={{
          flexGrow: 1,
          paddingBottom: footer ? layout.gutter : bottomClearance,
        }}
      >
        <View className={clsx('grow px-gutter', contentClassName)}>{children}</View>
      </KeyboardAwareScrollView>
      {footer ? (
        <ActionBar onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </ActionBar>
      ) : null}
    </Screen>
  );
}
