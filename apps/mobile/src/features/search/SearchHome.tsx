import type { SearchScope } from '@degul/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useTrendingGoodsQuery } from '../../api/goods';
import { usePostsQuery } from '../../api/posts';
import { useStoreSearchQuery } from '../../api/search';
import { Carousel } from '../../components/Carousel';
import { Chip } from '../../components/Chip';
import { QueryFallback } from '../../components/QueryFallback';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { Skeleton } from '../../components/Skeleton';
import { SkeletonBlock } from '../../components/SkeletonBlock';
import { tabBarClearance } from '../../components/tabBarMetrics';
import { useFindNearby } from '../goods/useFindNearby';
import { StoreListSkeleton } from '../stores/StoreListSkeleton';
import { NoMatches } from './NoMatches';
import { PostRow } from './PostRow';
import { RecentSearchSection } from './RecentSearchSection';
import { StoreTile } from './StoreTile';

const recentStoreCount = 10;
const recentPostCount = 5;

/** The sections that Search shows without a query. */
export function SearchHome({
  scope,
  onSelectTerm,
}: {
  scope: SearchScope;
  onSelectTerm: (term: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const findNearby = useFindNearby();
  const storesQuery = useStoreSearchQuery('');
  const postsQuery = usePostsQuery({});
  const trendingGoods = useTrendingGoodsQuery().data ?? [];

  return (
    <ScrollContent bottomClearance={tabBarClearance}>
      <RecentSearchSection scope={scope} onSelect={onSelectTerm} />
      <Section title={t('search.recentStores')}>
        {!storesQuery.items && (
          <QueryFallback
            query={storesQuery}
            skeleton={
              <Skeleton>
                <SkeletonBlock height={162} radius="lg" />
              </Skeleton>
            }
          />
        )}
        {storesQuery.items?.length === 0 && <NoMatches term="" />}
        <Carousel>
          {storesQuery.items?.slice(0, recentStoreCount).map((store) => (
            <StoreTile key={store.id} store={store} />
          ))}
        </Carousel>
      </Section>
      {postsQuery.items?.length !== 0 && (
        <Section title={t('search.recentPosts')}>
          {postsQuery.items ? (
            <RowGroup>
              {postsQuery.items.slice(0, recentPostCount).map((post) => (
                <PostRow key={post.id} post={post} />
              ))}
            </RowGroup>
          ) : (
            <QueryFallback query={postsQuery} skeleton={<StoreListSkeleton />} />
          )}
        </Section>
      )}
      {trendingGoods.length > 0 && (
        <Section title={t('search.trendingGoods')}>
          <Row wrap>
            {trendingGoods.map(({ label }) => (
              <Chip key={label} icon="trending-up" text={label} onPress={() => findNearby(label)} />
            ))}
          </Row>
        </Section>
      )}
    </ScrollContent>
  );
}
