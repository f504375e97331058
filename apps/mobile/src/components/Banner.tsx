import { radii, sizes, spacing } from '@degul/theme';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  icon: IconName;
  text: string;
  hint?: string;
  /** Names what a press on the banner does. */
  actionLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Banner({ icon, text, hint, actionLabel, style }: BannerProps): ReactNode {
  const styles = useStyles();
  useAnnouncement(text);

  return (
    <Row style={[styles.banner, style]}>
      <Icon name={icon} color="accentText" />
      <Row wrap justify="space-between" rowGap={0} style={styles.texts}>
        <AppText weight="bold" color="accentText">
          {text}
        </AppText>
        {hint !== undefined && (
          <AppText variant="caption" color="accentText">
            {hint}
          </AppText>
        )}
        {actionLabel !== undefined && (
          <AppText variant="caption" weight="bold" color="accentText" style={styles.action}>
            {actionLabel}
          </AppText>
        )}
      </Row>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.accentTint,
  },
  texts: { flex: 1 },
  action: { textDecorationLine: 'underline' },
}));
