import { spacing } from '@degul/theme';
import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDeleteAccountMutation } from '../api/account';
import { useUserStoresQuery } from '../api/stores';
import type { Member } from '../auth/session';
import { AppText } from '../components/AppText';
import { BottomBar } from '../components/BottomBar';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { Checkbox } from '../components/Checkbox';
import { ListHeader } from '../components/ListHeader';
import { showConfirmation } from '../components/overlays/dialogState';
import { showToast } from '../components/overlays/toast';
import { PagedList } from '../components/PagedList';
import { Screen } from '../components/Screen';
import { StackHeader } from '../components/StackHeader';
import { StoreListSkeleton } from '../features/stores/StoreListSkeleton';
import { StoreRow } from '../features/stores/StoreRow';
import { runWrite } from '../features/writes/runWrite';
import { useIsOnline } from '../lib/useIsOnline';

export function DeleteAccountScreen({ route }: StaticScreenProps<{ member: Member }>): ReactNode {
  const { member } = route.params;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const storesQuery = useUserStoresQuery(member.id);
  const deletion = useDeleteAccountMutation(member);
  const [deleteContent, setDeleteContent] = useState(false);

  async function deleteAccount(): Promise<void> {
    if (await deletion.mutateAsync(deleteContent)) {
      showToast(t('deleteAccount.done'));
    }
  }

  function confirmDeletion(): void {
    showConfirmation({
      title: t('deleteAccount.confirmTitle'),
      message: t('deleteAccount.confirmMessage'),
      confirmLabel: t('common.delete'),
      onConfirm: () => runWrite(deleteAccount),
    });
  }

  const header = (
    <ListHeader>
      <Card style={styles.card}>
        <AppText>{t('deleteAccount.removedData')}</AppText>
        <AppText color="textSecondary">
          {t(deleteContent ? 'deleteAccount.contentDeleted' : 'deleteAccount.contentKept')}
        </AppText>
        <Checkbox
          label={t('deleteAccount.deleteContent')}
          isChecked={deleteContent}
          onChange={setDeleteContent}
        />
      </Card>
      <AppText role="heading" variant="heading" style={styles.heading}>
        {t('deleteAccount.storesTitle')}
      </AppText>
    </ListHeader>
  );

  return (
    <Screen>
      <StackHeader title={t('deleteAccount.title')} />
      <PagedList
        query={storesQuery}
        header={header}
        renderItem={(store) => <StoreRow store={store} />}
        skeleton={<StoreListSkeleton />}
        emptyState={<AppText color="textSecondary">{t('deleteAccount.noStores')}</AppText>}
      />
      <BottomBar>
        <Button
          variant="danger"
          icon="trash-outline"
          label={t('deleteAccount.submit')}
          disabled={!isOnline}
          isLoading={deletion.isPending}
          onPress={confirmDeletion}
        />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg },
  heading: { marginTop: spacing.md },
});
