import type { ReactNode } from 'react';

import { useStoreSearchQuery } from '../../api/search';
import { ListHeader } from '../../components/ListHeader';
import { PagedList } from '../../components/PagedList';
import { tabBarClearance } from '../../components/tabBarMetrics';
import { getDistanceMeters } from '../../lib/geo';
import { useDeviceCoordinate } from '../map/locationState';
import { StoreListSkeleton } from '../stores/StoreListSkeleton';
import { StoreRow } from '../stores/StoreRow';
import { LimitedBanner } from './LimitedBanner';
import { NoMatches } from './NoMatches';

export function StoreResults({ term }: { term: string }): ReactNode {
  const storesQuery = useStoreSearchQuery(term);
  const origin = useDeviceCoordinate();

  return (
    <PagedList
      query={storesQuery}
      header={
        storesQuery.isLimited ? (
          <ListHeader>
            <LimitedBanner />
          </ListHeader>
        ) : undefined
      }
      renderItem={(store) => (
        <StoreRow
          store={store}
          searchTerm={term}
          distanceMeters={origin && getDistanceMeters(origin, store)}
        />
      )}
      skeleton={<StoreListSkeleton />}
      emptyState={<NoMatches term={term} />}
      bottomClearance={tabBarClearance}
    />
  );
}
