import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useBlockedMembersQuery } from '../api/blocks';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { CardListSkeleton } from '../components/CardListSkeleton';
import { EmptyState } from '../components/EmptyState';
import { PagedList } from '../components/PagedList';
import { Screen } from '../components/Screen';
import { StackHeader } from '../components/StackHeader';
import { endBlock } from '../features/moderation/moderationActions';
import { Byline } from '../features/profile/Byline';
import { useIsOnline } from '../lib/useIsOnline';

export function BlockedMembersScreen(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const membersQuery = useBlockedMembersQuery();

  return (
    <Screen>
      <StackHeader title={t('blocks.title')} />
      <PagedList
        query={membersQuery}
        renderItem={(author) => (
          <Card>
            <Byline
              author={author}
              menu={
                <Button
                  isCompact
                  variant="outline"
                  label={t('blocks.unblock')}
                  disabled={!isOnline}
                  onPress={() => endBlock(author)}
                />
              }
            />
          </Card>
        )}
        skeleton={<CardListSkeleton />}
        emptyState={
          <EmptyState title={t('blocks.emptyTitle')} message={t('blocks.emptyMessage')} />
        }
      />
    </Screen>
  );
}
