import { shadows, spacing } from '@degul/theme';
import { focusManager } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { type AreaFilter, useStoreAreaQuery } from '../api/stores';
import { Button } from '../components/Button';
import { IconButton } from '../components/IconButton';
import { OfflineBanner } from '../components/OfflineBanner';
import { tabBarClearance } from '../components/tabBarMetrics';
import { LocationBanner } from '../features/map/LocationBanner';
import { useDeviceCoordinate } from '../features/map/locationState';
import { MapFilters } from '../features/map/MapFilters';
import { StoreListSheet } from '../features/map/StoreListSheet';
import { useLocateDevice } from '../features/map/useLocateDevice';
import { useMapViewport } from '../features/map/useMapViewport';
import { useStoreMarkers } from '../features/map/useStoreMarkers';
import { useServices } from '../services/context';
import { useTheme } from '../theme/useTheme';

const initialCamera = { center: { lat: 37.5665, lng: 126.978 }, zoom: 11.5 };

export function MapScreen(): ReactNode {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const { isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const sheetHeight =
    insets.bottom + tabBarClearance + Math.round(useSafeAreaFrame().height * 0.26);

  const [filter, setFilter] = useState<AreaFilter>({ categories: [] });
  const {
    mapRef,
    zoom,
    searchedArea,
    canSearchArea,
    searchArea,
    moveCamera,
    handleViewportChange,
  } = useMapViewport();
  const areaQuery = useStoreAreaQuery(searchedArea?.bounds, filter);
  const markers = useStoreMarkers(areaQuery.data?.items, zoom ?? initialCamera.zoom, moveCamera);
  const deviceCoordinate = useDeviceCoordinate();
  const locateDevice = useLocateDevice();

  // The permission can change in the system settings, so each return to the app asks again.
  useEffect(() => {
    void locateDevice({ isSilent: true });
    return focusManager.subscribe(
      (isFocused) => isFocused && void locateDevice({ isSilent: true }),
    );
  }, [locateDevice]);

  async function handleLocate(): Promise<void> {
    const coordinate = await locateDevice();
    if (coordinate) {
      moveCamera(coordinate);
    }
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
        onViewportChange={handleViewportChange}
      />
      <IconButton
        icon="locate"
        variant="floating"
        label={t('map.locate')}
        onPress={() => void handleLocate()}
        style={[styles.locateButton, { bottom: sheetHeight + spacing.md }]}
      />
      <View style={[styles.controls, { top: insets.top + spacing.sm }]}>
        <MapFilters filter={filter} onChange={setFilter} />
        <OfflineBanner />
        <LocationBanner onRetry={() => void handleLocate()} />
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
        distanceOrigin={deviceCoordinate ?? (searchedArea ?? initialCamera).center}
        collapsedHeight={sheetHeight}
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
