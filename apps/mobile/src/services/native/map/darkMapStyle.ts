import { darkTheme } from '@degul/theme';
import type { MapStyleElement } from 'react-native-maps';

export const darkMapStyle: MapStyleElement[] = [
  { elementType: 'geometry', stylers: [{ color: darkTheme.map.land }] },
  { elementType: 'labels.text.fill', stylers: [{ color: darkTheme.colors.textSecondary }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: darkTheme.map.land }] },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: darkTheme.map.road }] },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: darkTheme.map.water }] },
  { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: darkTheme.map.park }] },
];
