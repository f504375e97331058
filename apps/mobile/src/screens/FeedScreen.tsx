import type { Post } from '@degul/api-client';
import { sizes } from '@degul/theme';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { usePostsQuery } from '../api/posts';
import { useMember } from '../auth/session';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Logo } from '../components/Logo';
import { PagedList } from '../components/PagedList';
import { Screen } from '../components/Screen';
import { tabBarClearance } from '../components/tabBarMetrics';
import { TabHeader } from '../components/TabHeader';
import { InboxButton } from '../features/inbox/InboxButton';
import { NewPostButton } from '../features/posts/NewPostButton';
import { PostCard } from '../features/posts/PostCard';
import { PostListSkeleton } from '../features/posts/PostListSkeleton';
import { requireMember } from '../features/signIn/requireMember';

export function FeedScreen({
  route,
}: StaticScreenProps<{ newPostId: string } | undefined>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useMember();
  const postsQuery = usePostsQuery({});
  const listRef = useRef<FlashListRef<Post>>(null);
  const newPostId = route.params?.newPostId;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [newPostId]);

  function openCompose(): void {
    requireMember(() => navigation.navigate('Compose'));
  }

  return (
    <Screen>
      <TabHeader
        title={t('common.appName')}
        leading={<Logo size={34} />}
        offlineHint={postsQuery.items?.length ? t('feed.offlineHint') : undefined}
        action={
          member ? (
            <InboxButton userId={member.id} />
          ) : (
            <Button
              isCompact
              variant="outline"
              label={t('signIn.action')}
              onPress={requireMember}
            />
          )
        }
      />
      <PagedList
        ref={listRef}
        query={postsQuery}
        renderItem={(post) => <PostCard post={post} />}
        skeleton={<PostListSkeleton />}
        emptyState={
          <EmptyState
            title={t('feed.emptyTitle')}
            message={t('feed.emptyMessage')}
            action={
              <Button icon="create-outline" label={t('feed.writePost')} onPress={openCompose} />
            }
          />
        }
        bottomClearance={tabBarClearance + sizes.floatingButton}
      />
      <NewPostButton onPress={openCompose} />
    </Screen>
  );
}
