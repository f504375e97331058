import type { ColorName } from '@degul/theme';
import type { ReactNode } from 'react';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../theme/useTheme';

interface ProgressRingProps {
  fraction: number;
  color: ColorName;
  size?: number;
}

const ring = { cx: 12, cy: 12, r: 10, fill: 'none', strokeWidth: 3 };
const circumference = 2 * Math.PI * ring.r;

export function ProgressRing({ fraction, color, size = 24 }: ProgressRingProps): ReactNode {
  const { colors } = useTheme();

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Circle {...ring} stroke={colors[color]} opacity={0.2} />
      <Circle
        {...ring}
        stroke={colors[color]}
        strokeDasharray={[circumference * Math.min(fraction, 1), circumference]}
        transform="rotate(-90 12 12)"
      />
    </Svg>
  );
}
