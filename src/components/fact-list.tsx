import { View } from 'react-native';

import type { Tone } from '@/theme/tokens';

import { IconCircle, type IconName } from './icon';
import { Text } from './text';

export type Fact = { icon: IconName; title: string; text: string; tone?: Tone };

export function FactList({ facts, tone }: { facts: Fact[]; tone: Tone }) {
  return (
    <View>
      {facts.map((fact) => (
        <View key={fact.title} accessible className="flex-row gap-3 border-b border-divider py-3.5">
          <IconCircle name={fact.icon} tone={fact.tone ?? tone} size={38} />
          <View className="flex-1 gap-0.5">
            <Text preset="rowTitle">{fact.title}</Text>
            <Text color="text-muted">{fact.text}</Text>
          </View>
        </View>
      ))}
    </View>
  );
}
