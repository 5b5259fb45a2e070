import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '@/components';
import { getExpiryState } from '@/features/tours/attention';
import { formatDaysLeft } from '@/features/tours/labels';
import { pluralize } from '@/lib/pluralize';
import { colors } from '@/theme/tokens';

import { getCountdownFraction } from '../countdown';

const SIZE = 92;
const STROKE_WIDTH = 8;
const CENTER = SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

const RING_COLORS = {
  expired: { track: colors['danger-tint'], arc: colors['danger-soft'] },
  expiring: { track: colors['warning-tint'], arc: colors['warning-bright'] },
  ok: { track: colors['primary-tint'], arc: colors['primary-fill'] },
  no_date: { track: colors['primary-tint'], arc: colors['primary-fill'] },
};

interface CountdownRingProps {
  daysLeft: number;
  termMonths: number | null;
}

export function CountdownRing({ daysLeft, termMonths }: CountdownRingProps) {
  const { track, arc } = RING_COLORS[getExpiryState(daysLeft)];
  const arcLength = getCountdownFraction(daysLeft, termMonths) * CIRCUMFERENCE;
  const dayCount = Math.abs(daysLeft);

  return (
    <View
      accessible
      role="img"
      aria-label={formatDaysLeft(daysLeft)}
      className="items-center justify-center"
      style={{ width: SIZE, height: SIZE }}
    >
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...CIRCLE} stroke={track} />
        <Circle
          {...CIRCLE}
          stroke={arc}
          strokeLinecap="round"
          strokeDasharray={[arcLength, CIRCUMFERENCE]}
          transform={`rotate(-90 ${CENTER} ${CENTER})`}
        />
      </Svg>
      <Text
        preset={daysLeft === 0 ? 'section' : 'figure'}
        color={daysLeft < 0 ? 'danger' : 'text'}
        maxFontSizeMultiplier={1.2}
      >
        {daysLeft === 0 ? 'Today' : dayCount}
      </Text>
      <Text preset="caption" color="text-muted" maxFontSizeMultiplier={1.2}>
        {daysLeft === 0
          ? 'last day'
          : `${pluralize(dayCount, 'day')} ${daysLeft < 0 ? 'ago' : 'left'}`}
      </Text>
    </View>
  );
}
