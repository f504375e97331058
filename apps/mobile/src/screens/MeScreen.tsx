import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useMember } from '../auth/session';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { IconButton } from '../components/IconButton';
import { ListRow } from '../components/ListRow';
import { RowGroup } from '../components/RowGroup';
import { Screen } from '../components/Screen';
import { ScrollContent } from '../components/ScrollContent';
import { tabBarClearance } from '../components/tabBarMetrics';
import { TabHeader } from '../components/TabHeader';
import { MemberMenu } from '../features/profile/MemberMenu';
import { requireMember } from '../features/signIn/requireMember';

export function MeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useMember();

  return (
    <Screen>
      <TabHeader
        title={t('tabs.Me')}
        action={
          <IconButton
            icon="settings-outline"
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        }
      />
      <ScrollContent bottomClearance={tabBarClearance}>
        {member ? (
          <MemberMenu member={member} />
        ) : (
          <>
            <EmptyState
              title={t('me.signedOutTitle')}
              message={t('signIn.message')}
              action={
                <Button icon="log-in-outline" label={t('signIn.action')} onPress={requireMember} />
              }
            />
            <RowGroup>
              <ListRow
                icon="add-circle-outline"
                tone="accent"
                label={t('storeForm.registerTitle')}
                onPress={() => requireMember(() => navigation.navigate('StoreForm'))}
              />
            </RowGroup>
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
