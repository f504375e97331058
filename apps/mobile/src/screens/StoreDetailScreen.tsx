import { spacing } from '@degul/theme';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePostsQuery } from '../api/posts';
import { useStoreQuery } from '../api/stores';
import { EmptyState } from '../components/EmptyState';
import { IconButton } from '../components/IconButton';
import { PagedList } from '../components/PagedList';
import { QueryFallback } from '../components/QueryFallback';
import { Screen } from '../components/Screen';
import { StackHeader } from '../components/StackHeader';
import { PostCard } from '../features/posts/PostCard';
import { PostListSkeleton } from '../features/posts/PostListSkeleton';
import { StoreOverview } from '../features/storeDetail/StoreOverview';

export function StoreDetailScreen({ route }: StaticScreenProps<{ storeId: string }>): ReactNode {
  const { storeId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const storeQuery = useStoreQuery(storeId);
  const postsQuery = usePostsQuery({ storeId, kind: 'feed' });

  if (!storeQuery.data) {
    return (
      <Screen>
        <StackHeader title={t('store.title')} />
        <QueryFallback query={storeQuery} skeleton={<PostListSkeleton />} />
      </Screen>
    );
  }

  return (
    <View style={styles.screen}>
      <PagedList
        query={postsQuery}
        header={<StoreOverview store={storeQuery.data} />}
        renderItem={(post) => <PostCard post={post} />}
        skeleton={<PostListSkeleton />}
        emptyState={
          <EmptyState
            icon="chatbubbles-outline"
            title={t('store.noFeedPostsTitle')}
            message={t('store.noFeedPostsMessage')}
          />
        }
      />
      <IconButton
        icon="chevron-back"
        variant="floating"
        label={t('common.back')}
        onPress={() => navigation.goBack()}
        style={[styles.backButton, { top: insets.top + spacing.sm }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  backButton: { position: 'absolute', left: spacing.gutter },
});
