import type { Position } from 'geojson';

export type Point = [lng: number, lat: number];

/** A named location. `record` in server/internal/gazetteer/decode.go is its serialized form. */
export interface Entry {
  englishName: string;
  koreanName: string;
  /** Names that match a query but are never displayed. */
  alternateNames: string[];
  /** The enclosing area. */
  parent?: Entry;
  /** Absent from an entry that only names the region of others, such as a country. */
  center?: Point;
  /** The Web Mercator level that fits the entry on a phone screen. */
  zoom?: number;
  /** The ranking weight, from 0 to 100. */
  prominence?: number;
  /** The IANA name. Only an entry with a time zone can be a reverse geocoding result. */
  timeZone?: string;
  /** The boundary of a Korean neighbourhood, as MultiPolygon coordinates. */
  polygons?: Position[][][];
}
