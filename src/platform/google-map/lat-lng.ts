import type { LatLng } from 'react-native-maps';

import type { Coordinate } from '@/core/map/projection';

export function toLatLng({ lat, lon }: Coordinate): LatLng {
  return { latitude: lat, longitude: lon };
}

export function fromLatLng({ latitude, longitude }: LatLng): Coordinate {
  return { lat: latitude, lon: longitude };
}
