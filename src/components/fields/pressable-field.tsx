import { Keyboard } from 'react-native';

import { Touchable } from '../touchable';
import { ValueCell, type ValueCellProps } from './field-cell';

interface PressableFieldProps extends ValueCellProps {
  onPress: () => void;
}

export function PressableField({ onPress, ...props }: PressableFieldProps) {
  return (
    <Touchable
      aria-label={props.label}
      aria-valuetext={props.value ?? props.placeholder}
      accessibilityHint={props.error}
      disabled={props.disabled}
      className="grow"
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
    >
      <ValueCell {...props} />
    </Touchable>
  );
}
