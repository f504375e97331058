import { radii, spacing } from '@degul/theme';
import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { createStyles } from '../../theme/createStyles';

interface ActionTileProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  isMain?: boolean;
  disabled?: boolean;
}

export function ActionTile({ icon, isMain, ...touchableProps }: ActionTileProps): ReactNode {
  const styles = useStyles();
  const color = isMain ? 'textOnFill' : 'text';

  return (
    <Touchable style={[styles.tile, isMain && styles.main]} {...touchableProps}>
      <Icon name={icon} size={22} color={color} />
      <AppText variant="small" color={color}>
        {touchableProps.label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 60,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceSubtle,
  },
  main: { backgroundColor: colors.accent },
}));
