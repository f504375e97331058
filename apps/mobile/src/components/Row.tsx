import { spacing } from '@degul/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** The gap between wrapped lines, where it differs from `gap`. */
  rowGap?: number;
  justify?: ViewStyle['justifyContent'];
  align?: ViewStyle['alignItems'];
  wrap?: boolean;
}

export function Row({
  gap = 'sm',
  rowGap,
  justify,
  align = 'center',
  wrap,
  style,
  ...viewProps
}: RowProps): ReactNode {
  const layout = {
    columnGap: spacing[gap],
    rowGap: rowGap ?? spacing[gap],
    justifyContent: justify,
    alignItems: align,
  };

  return <View style={[styles.row, wrap && styles.wrap, layout, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
