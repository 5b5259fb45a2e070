import { NavigationContext } from '@react-navigation/native';
import { clsx } from 'clsx';
import { use, useEffect, type ReactNode } from 'react';
import { Modal, Pressable, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout, motion } from '@/theme/tokens';

import { Text } from '../text';
import { SheetScrollView } from './sheet-scroll-view';
import { useSheetPresentation } from './use-sheet-presentation';

const DRAG_TO_CLOSE_DISTANCE = 80;
const MIN_BACKDROP_HEIGHT = 44;

export interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  footer?: ReactNode;
  /** When false, the sheet takes its full height and `children` supply their own scrolling. */
  isScrollable?: boolean;
  children?: ReactNode;
}

function SheetPanel({
  onClose,
  title,
  subtitle,
  footer,
  isScrollable = true,
  children,
}: Omit<SheetProps, 'isOpen'>) {
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const offsetY = useSharedValue(windowHeight / 2);
  const position = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  useEffect(() => {
    offsetY.set(withTiming(0, { duration: motion.durationMs }));
  }, [offsetY]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate((event) => offsetY.set(Math.max(event.translationY, 0)))
    .onEnd((event) => {
      offsetY.set(withTiming(0, { duration: motion.durationMs }));
      if (event.translationY > DRAG_TO_CLOSE_DISTANCE) onClose();
    });

  return (
    <Animated.View
      style={[{ flexShrink: 1, height: isScrollable ? undefined : windowHeight * 0.85 }, position]}
    >
      <View
        onAccessibilityEscape={onClose}
        className={clsx('shrink rounded-t-sheet bg-surface', !isScrollable && 'grow')}
        style={{ paddingBottom: Math.max(insets.bottom, layout.gutter) }}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} className="gap-0.5 px-gutter pb-3">
            <View className="mb-3 mt-2.5 h-1 w-10 self-center rounded-full bg-field-border" />
            <Text role="heading" preset="title" numberOfLines={3}>
              {title}
            </Text>
            {subtitle ? (
              <Text preset="secondary" color="text-muted" numberOfLines={3}>
                {subtitle}
              </Text>
            ) : null}
          </View>
        </GestureDetector>
        {isScrollable ? (
          <SheetScrollView>{children}</SheetScrollView>
        ) : (
          <View className="flex-1 gap-3 px-gutter">{children}</View>
        )}
        {footer ? <View className="gap-2.5 px-gutter pt-4">{footer}</View> : null}
      </View>
    </Animated.View>
  );
}

export function Sheet({ isOpen, ...props }: SheetProps) {
  const { onClose } = props;
  const insets = useSafeAreaInsets();
  const isPresented = useSheetPresentation(isOpen);
  const navigation = use(NavigationContext);

  // A native modal would otherwise stay above the next screen.
  useEffect(() => {
    if (isOpen) return navigation?.addListener('blur', () => onClose());
  }, [isOpen, navigation, onClose]);

  return (
    <Modal
      visible={isPresented}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => onClose()}
    >
      <GestureHandlerRootView style={{ flex: 1 }}>
        <View className="flex-1 bg-backdrop">
          <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
            <Pressable
              role="button"
              aria-label="Dismiss"
              onPress={() => onClose()}
              className="flex-1"
              style={{ minHeight: insets.top + MIN_BACKDROP_HEIGHT }}
            />
            <SheetPanel {...props} />
          </KeyboardAvoidingView>
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}
