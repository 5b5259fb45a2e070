import { clsx } from 'clsx';
import { View } from 'react-native';

interface ProgressBarProps {
  /** A fraction from 0 to 1; values outside that range are clamped. */
  value: number;
  label: string;
  isOnPrimary?: boolean;
}

export function ProgressBar({ value, label, isOnPrimary = false }: ProgressBarProps) {
  const percent = Math.round(Math.min(Math.max(value, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={clsx('h-1.5 rounded-full', isOnPrimary ? 'bg-surface/20' : 'bg-primary-tint')}
    >
      <View
        className={clsx('h-full rounded-full', isOnPrimary ? 'bg-success-soft' : 'bg-primary-fill')}
        style={{ width: `${percent}%` }}
      />
    </View>
  );
}
