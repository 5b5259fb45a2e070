import { View } from 'react-native';

import { colors, tones, type Tone } from '@/theme/tokens';

import { Text } from './text';

export function Pill({ label, tone = 'neutral' }: { label: string; tone?: Tone }) {
  return (
    <View
      className="rounded-full px-2 py-[3px]"
      style={{ backgroundColor: colors[tones[tone].fill] }}
    >
      <Text preset="caption" weight="medium" color={tones[tone].text} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}
