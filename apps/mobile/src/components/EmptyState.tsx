import { spacing } from '@degul/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { EmptyCapsule } from './EmptyCapsule';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Row';

interface EmptyStateProps {
  title: string;
  message: string;
  /** Replaces the illustration where there is little room, or where it would be too cheerful. */
  icon?: IconName;
  /** Lays the state out as one row without a picture, for a collapsed sheet. */
  isInline?: boolean;
  action?: ReactNode;
}

/** The height of an illustrated state together with the bars above and below it. */
const illustratedScreenHeight = 600;

export function EmptyState({ title, message, icon, isInline, action }: EmptyStateProps): ReactNode {
  const frame = useSafeAreaFrame();
  const paddingTop = Math.max(spacing.xl, (frame.height - illustratedScreenHeight) / 2);

  if (isInline) {
    return (
      <Row gap="md">
        <View style={styles.inlineTexts}>
          <AppText weight="bold">{title}</AppText>
          <AppText color="textSecondary">{message}</AppText>
        </View>
        {action}
      </Row>
    );
  }

  return (
    <View style={[styles.container, !icon && [styles.illustrated, { paddingTop }]]}>
      {icon ? <IconTile icon={icon} tone="neutral" size={48} /> : <EmptyCapsule />}
      <View style={styles.texts}>
        <AppText variant={icon ? 'heading' : 'subtitle'} align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xl,
  },
  illustrated: { gap: spacing.lg },
  texts: { gap: spacing.xs, maxWidth: '100%' },
  inlineTexts: { flex: 1 },
});
