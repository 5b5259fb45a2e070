import Svg, { Circle, Path } from 'react-native-svg';

import { colors } from '@/theme/tokens';

/** The mark without its tile, for use on the primary colour. */
export function Logo({ size = 32 }: { size?: number }) {
  return (
    <Svg width={size} height={size} viewBox="16 16 88 88" aria-hidden>
      <Path
        d="M24 38q36 13 72 0v44q-36-13-72 0z"
        fill="none"
        stroke={colors.surface}
        strokeWidth={7}
        strokeLinejoin="round"
      />
      <Circle cx={60} cy={60} r={7.5} fill={colors.accent} />
    </Svg>
  );
}
