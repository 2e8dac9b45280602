import type { ReactElement } from 'react';

import { useSetting } from '@/features/settings';

import { useMapServices } from '../../map-services';
import { MapUnavailable } from '../../map-unavailable';
import { LiveMap } from './_live-map';

/** The Map tab. A change of area starts it afresh at that area's centre. */
export function MapTabScreen(): ReactElement {
  const areaId = useSetting('areaId');
  return useMapServices().MapView ? (
    <LiveMap key={areaId} areaId={areaId} />
  ) : (
    <MapUnavailable />
  );
}
