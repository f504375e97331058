import { sizes, spacing } from '@degul/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme/createStyles';

export function StoreRowDivider(): ReactNode {
  const styles = useStyles();

  return <View style={styles.divider} />;
}

const useStyles = createStyles(({ colors }) => ({
  divider: {
    height: 1,
    marginVertical: spacing.sm,
    marginLeft: sizes.thumbnail + spacing.md,
    backgroundColor: colors.border,
  },
}));
