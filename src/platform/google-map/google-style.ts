import type { MapStyleElement } from 'react-native-maps';

import type { Basemap } from '@/core/map/map-view';

const HIDDEN = [{ visibility: 'off' }];

/** Colours Google's map, and hides what competes with lines and stops. */
export function buildGoogleStyle(basemap: Basemap): MapStyleElement[] {
  return [
    { elementType: 'geometry', stylers: [{ color: basemap.land }] },
    { elementType: 'labels.icon', stylers: HIDDEN },
    { elementType: 'labels.text.fill', stylers: [{ color: basemap.label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: basemap.land }] },
    { featureType: 'poi', elementType: 'labels', stylers: HIDDEN },
    { featureType: 'transit', stylers: HIDDEN },
    {
      featureType: 'poi.park',
      elementType: 'geometry',
      stylers: [{ color: basemap.park }],
    },
    {
      featureType: 'road',
      elementType: 'geometry',
      stylers: [{ color: basemap.road }],
    },
    {
      featureType: 'water',
      elementType: 'geometry',
      stylers: [{ color: basemap.water }],
    },
  ];
}
