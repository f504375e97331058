import type { Author } from '@degul/api-client';
import { spacing } from '@degul/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useIsOnline } from '../../lib/useIsOnline';
import { ProfileLink } from '../profile/ProfileLink';
import { endBlock } from './moderationActions';

export function BlockedMemberCard({ author }: { author: Author }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <Card style={styles.card}>
      <ProfileLink author={author} style={styles.identity}>
        <Avatar uri={author.avatarUrl} />
        <AppText weight="bold">{author.nickname}</AppText>
      </ProfileLink>
      <Button
        isCompact
        variant="outline"
        label={t('blocks.unblock')}
        disabled={!isOnline}
        onPress={() => endBlock(author)}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap' },
  // The button keeps its width beside the name, and fills the line if it wraps below.
  identity: {
    flexGrow: 100,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: spacing.md,
  },
  button: { flexGrow: 1 },
});
