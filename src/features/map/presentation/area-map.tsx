import { type ReactElement, useMemo } from 'react';

import type { Insets } from '@/core/map/projection';
import { AREAS, useSetting } from '@/features/settings';

import { useViewport } from './hooks/use-viewport';
import { MapCanvas } from './map-canvas';

const AREA_ZOOM = 11;

/** The bare map of the user's area, for a page that has nothing to draw yet. */
export function AreaMap({
  padding,
}: {
  readonly padding: Insets;
}): ReactElement {
  const { center } = AREAS[useSetting('areaId')];
  const camera = useMemo(() => ({ center, zoom: AREA_ZOOM }), [center]);
  return (
    <MapCanvas
      viewport={useViewport(camera, padding)}
      polylines={[]}
      markers={[]}
    />
  );
}
