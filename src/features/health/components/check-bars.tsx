import { View } from 'react-native';

import { Icon, type IconName } from '@/components';
import { colors, type ColorName } from '@/theme/tokens';

import type { HealthCheck } from '../types';

export const BAR_HEIGHT = 28;
const BAR_COUNT = 10;

const BAR_STYLES: Record<HealthCheck['result'] | 'empty', { fill: ColorName; icon?: IconName }> = {
  ok: { fill: 'success-soft' },
  failed: { fill: 'danger-soft', icon: 'close' },
  inconclusive: { fill: 'field-border', icon: 'help' },
  empty: { fill: 'surface-muted' },
};

/** Draws the newest check on the right. Screen readers get the summary and the list instead. */
export function CheckBars({ checks }: { checks: HealthCheck[] }) {
  return (
    <View aria-hidden className="flex-row-reverse gap-1">
      {Array.from({ length: BAR_COUNT }, (_, index) => {
        const { fill, icon } = BAR_STYLES[checks[index]?.result ?? 'empty'];
        return (
          <View
            key={index}
            className="flex-1 items-center justify-center rounded-md"
            style={{ height: BAR_HEIGHT, backgroundColor: colors[fill] }}
          >
            {icon && <Icon name={icon} size={14} />}
          </View>
        );
      })}
    </View>
  );
}
