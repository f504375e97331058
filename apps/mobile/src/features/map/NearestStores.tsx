import { spacing } from '@degul/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useNearestStoresQuery } from '../../api/storeAreas';
import { AppText } from '../../components/AppText';
import { QueryFallback } from '../../components/QueryFallback';
import { Row } from '../../components/Row';
import { TextButton } from '../../components/TextButton';
import { type Coordinate, getDistanceMeters } from '../../lib/geo';
import { useIsOnline } from '../../lib/useIsOnline';
import { startWatching } from '../goods/goodsActions';
import { StoreListSkeleton } from '../stores/StoreListSkeleton';
import { StoreRow } from '../stores/StoreRow';

/** Stands in for an empty list when no store in view has `goods`. */
export function NearestStores({ goods, origin }: { goods: string; origin: Coordinate }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const storesQuery = useNearestStoresQuery(goods, origin);

  if (!storesQuery.data) {
    return <QueryFallback isInline query={storesQuery} skeleton={<StoreListSkeleton />} />;
  }

  const stores = storesQuery.data.items;
  return (
    <View style={styles.list}>
      <Row justify="space-between">
        <AppText color="textSecondary">
          {t(stores.length > 0 ? 'map.nearestElsewhere' : 'map.goodsNowhere')}
        </AppText>
        <TextButton
          icon="notifications-outline"
          label={t('goods.watch')}
          disabled={!isOnline}
          onPress={() => startWatching(goods)}
        />
      </Row>
      {stores.map((store) => (
        <StoreRow key={store.id} store={store} distanceMeters={getDistanceMeters(origin, store)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
});
