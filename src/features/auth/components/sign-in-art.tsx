import { View } from 'react-native';

import { Illustration, Pill, Text } from '@/components';
import { radii, shadows } from '@/theme/tokens';

const BACK_CARD_STYLE = { position: 'absolute', height: 120, borderRadius: radii.card } as const;

/** A stack of tour cards. It takes the height that the rest of the screen leaves, within limits. */
export function SignInArt() {
  return (
    <View
      aria-hidden
      className="max-h-[290px] min-h-[184px] w-full max-w-[326px] grow items-center self-center"
    >
      <Illustration name="cafe" style={{ ...BACK_CARD_STYLE, width: '72%', opacity: 0.6 }} />
      <Illustration name="villa" style={{ ...BACK_CARD_STYLE, width: '86%', top: 26 }} />
      <View
        className="mt-[58px] w-full grow overflow-hidden rounded-card bg-surface"
        style={shadows.raised}
      >
        <Illustration name="loft" style={{ flex: 1 }} />
        <View className="flex-row items-center gap-2 px-4 py-3">
          <View className="flex-1">
            <Text preset="rowTitle">Smith loft</Text>
            <Text preset="secondary" color="text-muted" numberOfLines={1}>
              Invoice Oakline Realty
            </Text>
          </View>
          <View>
            <Pill label="7 days left" tone="warning" />
          </View>
        </View>
      </View>
    </View>
  );
}
