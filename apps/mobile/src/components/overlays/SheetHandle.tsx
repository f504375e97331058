import { radii, spacing } from '@degul/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme/createStyles';

export function SheetHandle(): ReactNode {
  const styles = useStyles();

  return <View style={styles.handle} />;
}

const useStyles = createStyles(({ colors }) => ({
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 5,
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
}));
