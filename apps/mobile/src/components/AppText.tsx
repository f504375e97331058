import {
  type ColorName,
  fontFamilies,
  type FontWeight,
  maxFontScale,
  textStyles,
  type TextVariant,
} from '@degul/theme';
import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { useTheme } from '../theme/useTheme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'body',
  weight,
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();

  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      lineBreakStrategyIOS="hangul-word"
      style={[
        textStyles[variant],
        { color: colors[color], textAlign: align, flexShrink: 1, minWidth: 0 },
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
      {...textProps}
    />
  );
}
