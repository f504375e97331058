import { radii, shadows, sizes, spacing } from '@degul/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../../components/Icon';
import { tabBarClearance } from '../../components/tabBarMetrics';
import { Touchable } from '../../components/Touchable';
import { createStyles } from '../../theme/createStyles';

export function NewPostButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <Touchable
      label={t('compose.newPost')}
      onPress={onPress}
      style={[styles.button, { bottom: insets.bottom + tabBarClearance }]}
    >
      <Icon name="add" size={30} color="textOnFill" />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    position: 'absolute',
    right: spacing.gutter,
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    boxShadow: shadows.floating,
  },
}));
