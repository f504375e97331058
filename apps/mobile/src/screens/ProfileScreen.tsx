import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isNotFoundError } from '../api/errors';
import { useProfileQuery } from '../api/profiles';
import { useMember } from '../auth/session';
import { Button } from '../components/Button';
import { CardListSkeleton } from '../components/CardListSkeleton';
import { EmptyState } from '../components/EmptyState';
import { MoreButton } from '../components/MoreButton';
import { QueryFallback } from '../components/QueryFallback';
import { RemovedState } from '../components/RemovedState';
import { Screen } from '../components/Screen';
import { ScrollContent } from '../components/ScrollContent';
import { StackHeader } from '../components/StackHeader';
import { buildProfileMenuItems } from '../features/moderation/menuItems';
import { endBlock } from '../features/moderation/moderationActions';
import { ProfileContent } from '../features/profile/ProfileContent';
import type { ProfileTab } from '../features/profile/profileTabs';
import { useIsOnline } from '../lib/useIsOnline';

export function ProfileScreen({
  route,
}: StaticScreenProps<{ userId: string; tab?: ProfileTab }>): ReactNode {
  const { userId, tab = 'posts' } = route.params;
  const { t } = useTranslation();
  const member = useMember();
  const isOnline = useIsOnline();
  const profileQuery = useProfileQuery(userId);
  const profile = profileQuery.data;

  if (isNotFoundError(profileQuery.error)) {
    return (
      <RemovedState
        screenTitle={t('profile.title')}
        title={t('common.deletedUser')}
        message={t('profile.removedMessage')}
      />
    );
  }

  const menuButton = profile && userId !== member?.id && (
    <MoreButton
      variant="outline"
      label={t('profile.options')}
      getItems={() => buildProfileMenuItems(profile)}
    />
  );
  return (
    <Screen>
      <StackHeader title={t('profile.title')} action={menuButton} />
      {!profile && (
        <ScrollContent>
          <QueryFallback query={profileQuery} skeleton={<CardListSkeleton />} />
        </ScrollContent>
      )}
      {profile?.isBlocked === true && (
        <ScrollContent>
          <EmptyState
            icon="ban-outline"
            title={t('blocks.profileTitle', { nickname: profile.nickname })}
            message={t('blocks.profileMessage')}
            action={
              <Button
                variant="outline"
                label={t('blocks.unblock')}
                disabled={!isOnline}
                onPress={() => endBlock(profile)}
              />
            }
          />
        </ScrollContent>
      )}
      {profile?.isBlocked === false && (
        <ProfileContent
          key={userId}
          profile={profile}
          initialTab={tab}
          onRefresh={() => void profileQuery.refetch()}
        />
      )}
    </Screen>
  );
}
