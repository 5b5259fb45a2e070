import { clsx } from 'clsx';
import { View } from 'react-native';

import { Icon } from './icon';

/** The mark alone. The enclosing row has the role and the checked state. */
export function Checkbox({ isChecked }: { isChecked: boolean }) {
  return (
    <View
      className={clsx(
        'size-[22px] items-center justify-center rounded-full border-[1.5px]',
        isChecked ? 'border-primary-fill bg-primary-fill' : 'border-text-muted/70',
      )}
    >
      {isChecked && <Icon name="checkmark" size={15} color="surface" />}
    </View>
  );
}
