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
      <Row gap="md">
        <Avatar uri={author.avatarUrl} size={isNarrow ? 52 : 72} />
        <View style={styles.texts}>
          <AppText variant="heading" style={!isNarrow && styles.nickname}>
            {author.nickname}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        </View>
        {!isNarrow && action}
      </Row>
      {isNarrow && action}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.lg },
  texts: { flex: 1 },
  nickname: { fontSize: 20, lineHeight: 26 },
});
