import { clsx } from 'clsx';
import { Pressable, type PressableProps } from 'react-native';

export function Touchable({ className, ...props }: PressableProps) {
  const role = props.accessibilityRole ? undefined : 'button';
  return <Pressable role={role} className={clsx('active:opacity-70', className)} {...props} />;
}
