import { spacing } from '@degul/theme';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { signOut } from '../../api/account';
import type { Member } from '../../auth/session';
import { ListRow } from '../../components/ListRow';
import { showConfirmation } from '../../components/overlays/dialogState';
import { RowGroup } from '../../components/RowGroup';
import { useIsOnline } from '../../lib/useIsOnline';
import { useServices } from '../../services/context';
import { MyProfileCard } from './MyProfileCard';
import { profileTabs } from './profileTabs';

export function MemberMenu({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  function confirmSignOut(): void {
    showConfirmation({
      title: t('me.signOutTitle'),
      message: t('me.signOutMessage'),
      confirmLabel: t('me.signOut'),
      worksOffline: true,
      onConfirm: () => signOut(services),
    });
  }

  return (
    <View style={styles.groups}>
      <MyProfileCard member={member} />
      {member.role === 'moderator' && (
        <RowGroup>
          <ListRow
            icon="shield-checkmark-outline"
            tone="accent"
            label={t('reports.title')}
            onPress={() => navigation.navigate('Reports')}
          />
        </RowGroup>
      )}
      <RowGroup>
        {profileTabs.map(({ value, icon }) => (
          <ListRow
            key={value}
            icon={icon}
            label={t(`profileTabs.${value}.mine`)}
            onPress={() => navigation.navigate('Profile', { userId: member.id, tab: value })}
          />
        ))}
        <ListRow
          icon="bookmark-outline"
          label={t('savedStores.title')}
          onPress={() => navigation.navigate('SavedStores')}
        />
        <ListRow
          icon="notifications-outline"
          label={t('watches.title')}
          onPress={() => navigation.navigate('WatchedGoods')}
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          icon="add-circle-outline"
          tone="accent"
          label={t('storeForm.registerTitle')}
          disabled={!isOnline}
          onPress={() => navigation.navigate('StoreForm')}
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          icon="log-out-outline"
          tone="neutral"
          trailingIcon={null}
          label={t('me.signOut')}
          onPress={confirmSignOut}
        />
        <ListRow
          icon="trash-outline"
          tone="danger"
          trailingIcon={null}
          label={t('deleteAccount.title')}
          disabled={!isOnline}
          onPress={() => navigation.navigate('DeleteAccount', { member })}
        />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  groups: { gap: spacing.md },
});
