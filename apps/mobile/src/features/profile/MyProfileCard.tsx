import { radii } from '@degul/theme';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useProfileQuery } from '../../api/profiles';
import type { Member } from '../../auth/session';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Chip } from '../../components/Chip';
import { Row } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import { createStyles } from '../../theme/createStyles';
import { useProviderBrands } from '../signIn/brands';
import { ProfileCard } from './ProfileCard';
import { profileTabs } from './profileTabs';

export function MyProfileCard({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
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
          <Touchable
            key={value}
            label={`${t(`profileTabs.${value}.label`)} ${profile?.[countField] ?? ''}`}
            onPress={() => navigation.navigate('Profile', { userId: member.id, tab: value })}
            style={styles.counter}
          >
            <AppText variant="heading">{profile?.[countField] ?? '–'}</AppText>
            <AppText variant="caption" color="textSecondary">
              {t(`profileTabs.${value}.label`)}
            </AppText>
          </Touchable>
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

const useStyles = createStyles(({ colors }) => ({
  counter: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 10,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceSubtle,
  },
}));
