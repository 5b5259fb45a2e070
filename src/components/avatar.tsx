import { View } from 'react-native';

import { colors, tones, type Tone } from '@/theme/tokens';

import { Text } from './text';

const AVATAR_TONES: Tone[] = ['primary', 'warning', 'info', 'success', 'neutral'];

function getInitials(name: string): string {
  const words = name.split(/\s+/).filter((word) => /^[\p{L}\p{N}]/u.test(word));
  const initials = words.slice(0, 2).map((word) => [...word][0]);
  return initials.join('').toUpperCase();
}

/** Derived from `name`, so that a person has the same colour on every screen. */
function getAvatarTone(name: string): Tone {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'primary';
}

interface AvatarProps {
  name: string;
  size?: number;
  tone?: Tone;
}

export function Avatar({ name, size = 48, tone = getAvatarTone(name) }: AvatarProps) {
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: colors[tones[tone].fill] }}
    >
      <Text
        weight="semibold"
        color={tones[tone].text}
        allowFontScaling={false}
        style={{ fontSize: size / 3, lineHeight: size / 2 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}
