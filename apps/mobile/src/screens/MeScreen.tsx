import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { signOut } from '../api/account';
import { useMember } from '../auth/session';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { TabHeader } from '../components/TabHeader';
import { requireMember } from '../features/signIn/requireMember';

export function MeScreen(): ReactNode {
  const { t } = useTranslation();
  const member = useMember();

  return (
    <Screen>
      <TabHeader title={t('tabs.Me')} />
      <EmptyState
        title={member?.nickname ?? t('me.signedOutTitle')}
        message={t('signIn.message')}
        action={
          member ? (
            <Button variant="outline" label={t('me.signOut')} onPress={signOut} />
          ) : (
            <Button label={t('signIn.action')} onPress={requireMember} />
          )
        }
      />
    </Screen>
  );
}
