import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';

import { colors, tones, type ColorName, type Tone } from '@/theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the enclosing control or the adjacent text carries the accessible name. */
export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}

interface IconCircleProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ name, tone = 'neutral', size = 40 }: IconCircleProps) {
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: colors[tones[tone].fill] }}
    >
      <Icon name={name} size={Math.round(size * 0.47)} color={tones[tone].text} />
    </View>
  );
}
