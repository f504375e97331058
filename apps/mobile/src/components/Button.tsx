import { type ColorName, radii, sizes, spacing } from '@degul/theme';
import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const contentColors = {
  accent: 'textOnFill',
  tinted: 'primaryText',
  outline: 'text',
  danger: 'dangerText',
} satisfies Record<string, ColorName>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `accent` is for the one main action of a screen. */
  variant?: keyof typeof contentColors;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'accent',
  icon,
  isCompact,
  isLoading = false,
  disabled,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const contentColor = contentColors[variant];

  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isLoading || disabled}
      aria-busy={isLoading}
      style={[styles.button, !isCompact && styles.regular, styles[variant], style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {icon && !isLoading && <Icon name={icon} size={19} color={contentColor} />}
      <AppText
        variant={isCompact ? 'body' : 'input'}
        weight="bold"
        color={contentColor}
        align="center"
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  regular: { minHeight: sizes.button },
  accent: { backgroundColor: colors.accent },
  tinted: { backgroundColor: colors.primaryTint },
  outline: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.borderStrong },
  danger: { backgroundColor: colors.dangerTint },
}));
