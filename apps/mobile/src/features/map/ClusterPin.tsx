import { radii, sizes } from '@degul/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { createStyles } from '../../theme/createStyles';

export function ClusterPin({ storeCount }: { storeCount: number }): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.pin}>
      <AppText weight="bold" color="textOnFill" allowFontScaling={false}>
        {storeCount}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pin: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.pinSurface,
    backgroundColor: colors.primary,
  },
}));
