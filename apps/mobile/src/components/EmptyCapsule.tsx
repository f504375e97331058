import type { ReactNode } from 'react';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../theme/useTheme';

const sparklePath = 'M0-10Q1.5-1.5 10 0 1.5 1.5 0 10-1.5 1.5-10 0-1.5-1.5 0-10z';

export function EmptyCapsule(): ReactNode {
  const { colors, categories } = useTheme();

  return (
    <Svg aria-hidden width={200} height={173} viewBox="0 0 220 190">
      <Circle cx={110} cy={96} r={88} fill={colors.primaryTint} />
      <Ellipse cx={106} cy={160} rx={40} ry={6} fill={colors.primaryText} opacity={0.16} />
      <G transform="rotate(-10 104 118)">
        <Path d="M58 112h92a46 46 0 0 1-92 0z" fill={colors.primary} />
        <Rect x={53} y={106} width={102} height={11} rx={5.5} fill={colors.primary} />
        <Rect
          x={53}
          y={106}
          width={102}
          height={11}
          rx={5.5}
          fill={colors.textOnFill}
          opacity={0.18}
        />
        <Circle cx={90} cy={131} r={3.2} fill={colors.textOnFill} />
        <Circle cx={118} cy={131} r={3.2} fill={colors.textOnFill} />
        <Path
          d="M98 137q6 6 12 0"
          fill="none"
          stroke={colors.textOnFill}
          strokeWidth={2.8}
          strokeLinecap="round"
        />
      </G>
      <G transform="rotate(26 122 74)">
        <Path d="M76 72a46 46 0 0 1 92 0q0 4-4 4H80q-4 0-4-4z" fill={colors.accent} />
        <Path
          d="M91 60a33 33 0 0 1 20-20"
          fill="none"
          stroke={colors.pinSurface}
          strokeWidth={6}
          strokeLinecap="round"
        />
        <Circle cx={123} cy={38} r={3} fill={colors.pinSurface} />
      </G>
      <Path d={sparklePath} transform="translate(80 88) scale(1.2)" fill={colors.pinSurface} />
      <Path d={sparklePath} transform="translate(46 64) scale(0.9)" fill={colors.accent} />
      <Path d={sparklePath} transform="translate(180 124) scale(0.75)" fill={colors.primary} />
      <Circle cx={16} cy={130} r={4} fill={categories.character_goods.fill} />
      <Circle cx={198} cy={42} r={5} fill={categories.figures.fill} />
    </Svg>
  );
}
