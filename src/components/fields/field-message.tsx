import { View } from 'react-native';

import { tones } from '@/theme/tokens';

import { Icon } from '../icon';
import { Text } from '../text';

const ICONS = {
  success: 'checkmark-circle',
  danger: 'alert-circle',
  warning: 'alert-circle',
  neutral: 'information-circle-outline',
} as const;

interface FieldMessageProps {
  tone: keyof typeof ICONS;
  message: string;
}

export function FieldMessage({ tone, message }: FieldMessageProps) {
  return (
    <View aria-live="polite" className="flex-row items-center gap-1.5">
      <Icon name={ICONS[tone]} size={16} color={tones[tone].text} />
      <Text preset="secondary" color={tones[tone].text} className="shrink">
        {message}
      </Text>
    </View>
  );
}
