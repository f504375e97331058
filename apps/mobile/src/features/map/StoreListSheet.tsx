import type { StoreArea } from '@degul/api-client';
import { spacing } from '@degul/theme';
import BottomSheet, { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '../../components/EmptyState';
import { OutdatedBanner } from '../../components/OutdatedBanner';
import { SheetBackground } from '../../components/overlays/SheetBackground';
import { SheetHandle } from '../../components/overlays/SheetHandle';
import { QueryFallback } from '../../components/QueryFallback';
import { tabBarClearance } from '../../components/tabBarMetrics';
import { type Coordinate, getDistanceMeters } from '../../lib/geo';
import { useBackButton } from '../../lib/useBackButton';
import { useIsOnline } from '../../lib/useIsOnline';
import { StoreListSkeleton } from '../stores/StoreListSkeleton';
import { StoreRow } from '../stores/StoreRow';
import { StoreRowDivider } from '../stores/StoreRowDivider';
import { useSearchedPlace } from './locationState';
import { NearestStores } from './NearestStores';
import { StoreListHeader } from './StoreListHeader';

interface StoreListSheetProps {
  areaQuery: UseQueryResult<StoreArea>;
  /** The goods to look for beyond the viewport if no store in it matches. */
  goods: string | undefined;
  distanceOrigin: Coordinate;
  collapsedHeight: number;
}

export function StoreListSheet({
  areaQuery,
  goods,
  distanceOrigin,
  collapsedHeight,
}: StoreListSheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const sheetRef = useRef<BottomSheet>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const snapPoints = useMemo(() => [collapsedHeight, '78%'], [collapsedHeight]);
  useBackButton(useIsFocused() && isExpanded, () => sheetRef.current?.collapse());
  // An expanded list would cover the place that the map moves to.
  useEffect(() => useSearchedPlace.subscribe(() => sheetRef.current?.collapse()), []);

  const area = areaQuery.data;
  const rows = area?.items
    .map((store) => ({ store, distanceMeters: getDistanceMeters(distanceOrigin, store) }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters);

  const emptyState = goods ? (
    <NearestStores goods={goods} origin={distanceOrigin} />
  ) : (
    <EmptyState isInline title={t('map.emptyTitle')} message={t('map.emptyMessage')} />
  );

  return (
    <BottomSheet
      ref={sheetRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={t('map.nearbyStores')}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      animateOnMount={false}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onChange={(index) => setIsExpanded(index === 1)}
    >
      <StoreListHeader
        area={area}
        isUpdating={areaQuery.isPlaceholderData && areaQuery.isFetching}
        isExpanded={isExpanded}
        onPress={() => sheetRef.current?.snapToIndex(isExpanded ? 0 : 1)}
      />
      {areaQuery.isRefetchError && isOnline && (
        <OutdatedBanner onRetry={() => void areaQuery.refetch()} />
      )}
      <BottomSheetFlatList
        data={rows}
        // The default of 21 screens would mount most of 200 rows after each search.
        windowSize={3}
        keyExtractor={(row) => row.store.id}
        renderItem={({ item }) => <StoreRow {...item} />}
        ItemSeparatorComponent={StoreRowDivider}
        ListEmptyComponent={
          area ? (
            emptyState
          ) : (
            <QueryFallback isInline query={areaQuery} skeleton={<StoreListSkeleton />} />
          )
        }
        contentContainerStyle={{ ...styles.list, paddingBottom: insets.bottom + tabBarClearance }}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter },
});
