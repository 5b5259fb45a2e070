import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { clsx } from 'clsx';
import { StyleSheet, View } from 'react-native';

import { useIsOffline } from '@/api/connectivity';
import { Icon, Text, Touchable, type IconName } from '@/components';
import { useAddTour } from '@/features/tours/use-add-tour';
import { layout, shadows } from '@/theme/tokens';

const TAB_ICONS: Record<string, IconName> = {
  Attention: 'home-outline',
  Clients: 'people-outline',
  Gallery: 'images-outline',
  Settings: 'settings-outline',
};

// The bar has a fixed height, and five items share 320 points on the narrowest phones.
const MAX_LABEL_FONT_SCALE = 1.15;

function Tab({
  name,
  isSelected,
  onPress,
}: {
  name: string;
  isSelected: boolean;
  onPress(): void;
}) {
  const color = isSelected ? 'primary' : 'text-muted';
  return (
    <Touchable
      role="tab"
      aria-label={name}
      aria-selected={isSelected}
      onPress={onPress}
      className="flex-1 items-center gap-0.5 pt-2"
    >
      <Icon name={TAB_ICONS[name] ?? 'ellipse-outline'} size={24} color={color} />
      <Text
        preset="caption"
        weight={isSelected ? 'medium' : 'regular'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {name}
      </Text>
      <View
        className={clsx('h-0.5 w-7 rounded-full', isSelected ? 'bg-primary' : 'bg-transparent')}
      />
    </Touchable>
  );
}

function AddTourButton() {
  const isOffline = useIsOffline();
  const addTour = useAddTour();
  return (
    <Touchable
      aria-label="New tour"
      disabled={isOffline}
      onPress={addTour}
      style={isOffline ? undefined : shadows.raised}
      className={clsx(
        'absolute top-0 h-14 w-14 items-center justify-center self-center rounded-full',
        isOffline ? 'bg-disabled' : 'bg-fab-background',
      )}
    >
      <Icon name="add" size={28} color="surface" />
    </Touchable>
  );
}

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const focusedOptions = descriptors[state.routes[state.index]?.key ?? '']?.options;
  const style = StyleSheet.flatten(focusedOptions?.tabBarStyle);
  if (style && 'display' in style && style.display === 'none') return null;

  const tabs = state.routes.map((route, index) => (
    <Tab
      key={route.key}
      name={route.name}
      isSelected={index === state.index}
      onPress={() => {
        navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
        navigation.navigate(route.name);
      }}
    />
  ));
  const middleIndex = tabs.length / 2;

  // The outer view includes the overhang, because Android ignores touches outside a parent.
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0 bottom-0"
      style={{ paddingTop: layout.tabBarOverhang }}
    >
      <View
        role="tablist"
        className="flex-row rounded-t-sheet bg-surface px-1"
        style={{
          ...shadows.bar,
          height: layout.tabBarHeight + insets.bottom,
          paddingBottom: insets.bottom,
        }}
      >
        {tabs.slice(0, middleIndex)}
        <View className="flex-1" />
        {tabs.slice(middleIndex)}
      </View>
      <AddTourButton />
    </View>
  );
}
