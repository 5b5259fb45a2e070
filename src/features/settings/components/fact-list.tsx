import { View } from 'react-native';

import { IconCircle, Text, type IconName } from '@/components';
import type { Tone } from '@/theme/tokens';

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
