import { spacing } from '@degul/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { EmptyCapsule } from './EmptyCapsule';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  title: string;
  message: string;
  /** Replaces the illustration where there is little room, or where it would be too cheerful. */
  icon?: IconName;
  action?: ReactNode;
}

export function EmptyState({ title, message, icon, action }: EmptyStateProps): ReactNode {
  return (
    <View style={[styles.container, !icon && styles.illustrated]}>
      {icon ? <IconTile icon={icon} tone="neutral" size={48} /> : <EmptyCapsule />}
      <View style={styles.texts}>
        <AppText variant="heading" align="center">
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
  container: { alignItems: 'center', gap: spacing.md, padding: spacing.md },
  illustrated: { gap: spacing.lg, paddingTop: '14%' },
  texts: { gap: spacing.xs, maxWidth: '100%' },
});
