import { radii, shadows, spacing } from '@degul/theme';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles } from '../theme/createStyles';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();

  return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    padding: spacing.md,
    gap: spacing.sm,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
