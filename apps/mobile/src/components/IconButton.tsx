import { type ColorName, radii, shadows } from '@degul/theme';
import type { ReactNode } from 'react';

import { createStyles } from '../theme/createStyles';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const iconColors = {
  outline: 'text',
  floating: 'text',
  subtle: 'text',
  tinted: 'primaryText',
  plain: 'textSecondary',
} satisfies Record<string, ColorName>;

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  variant?: keyof typeof iconColors;
}

export function IconButton({
  icon,
  variant = 'outline',
  style,
  ...touchableProps
}: IconButtonProps): ReactNode {
  const styles = useStyles();

  return (
    <Touchable style={[styles.button, styles[variant], style]} {...touchableProps}>
      <Icon name={icon} size={variant === 'plain' ? 19 : 22} color={iconColors[variant]} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: { alignItems: 'center', borderRadius: radii.pill },
  outline: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  floating: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: shadows.floating,
  },
  subtle: { backgroundColor: colors.surfaceSubtle },
  tinted: { backgroundColor: colors.primaryTint },
  plain: {},
}));
