import type { Store } from '@degul/api-client';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { removeStore } from '../../api/stores';
import { MoreButton } from '../../components/MoreButton';
import type { MenuItem } from '../../components/overlays/MenuSheet';
import { useServices } from '../../services/context';
import { shareStore } from '../links/links';
import { buildContentMenuItems } from '../moderation/menuItems';
import { buildAuthorMenuItems } from '../writes/authorMenuItems';

export function StoreMenuButton({ store }: { store: Store }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useNavigation();

  async function deleteAndLeave(): Promise<void> {
    await removeStore(store.id);
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function getMenuItems(): MenuItem[] {
    const ownerItems = buildAuthorMenuItems(
      'store',
      () => navigation.navigate('StoreForm', { store }),
      deleteAndLeave,
    );
    return [
      {
        label: t('common.share'),
        icon: 'share-outline',
        worksOffline: true,
        onPress: () => shareStore(services, store),
      },
      ...buildContentMenuItems('store', { ...store, author: store.owner }, ownerItems),
    ];
  }

  return <MoreButton variant="outline" label={t('store.options')} getItems={getMenuItems} />;
}
