import {
  type Category,
  listNearestStores,
  listSimilarStores,
  listStoresInArea,
  type StoreArea,
  type StoreList,
} from '@degul/api-client';
import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type Bounds, clampBounds, type Coordinate, getGeohashCover } from '../lib/geo';
import { useIsOnline } from '../lib/useIsOnline';
import { storeKeys } from './storeCache';

export interface AreaFilter {
  categories: Category[];
  goods?: string;
  openNow?: boolean;
}

/** Each area and filter has its own key, so a slow response cannot replace a newer one. */
export function useStoreAreaQuery(
  bounds: Bounds | undefined,
  filter: AreaFilter,
): UseQueryResult<StoreArea> {
  const isOnline = useIsOnline();

  return useQuery({
    queryKey: [...storeKeys.areas, 'viewport', bounds, filter],
    queryFn: bounds
      ? ({ signal }) => fetchStoreArea(clampBounds(bounds), filter, signal)
      : skipToken,
    // While offline, the previous stores would pass for the result.
    placeholderData: isOnline ? keepPreviousData : undefined,
  });
}

async function fetchStoreArea(
  bounds: Bounds,
  filter: AreaFilter,
  signal: AbortSignal,
): Promise<StoreArea> {
  const query = {
    ...filter,
    bbox: [bounds.west, bounds.south, bounds.east, bounds.north].join(','),
    geohashPrefix: getGeohashCover(bounds),
    categories: filter.categories.length > 0 ? filter.categories : undefined,
  };
  return (await listStoresInArea({ query, signal })).data;
}

export function useNearestStoresQuery(
  goods: string,
  { lat, lng }: Coordinate,
): UseQueryResult<StoreList> {
  return useQuery({
    queryKey: [...storeKeys.areas, 'nearest', goods, lat, lng],
    queryFn: async ({ signal }) =>
      (await listNearestStores({ query: { goods, lat, lng }, signal })).data,
  });
}

export function useSimilarStoresQuery(
  name: string,
  coordinate: Coordinate | null,
): UseQueryResult<StoreList> {
  return useQuery({
    queryKey: [...storeKeys.areas, 'similar', name, coordinate],
    queryFn:
      name && coordinate
        ? async ({ signal }) =>
            (await listSimilarStores({ query: { name, ...coordinate }, signal })).data
        : skipToken,
  });
}
