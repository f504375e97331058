import type { FeatureCollection } from 'geojson';
import {
  divIcon,
  GeoJSON,
  geoJSON,
  layerGroup,
  type Map as LeafletMap,
  marker,
  type Polygon,
} from 'leaflet';

import outlines from './outlines.json';

const minLabelZoom = 13.5;

/** Draws the neighbourhood outlines, with names when the map is zoomed in. */
export function addOutlines(map: LeafletMap): GeoJSON {
  const polygons = geoJSON(outlines as FeatureCollection, { interactive: false }).addTo(map);
  const labels = layerGroup().addTo(map);

  map.on('moveend', () => {
    labels.clearLayers();
    if (map.getZoom() < minLabelZoom) {
      return;
    }
    for (const polygon of polygons.getLayers() as Polygon<{ name: string | null }>[]) {
      const center = polygon.getBounds().getCenter();
      const name = polygon.feature?.properties.name;
      if (name && map.getBounds().contains(center)) {
        const icon = divIcon({
          className: 'map-label',
          html: name,
          iconSize: [120, 14],
        });
        marker(center, { icon, interactive: false, keyboard: false, pane: 'shadowPane' }).addTo(
          labels,
        );
      }
    }
  });
  return polygons;
}
