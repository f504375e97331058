import type { PostSort } from '@degul/api-client';
import type { ReactNode } from 'react';

import { usePostSearchQuery } from '../../api/search';
import { CardListSkeleton } from '../../components/CardListSkeleton';
import { ListHeader } from '../../components/ListHeader';
import { PagedList } from '../../components/PagedList';
import { RowGroup } from '../../components/RowGroup';
import { tabBarClearance } from '../../components/tabBarMetrics';
import { LimitedBanner } from './LimitedBanner';
import { NoMatches } from './NoMatches';
import { PostRow } from './PostRow';

export function PostResults({ term, sort }: { term: string; sort: PostSort }): ReactNode {
  const postsQuery = usePostSearchQuery(term, sort);

  return (
    <PagedList
      query={postsQuery}
      header={
        postsQuery.isLimited ? (
          <ListHeader>
            <LimitedBanner />
          </ListHeader>
        ) : undefined
      }
      renderItem={(post) => (
        <RowGroup>
          <PostRow post={post} searchTerm={term} />
        </RowGroup>
      )}
      skeleton={<CardListSkeleton leading="thumbnail" />}
      emptyState={<NoMatches term={term} />}
      bottomClearance={tabBarClearance}
    />
  );
}
