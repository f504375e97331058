import type { Post } from '@degul/api-client';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { isNotFoundError } from '../api/errors';
import { findCachedStoreSummary } from '../api/storeCache';
import { useStoreChannel, useStoreQuery } from '../api/stores';
import { QueryFallback } from '../components/QueryFallback';
import { RemovedState } from '../components/RemovedState';
import { Screen } from '../components/Screen';
import { ScrollContent } from '../components/ScrollContent';
import { StackHeader } from '../components/StackHeader';
import { StoreContent } from '../features/storeDetail/StoreContent';
import { StoreDetailSkeleton } from '../features/storeDetail/StoreDetailSkeleton';
import { StoreOverview } from '../features/storeDetail/StoreOverview';
import { StoreTopBar } from '../features/storeDetail/StoreTopBar';

export function StoreDetailScreen({
  route,
}: StaticScreenProps<{ storeId: string; newPost?: Post }>): ReactNode {
  const { storeId, newPost } = route.params;
  const { t } = useTranslation();
  const storeQuery = useStoreQuery(storeId);
  useStoreChannel(storeId);

  if (isNotFoundError(storeQuery.error)) {
    return (
      <RemovedState
        screenTitle={t('targets.store')}
        title={t('post.storeRemoved')}
        message={t('store.removedMessage')}
      />
    );
  }
  if (storeQuery.data) {
    return (
      <StoreContent
        key={storeId}
        store={storeQuery.data}
        newPost={newPost}
        onRefresh={() => void storeQuery.refetch()}
      />
    );
  }

  const summary = findCachedStoreSummary(storeId);
  const fallback = (
    <QueryFallback
      query={storeQuery}
      skeleton={<StoreDetailSkeleton includesGallery={!summary} />}
    />
  );
  if (summary) {
    return (
      <>
        <ScrollView>
          <StoreOverview store={summary}>{fallback}</StoreOverview>
        </ScrollView>
        <StoreTopBar />
      </>
    );
  }
  return (
    <Screen>
      <StackHeader title={t('targets.store')} />
      <ScrollContent>{fallback}</ScrollContent>
    </Screen>
  );
}
