import { radii } from '@degul/theme';
import type { ReactNode } from 'react';
import { type DimensionValue, View } from 'react-native';

import { useTheme } from '../theme/useTheme';

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  radius?: keyof typeof radii;
}

export function SkeletonBlock({
  width = '100%',
  height = 14,
  radius = 'pill',
}: SkeletonBlockProps): ReactNode {
  const { colors } = useTheme();

  return (
    <View
      style={{ width, height, borderRadius: radii[radius], backgroundColor: colors.surfaceSubtle }}
    />
  );
}
