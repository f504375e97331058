import type { StoreSummary } from '@degul/api-client';
import Supercluster from 'supercluster';

import type { Coordinate } from '../../lib/geo';

export type PinGroup =
  { store: StoreSummary } | { coordinate: Coordinate; storeCount: number; expansionZoom: number };

/** `radius` is the width of a pin in points. Above `maxZoom`, stores in one building have separate pins. */
const clusterOptions = { radius: 44, extent: 256, maxZoom: 18 };

/** Groups the stores whose pins would overlap at `zoom`. */
export function clusterStores(stores: StoreSummary[], zoom: number): PinGroup[] {
  const index = new Supercluster<{ store: StoreSummary }, object>(clusterOptions).load(
    stores.map((store) => ({
      type: 'Feature',
      properties: { store },
      geometry: { type: 'Point', coordinates: [store.lng, store.lat] },
    })),
  );

  return index
    .getClusters([-180, -90, 180, 90], Math.floor(zoom))
    .map(({ properties, geometry }) => {
      if ('store' in properties) {
        return properties;
      }
      const [lng = 0, lat = 0] = geometry.coordinates;
      return {
        coordinate: { lat, lng },
        storeCount: properties.point_count,
        expansionZoom: index.getClusterExpansionZoom(properties.cluster_id),
      };
    });
}
