import { View } from 'react-native';

import { Text } from '../text';
import { Touchable } from '../touchable';

const ROW_CLASSES = 'min-h-11 flex-row gap-4 border-b border-divider py-3';

interface DetailRowProps {
  label: string;
  value: string;
  onPress?: () => void;
}

export function DetailRow({ label, value, onPress }: DetailRowProps) {
  const content = (
    <>
      <Text color="text-muted">{label}</Text>
      <Text color={onPress ? 'primary' : 'text'} className="flex-1 text-right">
        {value}
      </Text>
    </>
  );

  if (!onPress) {
    return (
      <View accessible className={ROW_CLASSES}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={() => onPress()} className={ROW_CLASSES}>
      {content}
    </Touchable>
  );
}
