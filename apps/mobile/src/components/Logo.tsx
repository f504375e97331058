import type { ReactNode } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '../theme/useTheme';

export function Logo({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <G transform="rotate(-24 32 32)">
        <Path d="M6 28a26 26 0 0 1 52 0v1a2 2 0 0 1-2 2H8a2 2 0 0 1-2-2z" fill={colors.accent} />
        <Path
          d="M6 34h52a3 3 0 0 1 0 6h-.3a26 26 0 0 1-51.4 0H6a3 3 0 0 1 0-6z"
          fill={colors.primary}
        />
        <Path
          d="M15.5 21.5A17.8 17.8 0 0 1 27 11"
          fill="none"
          stroke={colors.pinSurface}
          strokeWidth={4.5}
          strokeLinecap="round"
        />
        <Circle cx={35} cy={10.5} r={2.25} fill={colors.pinSurface} />
      </G>
    </Svg>
  );
}
