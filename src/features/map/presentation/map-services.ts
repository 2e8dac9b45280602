import type { ComponentType } from 'react';

import type { MapAdapterProps } from '@/core/map/map-view';
import { createServiceContext } from '@/core/services/create-service-context';

export interface MapServices {
  /** Null in a build without a Google Maps key. */
  readonly MapView: ComponentType<MapAdapterProps> | null;
}

export const [MapServicesContext, useMapServices] =
  createServiceContext<MapServices>('MapServices');
