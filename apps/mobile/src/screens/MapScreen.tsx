import type { Place } from '@degul/api-client';
import { shadows, sizes, spacing } from '@degul/theme';
import { CommonActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { type AreaFilter, useStoreAreaQuery } from '../api/storeAreas';
import { Button } from '../components/Button';
import { IconButton } from '../components/IconButton';
import { OfflineBanner } from '../components/OfflineBanner';
import { tabBarClearance } from '../components/tabBarMetrics';
import { LocationBanner } from '../features/map/LocationBanner';
import {
  capitalCamera,
  useDeviceCoordinate,
  useSearchedPlace,
} from '../features/map/locationState';
import { MapFilters } from '../features/map/MapFilters';
import { MapSearch } from '../features/map/MapSearch';
import { StoreListSheet } from '../features/map/StoreListSheet';
import { useDevicePositionUpdates, useLocateDevice } from '../features/map/useLocateDevice';
import { useMapViewport } from '../features/map/useMapViewport';
import { useStoreMarkers } from '../features/map/useStoreMarkers';
import { useServices } from '../services/context';
import { useTheme } from '../theme/useTheme';

/** The filter lives in the route parameters, so that other screens can set it. */
export function MapScreen({
  route,
}: StaticScreenProps<Partial<AreaFilter> | undefined>): ReactNode {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const { isDark } = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const sheetHeight =
    insets.bottom + tabBarClearance + Math.round(useSafeAreaFrame().height * 0.26);

  const filter = { categories: [], ...route.params };
  const { place } = useSearchedPlace();
  const [initialCamera] = useState(place ?? capitalCamera);
  const {
    mapRef,
    zoom,
    searchedArea,
    canSearchArea,
    searchArea,
    moveCamera,
    handleViewportChange,
  } = useMapViewport(JSON.stringify(filter));
  const { center } = searchedArea ?? initialCamera;
  const areaQuery = useStoreAreaQuery(searchedArea?.bounds, filter);
  const markers = useStoreMarkers(areaQuery.data?.items, zoom ?? initialCamera.zoom, moveCamera);
  const deviceCoordinate = useDeviceCoordinate();
  const locateDevice = useLocateDevice(moveCamera);
  useDevicePositionUpdates();

  function handleSelectPlace({ lat, lng, zoom: placeZoom }: Place): void {
    useSearchedPlace.setState({ place: { center: { lat, lng }, zoom: placeZoom } });
    moveCamera({ lat, lng }, placeZoom);
  }

  return (
    <View style={styles.screen}>
      <MapView
        ref={mapRef}
        label={t('map.label')}
        initialCamera={initialCamera}
        markers={markers}
        userPosition={deviceCoordinate}
        isDark={isDark}
        bottomPadding={sheetHeight}
        onPress={Keyboard.dismiss}
        onViewportChange={handleViewportChange}
      />
      <IconButton
        icon="locate"
        variant="floating"
        label={t('map.locate')}
        onPress={locateDevice}
        style={[styles.locateButton, { bottom: sheetHeight + spacing.md }]}
      />
      <View style={[styles.controls, { top: insets.top + spacing.sm + sizes.searchBox }]}>
        <MapFilters
          filter={filter}
          onChange={(newFilter) => navigation.dispatch(CommonActions.setParams(newFilter))}
        />
        <OfflineBanner />
        <LocationBanner onRetry={locateDevice} />
        {canSearchArea && (
          <Button
            isCompact
            icon="refresh"
            label={t('map.searchArea')}
            onPress={searchArea}
            style={styles.searchButton}
          />
        )}
      </View>
      <StoreListSheet
        areaQuery={areaQuery}
        goods={filter.openNow || filter.categories.length > 0 ? undefined : filter.goods}
        distanceOrigin={deviceCoordinate ?? place?.center ?? center}
        collapsedHeight={sheetHeight}
      />

      <MapSearch
        center={center}
        onSelectPlace={handleSelectPlace}
        onSelectGoods={(goods) => navigation.dispatch(CommonActions.setParams({ goods }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  controls: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  searchButton: { alignSelf: 'center', boxShadow: shadows.floating },
  locateButton: { position: 'absolute', right: spacing.gutter },
});
