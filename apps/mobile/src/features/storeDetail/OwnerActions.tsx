import type { Store } from '@degul/api-client';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useMember } from '../../auth/session';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { useIsOnline } from '../../lib/useIsOnline';

export function OwnerActions({ store }: { store: Store }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const member = useMember();

  if (member?.id !== store.ownerId) {
    return null;
  }
  return (
    <Row wrap>
      <Button
        isCompact
        variant="outline"
        icon="create-outline"
        label={t('common.edit')}
        disabled={!isOnline}
        onPress={() => navigation.navigate('StoreForm', { store })}
        style={styles.button}
      />
      <Button
        isCompact
        variant="tinted"
        icon="megaphone-outline"
        label={t('store.newStorePost')}
        disabled={store.status === 'hidden'}
        onPress={() =>
          navigation.navigate('Compose', {
            kind: 'store',
            store: { id: store.id, name: store.name },
          })
        }
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
