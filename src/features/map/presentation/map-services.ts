import type { ComponentType } from 'react';

import type { MapViewProps } from '@/core/map/map-view';
import { createServiceContext } from '@/core/services/create-service-context';

export interface MapServices {
  /** Null in a build without a Google Maps key. */
  readonly MapView: ComponentType<MapViewProps> | null;
}

export const [MapServicesContext, useMapServices] =
  createServiceContext<MapServices>('MapServices');
