import type { ColorName } from '@degul/theme';
import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../theme/useTheme';

interface FadeProps {
  /** The edge of the parent at which the colour is strongest. */
  edge: 'top' | 'bottom';
  height: number;
  color: ColorName;
  opacity?: number;
}

export function Fade({ edge, height, color, opacity = 1 }: FadeProps): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();

  return (
    <View aria-hidden style={[styles.fade, { [edge]: 0, height }]}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient
            id={gradientId}
            x1={0}
            x2={0}
            y1={edge === 'top' ? 1 : 0}
            y2={edge === 'top' ? 0 : 1}
          >
            <Stop offset={0} stopColor={colors[color]} stopOpacity={0} />
            <Stop offset={0.5} stopColor={colors[color]} stopOpacity={opacity} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
