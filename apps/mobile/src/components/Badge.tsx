import { radii, sizes, spacing, type Tone, type ToneName } from '@degul/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';

interface BadgeProps {
  text: string;
  tone?: ToneName | Tone;
  icon?: IconName | ReactElement;
  isSmall?: boolean;
  numberOfLines?: number;
}

export function Badge({
  text,
  tone = 'primary',
  icon,
  isSmall,
  numberOfLines = 1,
}: BadgeProps): ReactNode {
  const { tones } = useTheme();
  const { tint, text: color } = typeof tone === 'string' ? tones[tone] : tone;

  return (
    <Row gap="xs" style={[styles.badge, isSmall && styles.small, { backgroundColor: tint }]}>
      {typeof icon === 'string' ? <Icon name={icon} size={14} style={{ color }} /> : icon}
      <AppText
        variant={isSmall ? 'small' : 'caption'}
        weight="semibold"
        numberOfLines={numberOfLines}
        style={{ color }}
      >
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    maxWidth: '100%',
    minHeight: sizes.badge,
    paddingHorizontal: 10,
    borderRadius: radii.md,
  },
  small: { minHeight: 22, paddingHorizontal: spacing.sm },
});
