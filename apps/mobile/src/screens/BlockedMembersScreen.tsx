import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useBlockedMembersQuery } from '../api/blocks';
import { CardListSkeleton } from '../components/CardListSkeleton';
import { EmptyState } from '../components/EmptyState';
import { PagedList } from '../components/PagedList';
import { Screen } from '../components/Screen';
import { StackHeader } from '../components/StackHeader';
import { BlockedMemberCard } from '../features/moderation/BlockedMemberCard';

export function BlockedMembersScreen(): ReactNode {
  const { t } = useTranslation();
  const membersQuery = useBlockedMembersQuery();

  return (
    <Screen>
      <StackHeader title={t('blocks.title')} />
      <PagedList
        query={membersQuery}
        renderItem={(author) => <BlockedMemberCard author={author} />}
        skeleton={<CardListSkeleton />}
        emptyState={
          <EmptyState title={t('blocks.emptyTitle')} message={t('blocks.emptyMessage')} />
        }
      />
    </Screen>
  );
}
