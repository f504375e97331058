import type { StoreSummary } from '@degul/api-client';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Coordinate } from '../../lib/geo';
import type { MapMarker } from '../../services/mapTypes';
import { getMainCategory } from '../stores/categories';
import { ClusterPin } from './ClusterPin';
import { clusterStores } from './clusterStores';
import { StorePin } from './StorePin';

export function useStoreMarkers(
  stores: StoreSummary[] | undefined,
  zoom: number,
  moveCamera: (center: Coordinate, zoom: number) => void,
): MapMarker[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const groups = useMemo(() => clusterStores(stores ?? [], zoom), [stores, zoom]);

  return groups.map((group) => {
    if ('store' in group) {
      const { id, name, lat, lng, categories } = group.store;
      const category = getMainCategory(categories);
      return {
        key: `${id}:${category}`,
        coordinate: { lat, lng },
        label: t('map.pin', { name }),
        content: <StorePin category={category} />,
        onPress: () => navigation.navigate('StoreDetail', { storeId: id }),
      };
    }

    const { coordinate, storeCount, expansionZoom } = group;
    return {
      key: `${coordinate.lat}:${coordinate.lng}:${storeCount}`,
      coordinate,
      label: t('map.cluster', { total: storeCount }),
      content: <ClusterPin storeCount={storeCount} />,
      onPress: () => moveCamera(coordinate, expansionZoom),
    };
  });
}
