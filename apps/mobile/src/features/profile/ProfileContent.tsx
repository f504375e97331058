import type { Post, Profile, Review, StoreSummary } from '@degul/api-client';
import { spacing } from '@degul/theme';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePostsQuery } from '../../api/posts';
import { useUserReviewsQuery } from '../../api/reviews';
import { useUserStoresQuery } from '../../api/stores';
import { useMember } from '../../auth/session';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardListSkeleton } from '../../components/CardListSkeleton';
import { EmptyState } from '../../components/EmptyState';
import { ListHeader } from '../../components/ListHeader';
import { PagedList } from '../../components/PagedList';
import { TabStrip } from '../../components/TabStrip';
import { PostCard } from '../posts/PostCard';
import { PostListSkeleton } from '../posts/PostListSkeleton';
import { ReviewCard } from '../reviews/ReviewCard';
import { StoreRow } from '../stores/StoreRow';
import { ProfileCard } from './ProfileCard';
import { type ProfileTab, profileTabs } from './profileTabs';

type ProfileItem = Post | StoreSummary | Review;

function renderProfileItem(item: ProfileItem): ReactElement {
  if ('rating' in item) {
    return <ReviewCard showsStore review={item} />;
  }
  return 'categories' in item ? (
    <Card>
      <StoreRow store={item} />
    </Card>
  ) : (
    <PostCard post={item} />
  );
}

export function ProfileContent({
  profile,
  initialTab,
  onRefresh,
}: {
  profile: Profile;
  initialTab: ProfileTab;
  onRefresh: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwnProfile = useMember()?.id === profile.id;
  const [selectedTab, setSelectedTab] = useState(initialTab);

  const queries = {
    posts: usePostsQuery({ authorId: profile.id }, selectedTab === 'posts'),
    stores: useUserStoresQuery(profile.id, selectedTab === 'stores'),
    reviews: useUserReviewsQuery(profile.id, selectedTab === 'reviews'),
  };
  const nextSteps = {
    posts: { label: t('feed.writePost'), onPress: () => navigation.navigate('Compose') },
    stores: {
      label: t('storeForm.registerTitle'),
      onPress: () => navigation.navigate('StoreForm'),
    },
    reviews: {
      label: t('savedStores.openMap'),
      onPress: () => navigation.navigate('Tabs', { screen: 'Map' }, { pop: true }),
    },
  };

  const header = (
    <>
      <ListHeader>
        <ProfileCard
          author={profile}
          subtitle={t('profile.memberSince', { year: new Date(profile.createdAt).getFullYear() })}
        >
          {profile.isSuspended && (
            <Banner icon="lock-closed-outline" text={t('moderation.suspended')} />
          )}
        </ProfileCard>
      </ListHeader>
      <View style={styles.tabs}>
        <TabStrip
          selected={selectedTab}
          onSelect={setSelectedTab}
          tabs={profileTabs.map(({ value, countField }) => ({
            value,
            label: t(`profileTabs.${value}.label`),
            count: profile[countField],
          }))}
        />
      </View>
    </>
  );

  return (
    <PagedList<ProfileItem>
      query={queries[selectedTab]}
      header={header}
      getItemType={() => selectedTab}
      renderItem={renderProfileItem}
      skeleton={selectedTab === 'posts' ? <PostListSkeleton /> : <CardListSkeleton />}
      emptyState={
        <EmptyState
          icon="file-tray-outline"
          title={t(`profileTabs.${selectedTab}.empty`)}
          message={t(isOwnProfile ? 'profile.ownEmptyMessage' : 'profile.emptyMessage')}
          action={isOwnProfile && <Button {...nextSteps[selectedTab]} />}
        />
      }
      onRefresh={onRefresh}
    />
  );
}

const styles = StyleSheet.create({
  tabs: { marginBottom: spacing.md },
});
