import { clsx } from 'clsx';
import { View, type ViewProps } from 'react-native';

import { shadows } from '@/theme/tokens';

interface CardProps extends ViewProps {
  variant?: 'surface' | 'primary';
  isPadded?: boolean;
}

export function Card({
  variant = 'surface',
  isPadded = true,
  className,
  style,
  ...props
}: CardProps) {
  return (
    <View
      style={[shadows.card, style]}
      className={clsx(
        'rounded-card',
        variant === 'surface' ? 'border border-divider bg-surface' : 'bg-primary',
        isPadded ? 'p-4' : 'overflow-hidden',
        className,
      )}
      {...props}
    />
  );
}
