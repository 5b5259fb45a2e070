import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { shadows } from '@/theme/tokens';

const VERTICAL_PADDING = 12;

interface ActionBarProps {
  children: ReactNode;
  onLayout?: ViewProps['onLayout'];
}

/** A row of buttons at the bottom of a screen that stays above the keyboard. */
export function ActionBar({ children, onLayout }: ActionBarProps) {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, VERTICAL_PADDING);
  return (
    <KeyboardStickyView offset={{ opened: paddingBottom - VERTICAL_PADDING }}>
      <View
        onLayout={onLayout}
        className="flex-row gap-2.5 bg-surface px-gutter"
        style={{ ...shadows.bar, paddingTop: VERTICAL_PADDING, paddingBottom }}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}
