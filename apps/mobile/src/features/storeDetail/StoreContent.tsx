import type { Post, PostKind, Review, Store } from '@degul/api-client';
import { spacing } from '@degul/theme';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePostsQuery } from '../../api/posts';
import { useStoreReviewsQuery } from '../../api/reviews';
import { Button } from '../../components/Button';
import { CardListSkeleton } from '../../components/CardListSkeleton';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListHeader } from '../../components/ListHeader';
import { PagedList } from '../../components/PagedList';
import { TabStrip } from '../../components/TabStrip';
import { useIsNarrowScreen } from '../../lib/useIsNarrowScreen';
import { PostCard } from '../posts/PostCard';
import { PostListSkeleton } from '../posts/PostListSkeleton';
import { RatingSummary } from '../reviews/RatingSummary';
import { ReviewCard } from '../reviews/ReviewCard';
import { requireMember } from '../signIn/requireMember';
import { OwnerActions } from './OwnerActions';
import { StoreDetails } from './StoreDetails';
import { StoreMenuButton } from './StoreMenuButton';
import { StoreOverview } from './StoreOverview';
import { StoreTopBar } from './StoreTopBar';
import { useSaveAction } from './useSaveAction';
import { useStickyTabs } from './useStickyTabs';

type StoreTab = 'reviews' | PostKind;

interface StoreContentProps {
  store: Store;
  /** The post that the member has just published from this page. Its tab opens. */
  newPost: Post | undefined;
  onRefresh: () => void;
}

export function StoreContent({ store, newPost, onRefresh }: StoreContentProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isNarrow = useIsNarrowScreen();
  const insets = useSafeAreaInsets();
  const saveAction = useSaveAction(store);
  const [selectedTab, setSelectedTab] = useState<StoreTab>('reviews');
  const {
    listRef,
    scrolledSection,
    minContentHeight,
    setOverviewHeight,
    handleScroll,
    scrollToTabs,
  } = useStickyTabs<Review | Post>();

  function selectTab(tab: StoreTab): void {
    setSelectedTab(tab);
    scrollToTabs();
  }

  const [shownPost, setShownPost] = useState(newPost);
  if (newPost && newPost !== shownPost) {
    setShownPost(newPost);
    setSelectedTab(newPost.kind);
  }
  const scrollToNewPost = useEffectEvent(() => newPost && scrollToTabs());
  useEffect(() => scrollToNewPost(), [newPost]);

  const queries = {
    reviews: useStoreReviewsQuery(store.id),
    feed: usePostsQuery({ storeId: store.id, kind: 'feed' }, selectedTab === 'feed'),
    store: usePostsQuery({ storeId: store.id, kind: 'store' }, selectedTab === 'store'),
  };

  const tabStrip = (
    <TabStrip
      selected={selectedTab}
      tabs={[
        { value: 'reviews', label: t('storeTabs.reviews.label'), count: store.reviewCount },
        {
          value: 'feed',
          label: t('storeTabs.feed.label'),
          count: store.postCount - store.storePostCount,
        },
        { value: 'store', label: t('storeTabs.store.label'), count: store.storePostCount },
      ]}
      onSelect={selectTab}
    />
  );

  function openCompose(): void {
    requireMember(() =>
      navigation.navigate('Compose', { kind: 'feed', store: { id: store.id, name: store.name } }),
    );
  }

  const header = (
    <>
      <View onLayout={(event) => setOverviewHeight(event.nativeEvent.layout.height)}>
        <StoreOverview store={store}>
          <OwnerActions store={store} />
          <StoreDetails store={store} />
        </StoreOverview>
      </View>
      <View aria-hidden={scrolledSection === 'tabs'} style={styles.tabs}>
        {tabStrip}
      </View>
      {selectedTab === 'reviews' && (
        <ListHeader>
          <RatingSummary store={store} />
        </ListHeader>
      )}
      {selectedTab === 'feed' && (
        <ListHeader>
          <Button
            isCompact
            variant="tinted"
            icon="create-outline"
            label={t('feed.writePost')}
            onPress={openCompose}
          />
        </ListHeader>
      )}
    </>
  );

  const isOverGallery = scrolledSection === 'gallery';
  return (
    <View style={styles.screen}>
      {isFocused && isOverGallery && store.images.length > 0 && (
        <StatusBar barStyle="light-content" />
      )}
      <PagedList<Review | Post>
        ref={listRef}
        query={queries[selectedTab]}
        header={header}
        getItemType={() => selectedTab}
        renderItem={(item) =>
          'rating' in item ? <ReviewCard review={item} /> : <PostCard post={item} />
        }
        skeleton={selectedTab === 'reviews' ? <CardListSkeleton /> : <PostListSkeleton />}
        emptyState={
          <EmptyState
            icon="chatbubbles-outline"
            title={t(`storeTabs.${selectedTab}.emptyTitle`)}
            message={t(`storeTabs.${selectedTab}.emptyMessage`)}
          />
        }
        minContentHeight={minContentHeight}
        progressViewOffset={insets.top}
        onScroll={handleScroll}
        onRefresh={onRefresh}
      />
      <StoreTopBar
        titleStore={isOverGallery ? undefined : store}
        actions={
          <>
            {!isOverGallery && !isNarrow && <IconButton {...saveAction} />}
            <StoreMenuButton store={store} />
          </>
        }
      >
        {scrolledSection === 'tabs' && tabStrip}
      </StoreTopBar>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  tabs: { marginBottom: spacing.md },
});
