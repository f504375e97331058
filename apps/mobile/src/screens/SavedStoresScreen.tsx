import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSavedStoresQuery } from '../api/savedStores';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { CardListSkeleton } from '../components/CardListSkeleton';
import { EmptyState } from '../components/EmptyState';
import { PagedList } from '../components/PagedList';
import { Screen } from '../components/Screen';
import { StackHeader } from '../components/StackHeader';
import { useDeviceCoordinate } from '../features/map/locationState';
import { StoreRow } from '../features/stores/StoreRow';
import { getDistanceMeters } from '../lib/geo';

export function SavedStoresScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const origin = useDeviceCoordinate();
  const storesQuery = useSavedStoresQuery();
  const mapButton = (
    <Button
      icon="map-outline"
      label={t('savedStores.openMap')}
      onPress={() => navigation.navigate('Tabs', { screen: 'Map' }, { pop: true })}
    />
  );

  return (
    <Screen>
      <StackHeader title={t('savedStores.title')} />
      <PagedList
        query={storesQuery}
        renderItem={(store) => (
          <Card>
            <StoreRow store={store} distanceMeters={origin && getDistanceMeters(origin, store)} />
          </Card>
        )}
        skeleton={<CardListSkeleton leading="thumbnail" />}
        emptyState={
          <EmptyState
            title={t('savedStores.emptyTitle')}
            message={t('savedStores.emptyMessage')}
            action={mapButton}
          />
        }
      />
    </Screen>
  );
}
