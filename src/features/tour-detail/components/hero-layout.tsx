import { useIsFocused, useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { ActionBar, IconButton, Text, Thumbnail, usePullToRefresh } from '@/components';
import { colors, radii } from '@/theme/tokens';

const HERO_HEIGHT = 210;
const TOOLBAR_HEIGHT = 60;
/** The height of the picture that shows between the toolbar and the content. */
const UNCOVERED_HEIGHT = HERO_HEIGHT - TOOLBAR_HEIGHT - radii.sheet;

/** Darkens the top of the image, so that the light status bar is readable on any picture. */
function StatusBarScrim({ height }: { height: number }) {
  return (
    <Svg width="100%" height={height} style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id="scrim" x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.text} stopOpacity={0.45} />
          <Stop offset={1} stopColor={colors.text} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#scrim)" />
    </Svg>
  );
}

function HeroImage({ url }: { url: string | null }) {
  const insets = useSafeAreaInsets();
  const height = insets.top + HERO_HEIGHT;

  if (url === null) {
    return (
      <View className="justify-end bg-primary-tint" style={{ height, paddingBottom: radii.sheet }}>
        <Thumbnail url={null} width="100%" height={UNCOVERED_HEIGHT} />
      </View>
    );
  }
  return (
    <Thumbnail url={url} width="100%" height={height} radius={0}>
      <StatusBarScrim height={insets.top + TOOLBAR_HEIGHT} />
    </Thumbnail>
  );
}

interface HeroLayoutProps {
  title: string;
  imageUrl: string | null;
  actions: ReactNode;
  footer: ReactNode;
  onRefresh: () => Promise<unknown>;
  children: ReactNode;
}

/** A picture under a floating toolbar, which turns solid once the picture has scrolled away. */
export function HeroLayout({
  title,
  imageUrl,
  actions,
  footer,
  onRefresh,
  children,
}: HeroLayoutProps) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const refreshProps = usePullToRefresh(onRefresh);
  const [isCollapsed, setIsCollapsed] = useState(false);

  return (
    <View className="flex-1 bg-background">
      {isFocused && imageUrl !== null && !isCollapsed && <StatusBar style="light" />}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={(event) => setIsCollapsed(event.nativeEvent.contentOffset.y > UNCOVERED_HEIGHT)}
        refreshControl={
          refreshProps && <RefreshControl {...refreshProps} progressViewOffset={insets.top} />
        }
      >
        <HeroImage url={imageUrl} />
        <View
          className="gap-5 rounded-t-sheet bg-background p-gutter"
          style={{ marginTop: -radii.sheet }}
        >
          {children}
        </View>
      </ScrollView>
      <View
        className={clsx(
          'absolute inset-x-0 top-0 border-b px-gutter',
          isCollapsed ? 'border-divider bg-background' : 'border-transparent',
        )}
        style={{ paddingTop: insets.top }}
      >
        <View className="flex-row items-center gap-2" style={{ height: TOOLBAR_HEIGHT }}>
          <IconButton
            icon="arrow-back"
            label="Back"
            variant="surface"
            onPress={navigation.goBack}
          />
          <Text preset="section" numberOfLines={1} className="flex-1">
            {isCollapsed && title}
          </Text>
          {actions}
        </View>
      </View>
      <ActionBar>{footer}</ActionBar>
    </View>
  );
}
