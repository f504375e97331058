import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useProfileQuery } from '../../api/profiles';
import type { Member } from '../../auth/session';
import { Banner } from '../../components/Banner';
import { Chip } from '../../components/Chip';
import { Row } from '../../components/Row';
import { useProviderBrands } from '../signIn/brands';
import { ProfileCard } from './ProfileCard';
import { ProfileCounter } from './ProfileCounter';
import { profileTabs } from './profileTabs';

export function MyProfileCard({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const brand = useProviderBrands()[member.provider];
  const profile = useProfileQuery(member.id).data;

  return (
    <ProfileCard
      author={member}
      subtitle={t(`signedInWith.${brand}`)}
      action={
        <Chip
          icon="pencil"
          text={t('common.edit')}
          label={t('profile.edit')}
          onPress={() => navigation.navigate('EditProfile', { member })}
        />
      }
    >
      <Row>
        {profileTabs.map(({ value, countField }) => (
          <ProfileCounter
            key={value}
            tab={value}
            count={profile?.[countField]}
            onPress={() => navigation.navigate('Profile', { userId: member.id, tab: value })}
          />
        ))}
      </Row>
      {member.isSuspended && (
        <Banner
          icon="lock-closed-outline"
          text={t('moderation.suspended')}
          hint={t('problems.suspended')}
        />
      )}
    </ProfileCard>
  );
}
