import type { Author } from '@degul/api-client';
import { spacing } from '@degul/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { useIsNarrowScreen } from '../../lib/useIsNarrowScreen';

interface ProfileCardProps {
  author: Author;
  subtitle: string;
  action?: ReactNode;
  children?: ReactNode;
}

export function ProfileCard({ author, subtitle, action, children }: ProfileCardProps): ReactNode {
  const isNarrow = useIsNarrowScreen();

  return (
    <Card style={styles.card}>
      <Row wrap rowGap={spacing.lg}>
        <Row gap="md" style={styles.identity}>
          <Avatar uri={author.avatarUrl} size={isNarrow ? 52 : 72} />
          <View style={styles.texts}>
            <AppText variant={isNarrow ? 'heading' : 'subtitle'}>{author.nickname}</AppText>
            <AppText variant="caption" color="textSecondary">
              {subtitle}
            </AppText>
          </View>
        </Row>
        {action !== undefined && <View style={styles.action}>{action}</View>}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.lg },
  // The action keeps its width beside the name, and fills the line if it wraps below.
  identity: { flexGrow: 100, maxWidth: '100%' },
  action: { flexGrow: 1 },
  texts: { flexShrink: 1 },
});
