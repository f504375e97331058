import type { Category } from '@degul/api-client';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../theme/useTheme';
import { CategoryIcon } from '../stores/CategoryIcon';

export function StorePin({ category }: { category: Category }): ReactNode {
  const { colors, categories } = useTheme();
  const { fill } = categories[category];

  return (
    <View style={styles.pin}>
      <Svg width={48} height={60} style={StyleSheet.absoluteFill}>
        <Ellipse cx={24} cy={57} rx={9} ry={3} fill={colors.textOnFill} opacity={0.2} />
        <Path d="M15 45h18l-9 12z" fill={colors.pinSurface} />
        <G transform="rotate(-14 24 26)">
          <Rect
            x={3}
            y={2}
            width={42}
            height={49}
            rx={21}
            fill={colors.textOnFill}
            opacity={0.12}
          />
          <Rect x={4} y={3} width={40} height={46} rx={20} fill={colors.pinSurface} />
          <Path d="M7 23a17 17 0 0 1 34 0v7H7z" fill={fill} opacity={0.3} />
          <Path d="M7 29h34a17 17 0 0 1-34 0z" fill={fill} />
          <Path
            d="M13 34a12 12 0 0 0 6 6"
            fill="none"
            stroke={colors.pinSurface}
            strokeWidth={2}
            strokeLinecap="round"
            opacity={0.8}
          />
        </G>
      </Svg>
      <CategoryIcon isOnFill category={category} size={17} />
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { width: 48, height: 60, alignItems: 'center', paddingTop: 10, paddingRight: 2 },
});
